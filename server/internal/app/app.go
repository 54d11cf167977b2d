// Package app builds the services from the dependencies that an entry point passes in.
package app

import (
	"fmt"
	"time"

	"github.com/hibiken/asynq"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/redis/go-redis/v9"

	"medley/server/internal/account"
	"medley/server/internal/billing"
	"medley/server/internal/catalog"
	"medley/server/internal/chat"
	"medley/server/internal/completion"
	"medley/server/internal/config"
	"medley/server/internal/credit"
	"medley/server/internal/document"
	"medley/server/internal/httpapi"
	"medley/server/internal/library"
	"medley/server/internal/mail"
	"medley/server/internal/media"
	"medley/server/internal/objectstore"
	"medley/server/internal/photo"
	"medley/server/internal/provider"
	"medley/server/internal/ratelimit"
	"medley/server/internal/settings"
	"medley/server/internal/texttool"
	"medley/server/internal/upload"
)

// Dependencies are what an entry point provides.
type Dependencies struct {
	Config      config.Config
	Pool        *pgxpool.Pool
	CatalogYAML []byte
	Now         func() time.Time
}

// App is one process's services.
type App struct {
	*httpapi.Server
	redis *redis.Client
}

// New builds the services. The caller closes the App, and then the pool.
func New(dependencies Dependencies) (*App, error) {
	configuration, pool, now := dependencies.Config, dependencies.Pool, dependencies.Now
	models, err := catalog.Parse(dependencies.CatalogYAML, provider.CreateAdapter)
	if err != nil {
		return nil, fmt.Errorf("CATALOG_FILE: %w", err)
	}
	mailSender, err := mail.NewSender(configuration.Mail)
	if err != nil {
		return nil, err
	}
	receiptKey, err := billing.ParsePublicKey(configuration.Billing.ReceiptPublicKey)
	if err != nil {
		return nil, err
	}
	redisOptions, err := redis.ParseURL(configuration.RedisURL)
	if err != nil {
		return nil, fmt.Errorf("parse REDIS_URL: %w", err)
	}
	redisOptions.ContextTimeoutEnabled = true
	redisClient := redis.NewClient(redisOptions)

	objects := objectstore.NewStore(configuration.Storage)
	urls := objectstore.NewURLSigner(configuration.Secret, configuration.PublicURL, now)
	credits := credit.NewService(pool, now)
	completions := completion.NewClient(configuration.Timeouts)
	server := &httpapi.Server{
		Config:  configuration.HTTP,
		Pool:    pool,
		Limiter: ratelimit.NewLimiter(redisClient),
		Catalog: models,
		Objects: objects,
		URLs:    urls,
		Credits: credits,
	}

	server.Settings = settings.NewService(pool, models)
	server.Billing = billing.NewService(pool, credits, receiptKey, now)
	server.Accounts = account.NewService(account.Dependencies{
		Pool: pool, Credits: credits, Mail: mailSender, Now: now,
		Objects: objects, URLs: urls, Tasks: asynq.NewClientFromRedisClient(redisClient),
		Secret: configuration.Secret, PublicURL: configuration.PublicURL, Limits: configuration.AccountLimits,
	})

	server.Chat = chat.NewService(chat.Dependencies{
		Pool: pool, Catalog: models, Credits: credits, Completions: completions, Objects: objects, URLs: urls,
	})

	server.Uploads = upload.NewService(pool, objects, urls)
	server.Media = media.NewService(media.Dependencies{
		Pool: pool, Catalog: models, Credits: credits, Objects: objects, URLs: urls,
		Queue: asynq.NewClientFromRedisClient(redisClient), Now: now,
	})
	server.Library = library.NewService(pool, urls)

	server.Photos = photo.NewService(photo.Dependencies{
		Pool: pool, Catalog: models, Credits: credits, Completions: completions, Objects: objects, URLs: urls,
	})
	server.Documents = document.NewService(pool, objects, server.Photos)
	server.Tools = texttool.NewService(texttool.Dependencies{Pool: pool, Catalog: models, Credits: credits, Completions: completions})

	return &App{Server: server, redis: redisClient}, nil
}

// Close releases the App's connections.
func (a *App) Close() error {
	return a.redis.Close()
}
