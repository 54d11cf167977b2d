package elevenlabs

import (
	"bytes"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"mime/multipart"
	"net/textproto"
	"time"

	"medley/server/internal/catalog"
)

const (
	maxSampleDuration          = 30 * time.Second
	maxSoundEffectPromptLength = 450
)

type object = map[string]any

// GenerateSoundEffect implements catalog.SoundEffectAdapter.
func (a *Adapter) GenerateSoundEffect(ctx context.Context, model catalog.Model, request catalog.MediaRequest) ([]byte, error) {
	return a.postJSON(ctx, "/v1/sound-generation", object{
		"model_id": model.ProviderModel, "text": request.Prompt, "duration_seconds": request.DurationSeconds,
	})
}

// GetMaxSoundEffectPromptLength implements catalog.SoundEffectAdapter.
func (a *Adapter) GetMaxSoundEffectPromptLength() int { return maxSoundEffectPromptLength }

// GetMaxSampleDuration implements catalog.MusicAdapter.
func (a *Adapter) GetMaxSampleDuration() time.Duration { return maxSampleDuration }

// GenerateMusic implements catalog.MusicAdapter.
func (a *Adapter) GenerateMusic(ctx context.Context, model catalog.Model, request catalog.MediaRequest) ([]byte, error) {
	durationMs := request.DurationSeconds * 1000
	if request.SampleID == "" {
		return a.postJSON(ctx, "/v1/music", object{
			"model_id": model.ProviderModel, "prompt": request.Prompt, "music_length_ms": durationMs,
		})
	}

	// A chunk's text is a section name and lyrics, so the prompt goes into its styles.
	chunk := object{
		"text":            "[Instrumental]",
		"duration_ms":     durationMs,
		"positive_styles": []string{request.Prompt},
		"conditioning_ref": object{
			"song_id": request.SampleID,
			"range":   object{"start_ms": 0, "end_ms": min(request.Input.Duration, maxSampleDuration).Milliseconds()},
		},
	}
	return a.postJSON(ctx, "/v1/music", object{
		"model_id": model.ProviderModel, "composition_plan": object{"chunks": []object{chunk}},
	})
}

// UploadSample implements catalog.MusicAdapter.
func (a *Adapter) UploadSample(ctx context.Context, sample *catalog.MediaInput) (songID string, err error) {
	var body bytes.Buffer
	form := multipart.NewWriter(&body)
	part, err := form.CreatePart(textproto.MIMEHeader{
		"Content-Disposition": {multipart.FileContentDisposition("file", sample.FileName)},
		"Content-Type":        {sample.ContentType},
	})
	if err != nil {
		return "", fmt.Errorf("encode sample: %w", err)
	}
	_, err = part.Write(sample.Content)
	if err := errors.Join(err, form.Close()); err != nil {
		return "", fmt.Errorf("encode sample: %w", err)
	}

	content, err := a.postBody(ctx, "/v1/music/upload", form.FormDataContentType(), body.Bytes())
	if err != nil {
		return "", err
	}
	var response struct {
		SongID string `json:"song_id"`
	}
	if json.Unmarshal(content, &response) != nil || response.SongID == "" {
		return "", errors.New("response of /v1/music/upload has no song_id")
	}
	return response.SongID, nil
}
