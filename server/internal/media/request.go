package media

import (
	"cmp"
	"strings"

	"medley/server/api"
	"medley/server/internal/apperror"
	"medley/server/internal/upload"
)

// jobRule is what a type of job takes and produces.
type jobRule struct {
	modelKind api.ModelKind
	// uploadKind is empty if the type takes no upload.
	uploadKind upload.Kind
	// outputTypes are the content types that a provider may return.
	outputTypes []string
}

var (
	imageTypes = []string{"image/jpeg", "image/png", "image/webp"}
	audioTypes = []string{"audio/mpeg", "audio/wav"}

	jobRules = map[api.JobType]jobRule{
		api.JobTypeImage:     {modelKind: api.ModelKindImage, outputTypes: imageTypes},
		api.JobTypeImageEdit: {modelKind: api.ModelKindImage, uploadKind: upload.KindImage, outputTypes: imageTypes},
		api.JobTypeVideo:     {modelKind: api.ModelKindVideo, outputTypes: []string{"video/mp4"}},
		api.JobTypeMusic:     {modelKind: api.ModelKindMusic, uploadKind: upload.KindAudio, outputTypes: audioTypes},
		api.JobTypeSfx:       {modelKind: api.ModelKindSfx, outputTypes: audioTypes},
	}
)

// normalizeRequest validates request, trims its prompt and keeps only the params of its type.
func normalizeRequest(request api.JobRequest) (api.JobRequest, error) {
	rule, ok := jobRules[request.Type]
	request.Prompt = strings.TrimSpace(request.Prompt)
	switch {
	case !ok:
		return request, apperror.NewInvalidRequest("type must be image, image_edit, video, music or sfx, got %q", request.Type)
	case request.Prompt == "":
		return request, apperror.NewInvalidRequest("prompt must not be empty")
	case request.UploadID != nil && rule.uploadKind == "":
		return request, apperror.NewInvalidRequest("type %s takes no uploadId", request.Type)
	case request.UploadID == nil && request.Type == api.JobTypeImageEdit:
		return request, apperror.NewInvalidRequest("type image_edit requires uploadId")
	}

	if rule.modelKind != api.ModelKindImage {
		request.Params.Size = ""
		return request, checkDuration(request.Type, request.Params.DurationSeconds)
	}
	request.Params = api.JobParams{Size: cmp.Or(request.Params.Size, api.ImageSizeSquare)}
	if !request.Params.Size.Valid() {
		return request, apperror.NewInvalidRequest("params.size must be square, portrait or landscape, got %q", request.Params.Size)
	}
	return request, nil
}

func checkDuration(jobType api.JobType, seconds int) error {
	switch {
	case jobType == api.JobTypeVideo && seconds != 4 && seconds != 8:
		return apperror.NewInvalidRequest("params.durationSeconds must be 4 or 8, got %d", seconds)
	case jobType == api.JobTypeMusic && (seconds < 10 || seconds > 90):
		return apperror.NewInvalidRequest("params.durationSeconds must be in [10, 90], got %d", seconds)
	case jobType == api.JobTypeSfx && (seconds < 1 || seconds > 20):
		return apperror.NewInvalidRequest("params.durationSeconds must be in [1, 20], got %d", seconds)
	default:
		return nil
	}
}
