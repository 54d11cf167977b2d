// Package config reads and validates the server's environment variables.
package config

import (
	"errors"
	"fmt"
	"reflect"
	"strings"

	"github.com/caarlos0/env/v11"
	"github.com/go-playground/validator/v10"

	"medley/server/internal/account"
	"medley/server/internal/billing"
	"medley/server/internal/completion"
	"medley/server/internal/httpapi"
	"medley/server/internal/mail"
	"medley/server/internal/objectstore"
)

// Config is the whole configuration. No secret has a default.
type Config struct {
	ListenAddress  string `env:"LISTEN_ADDRESS" envDefault:":8080"`
	MetricsAddress string `env:"METRICS_ADDRESS"`
	PublicURL      string `env:"PUBLIC_URL,notEmpty" validate:"http_url"`
	Secret         string `env:"SECRET_KEY,notEmpty" validate:"min=32"`
	DatabaseURL    string `env:"DATABASE_URL,notEmpty"`
	RedisURL       string `env:"REDIS_URL,notEmpty" validate:"url"`
	CatalogFile    string `env:"CATALOG_FILE,notEmpty"`

	Billing       billing.Config
	HTTP          httpapi.Config
	AccountLimits account.Limits
	Timeouts      completion.Timeouts
	Mail          mail.Config
	Storage       objectstore.Config
}

// Parse returns the configuration in variables. Its error names variables and never their values.
func Parse(variables map[string]string) (Config, error) {
	config := Config{Timeouts: completion.DefaultTimeouts}
	if err := env.ParseWithOptions(&config, env.Options{Environment: variables}); err != nil {
		return Config{}, err
	}
	configValidator := validator.New()
	configValidator.RegisterTagNameFunc(func(field reflect.StructField) string {
		name, _, _ := strings.Cut(field.Tag.Get("env"), ",")
		return name
	})
	if violations, ok := errors.AsType[validator.ValidationErrors](configValidator.Struct(config)); ok {
		violation := violations[0]
		return Config{}, fmt.Errorf("%s violates the rule %s", violation.Field(), strings.TrimSuffix(violation.Tag()+"="+violation.Param(), "="))
	}
	config.PublicURL = strings.TrimSuffix(config.PublicURL, "/")
	return config, nil
}
