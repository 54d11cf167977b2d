// Package devserver builds the real app on stand-ins, for the dev entry and the API tests.
package devserver

import (
	_ "embed"
	"maps"
	"net/http/httptest"
	"slices"
	"strconv"
	"strings"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"

	"medley/server/dev/fakeprovider"
	"medley/server/dev/standin"
	"medley/server/internal/app"
	"medley/server/internal/completion"
	"medley/server/internal/config"
)

// CatalogYAML is the development catalog.
//
//go:embed catalog.yaml
var CatalogYAML string

// Options are what differs between the dev entry and a test.
type Options struct {
	Pool          *pgxpool.Pool
	PublicURL     string
	CatalogYAML   string
	DataDirectory string
	Timeouts      completion.Timeouts
	Now           func() time.Time
	Respond       fakeprovider.Responder
	OnEmail       func(standin.Email)
	// Variables override the configuration. Without REDIS_URL, Redis runs in process.
	Variables map[string]string
}

// Server is the app and its stand-ins.
type Server struct {
	*app.App
	Inbox *standin.Inbox

	now     func() time.Time
	closers []func()
}

// Start starts the stand-ins and builds the app. The caller serves NewHandler and calls Close.
func Start(options Options) (*Server, error) {
	server := &Server{now: options.Now}
	if err := server.start(options); err != nil {
		server.Close()
		return nil, err
	}
	return server, nil
}

func (s *Server) start(options Options) error {
	provider := httptest.NewServer(fakeprovider.NewHandler(options.Respond))
	s.closers = append(s.closers, provider.Close, provider.CloseClientConnections)
	storage, err := standin.StartStorage(options.DataDirectory)
	if err != nil {
		return err
	}
	s.closers = append(s.closers, storage.Close)
	if s.Inbox, err = standin.StartInbox(options.OnEmail); err != nil {
		return err
	}
	s.closers = append(s.closers, s.Inbox.Close)

	variables := map[string]string{
		"PUBLIC_URL":                  options.PublicURL,
		"SECRET_KEY":                  "development-secret-never-used-in-production",
		"DATABASE_URL":                "passed as Options.Pool",
		"CATALOG_FILE":                "passed as Options.CatalogYAML",
		"SMTP_HOST":                   "127.0.0.1",
		"SMTP_PORT":                   strconv.Itoa(s.Inbox.Port),
		"SMTP_REQUIRE_TLS":            "false",
		"MAIL_FROM":                   "Medley <hello@medley.example>",
		"S3_ENDPOINT":                 storage.URL,
		"S3_BUCKET":                   standin.Bucket,
		"S3_ACCESS_KEY_ID":            "development",
		"S3_SECRET_ACCESS_KEY":        "development",
		"RECEIPT_PUBLIC_KEY":          standin.GetReceiptPublicKey(),
		"AUTH_REQUESTS_PER_MINUTE":    "0",
		"USER_REQUESTS_PER_MINUTE":    "0",
		"USER_CONCURRENT_REQUESTS":    "0",
		"ADDRESS_CONCURRENT_REQUESTS": "0",
		"SIGNUP_GRANTS_PER_ADDRESS":   "1000000",
		"SIGNUP_GRANTS_PER_DAY":       "1000000",
		"SIGN_IN_EMAILS_PER_DAY":      "1000000",
		"SIGN_IN_RESEND_DELAY":        "0s",
	}
	maps.Copy(variables, options.Variables)
	if variables["REDIS_URL"] == "" {
		redisURL, stopRedis, err := standin.StartRedis()
		if err != nil {
			return err
		}
		variables["REDIS_URL"] = redisURL
		s.closers = append(s.closers, stopRedis)
	}
	configuration, err := config.Parse(variables)
	if err != nil {
		return err
	}
	configuration.Timeouts = options.Timeouts

	s.App, err = app.New(app.Dependencies{
		Config:      configuration,
		Pool:        options.Pool,
		CatalogYAML: []byte(strings.ReplaceAll(options.CatalogYAML, "FAKE_PROVIDER_URL", provider.URL)),
		Now:         options.Now,
	})
	if err != nil {
		return err
	}
	s.closers = append(s.closers, func() { _ = s.App.Close() })
	return nil
}

// Close stops the app and its stand-ins.
func (s *Server) Close() {
	for _, closeResource := range slices.Backward(s.closers) {
		closeResource()
	}
}
