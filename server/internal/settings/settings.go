// Package settings stores each user's preferences.
package settings

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"medley/server/api"
	"medley/server/internal/catalog"
	"medley/server/internal/postgres"
)

// Service reads and writes settings.
type Service struct {
	pool    *pgxpool.Pool
	catalog *catalog.Catalog
}

// NewService returns a Service.
func NewService(pool *pgxpool.Pool, models *catalog.Catalog) *Service {
	return &Service{pool: pool, catalog: models}
}

// GetSettings returns the user's settings. A default model that has left the catalog, or was never
// chosen, reads as the catalog's default, and an unknown voice as the default voice.
func (s *Service) GetSettings(ctx context.Context, userID uuid.UUID) (api.Settings, error) {
	settings, err := postgres.QueryOne(ctx, s.pool, pgx.RowToStructByName[api.Settings], `
		SELECT default_model_id, voice_id, speech_rate, temperature, system_prompt, wake_word_enabled, ui_language
		FROM settings WHERE user_id = $1`, userID)
	if err != nil {
		return api.Settings{}, fmt.Errorf("read settings: %w", err)
	}
	if _, err := s.catalog.GetChatModel(settings.DefaultModelID); err != nil {
		settings.DefaultModelID = s.catalog.GetDefaultModel().ID
	}
	settings.VoiceID = resolveVoiceID(settings.VoiceID)
	return settings, nil
}

// UpdateSettings replaces the user's settings.
func (s *Service) UpdateSettings(ctx context.Context, userID uuid.UUID, settings api.Settings) (api.Settings, error) {
	if _, err := s.catalog.GetChatModel(settings.DefaultModelID); err != nil {
		return api.Settings{}, err
	}
	_, err := s.pool.Exec(ctx, `
		UPDATE settings
		SET default_model_id = $2, voice_id = $3, speech_rate = $4, temperature = $5, system_prompt = $6,
		    wake_word_enabled = $7, ui_language = $8
		WHERE user_id = $1`,
		userID, settings.DefaultModelID, settings.VoiceID, settings.SpeechRate, settings.Temperature,
		settings.SystemPrompt, settings.WakeWordEnabled, settings.UILanguage)
	if err != nil {
		return api.Settings{}, fmt.Errorf("update settings: %w", err)
	}
	return settings, nil
}
