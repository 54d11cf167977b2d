package catalog

import (
	"context"
	"time"
	"unicode/utf8"

	"medley/server/api"
	"medley/server/internal/apperror"
)

const defaultJobTimeout = 10 * time.Minute

// MediaRequest is a protocol-independent request for an image, a video or audio.
type MediaRequest struct {
	Prompt          string
	Size            api.ImageSize
	DurationSeconds int
	// Input is the JPEG to edit or the sample to imitate, or nil.
	Input *MediaInput
	// SampleID is what MusicAdapter.UploadSample returned for Input.
	SampleID string
}

// MediaInput is an uploaded file.
type MediaInput struct {
	FileName    string
	ContentType string
	Content     []byte
	Duration    time.Duration
}

// The media adapters return the content of a file. Like ChatAdapter, they return a *RefusalError
// for a safety refusal and a *RetryableError for a transient failure.
type (
	// ImageAdapter creates an image, or edits request.Input.
	ImageAdapter interface {
		GenerateImage(ctx context.Context, model Model, request MediaRequest) ([]byte, error)
	}

	// VideoAdapter creates a video in an operation that the provider stores.
	VideoAdapter interface {
		StartVideo(ctx context.Context, model Model, request MediaRequest) (operationID string, err error)
		// PollVideo returns nil content while the operation is unfinished.
		PollVideo(ctx context.Context, operationID string) ([]byte, error)
		// DeleteVideo deletes the provider's copy. It succeeds if there is none.
		DeleteVideo(ctx context.Context, operationID string) error
	}

	// MusicAdapter creates music, in the style of request.SampleID if that is set.
	MusicAdapter interface {
		// UploadSample is a call of its own because it is billed, so a retry of GenerateMusic must not repeat it.
		UploadSample(ctx context.Context, sample *MediaInput) (sampleID string, err error)
		GenerateMusic(ctx context.Context, model Model, request MediaRequest) ([]byte, error)
		// GetMaxSampleDuration returns how much of the start of a sample is used.
		GetMaxSampleDuration() time.Duration
	}

	// SoundEffectAdapter creates a sound effect.
	SoundEffectAdapter interface {
		GenerateSoundEffect(ctx context.Context, model Model, request MediaRequest) ([]byte, error)
		// GetMaxSoundEffectPromptLength returns the most characters that the provider accepts.
		GetMaxSoundEffectPromptLength() int
	}
)

// CalculateJobCost returns the price of a job. durationSeconds is zero for an image.
func (m Model) CalculateJobCost(durationSeconds int) int {
	if m.CostPeriodSeconds == 0 {
		return m.CostPerJob
	}
	periodCount := (durationSeconds + m.CostPeriodSeconds - 1) / m.CostPeriodSeconds
	return m.CostPerJob * max(periodCount, 1)
}

// CheckPromptLength returns character_limit_exceeded if the provider would reject prompt for its length.
func (m Model) CheckPromptLength(prompt string) error {
	maxLength := m.getMaxPromptLength()
	if length := utf8.RuneCountInString(prompt); maxLength > 0 && length > maxLength {
		return apperror.New(api.ErrorCodeCharacterLimitExceeded, "prompt must have at most %d characters for model %q, got %d", maxLength, m.ID, length)
	}
	return nil
}

// GetJobTimeout returns how long a job on the model may run.
func (m Model) GetJobTimeout() time.Duration {
	if m.JobTimeoutSeconds == 0 {
		return defaultJobTimeout
	}
	return time.Duration(m.JobTimeoutSeconds) * time.Second
}

// getMaxPromptLength returns 0 if the provider accepts every prompt that the API does.
func (m Model) getMaxPromptLength() int {
	if m.Kind != api.ModelKindSfx {
		return 0
	}
	return m.Adapter.(SoundEffectAdapter).GetMaxSoundEffectPromptLength()
}

func (m Model) getMaxSampleSeconds() int {
	if m.Kind != api.ModelKindMusic {
		return 0
	}
	return int(m.Adapter.(MusicAdapter).GetMaxSampleDuration().Seconds())
}
