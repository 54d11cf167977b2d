// Package httpapi serves the OpenAPI contract. A handler decodes, calls one service and encodes.
package httpapi

import (
	"net/http"

	"github.com/go-chi/chi/v5"
	"github.com/go-chi/chi/v5/middleware"
	"github.com/jackc/pgx/v5/pgxpool"

	"medley/server/api"
	"medley/server/internal/account"
	"medley/server/internal/apperror"
	"medley/server/internal/billing"
	"medley/server/internal/catalog"
	"medley/server/internal/chat"
	"medley/server/internal/credit"
	"medley/server/internal/document"
	"medley/server/internal/library"
	"medley/server/internal/media"
	"medley/server/internal/objectstore"
	"medley/server/internal/photo"
	"medley/server/internal/ratelimit"
	"medley/server/internal/settings"
	"medley/server/internal/texttool"
	"medley/server/internal/upload"
)

// Config holds the limits that the HTTP layer applies. A limit of zero is no limit.
type Config struct {
	// TrustedProxies are the CIDR prefixes whose X-Forwarded-For header is believed.
	TrustedProxies        []string `env:"TRUSTED_PROXIES" validate:"dive,cidr"`
	AuthRequestsPerMinute int      `env:"AUTH_REQUESTS_PER_MINUTE" envDefault:"20"`
	UserRequestsPerMinute int      `env:"USER_REQUESTS_PER_MINUTE" envDefault:"600"`
	// The concurrency limits apply to each process. That of an address covers the routes without a session.
	UserConcurrentRequests    int `env:"USER_CONCURRENT_REQUESTS" envDefault:"50"`
	AddressConcurrentRequests int `env:"ADDRESS_CONCURRENT_REQUESTS" envDefault:"500"`
}

// Server implements api.ServerInterface.
type Server struct {
	Config  Config
	Pool    *pgxpool.Pool
	Limiter *ratelimit.Limiter
	Catalog *catalog.Catalog
	Objects *objectstore.Store
	URLs    *objectstore.URLSigner

	Accounts *account.Service
	Settings *settings.Service
	Credits  *credit.Service
	Billing  *billing.Service

	Chat    *chat.Service
	Uploads *upload.Service

	Documents *document.Service
	Tools     *texttool.Service
	Photos    *photo.Service
	Media     *media.Service
	Library   *library.Service

	concurrency ratelimit.ConcurrencyLimiter
}

// NewRouter returns the routes of server. Every route needs a session unless publicRoutes lists it.
func NewRouter(server *Server) chi.Router {
	router := chi.NewRouter()
	if len(server.Config.TrustedProxies) > 0 {
		router.Use(middleware.ClientIPFromXFF(server.Config.TrustedProxies...))
	} else {
		router.Use(middleware.ClientIPFromRemoteAddr)
	}
	router.Use(logRequest, recoverPanic, setSecurityHeaders)
	writeRouteNotFound := func(w http.ResponseWriter, r *http.Request) {
		WriteError(w, r, apperror.NewNotFound("route", r.Method+" "+r.URL.Path))
	}
	router.NotFound(writeRouteNotFound)
	router.MethodNotAllowed(writeRouteNotFound)

	api.HandlerWithOptions(server, api.ChiServerOptions{
		BaseRouter: router.With(server.Authorize, server.limitConcurrency),
		ErrorHandlerFunc: func(w http.ResponseWriter, r *http.Request, err error) {
			WriteError(w, r, apperror.NewInvalidRequest("%v", err))
		},
	})
	return router
}

// GetHealth implements api.ServerInterface.
func (s *Server) GetHealth(w http.ResponseWriter, r *http.Request) {
	if err := s.Pool.Ping(r.Context()); err != nil {
		WriteError(w, r, apperror.New(api.ErrorCodeUnavailable, "PostgreSQL is unreachable"))
		return
	}
	w.WriteHeader(http.StatusOK)
}

// ListModels implements api.ServerInterface.
func (s *Server) ListModels(w http.ResponseWriter, r *http.Request) {
	WriteResult(w, r, api.ModelList{Items: s.Catalog.ListModels()}, nil)
}
