package openai

import (
	"bytes"
	"context"
	"encoding/base64"
	"errors"
	"net/http"

	sdk "github.com/openai/openai-go/v3"
	"github.com/openai/openai-go/v3/option"

	"medley/server/api"
	"medley/server/internal/catalog"
)

var imageSizes = map[api.ImageSize]string{
	api.ImageSizeSquare:    "1024x1024",
	api.ImageSizePortrait:  "1024x1536",
	api.ImageSizeLandscape: "1536x1024",
}

// GenerateImage implements catalog.ImageAdapter.
func (a *Adapter) GenerateImage(ctx context.Context, model catalog.Model, request catalog.MediaRequest) ([]byte, error) {
	var httpResponse *http.Response
	response, err := a.requestImage(ctx, model, request, option.WithResponseInto(&httpResponse))
	if err != nil {
		return nil, convertError(err, httpResponse)
	}
	if len(response.Data) == 0 || response.Data[0].B64JSON == "" {
		return nil, errors.New("response has no data[0].b64_json")
	}
	return base64.StdEncoding.DecodeString(response.Data[0].B64JSON)
}

func (a *Adapter) requestImage(ctx context.Context, model catalog.Model, request catalog.MediaRequest, requestOption option.RequestOption) (*sdk.ImagesResponse, error) {
	if source := request.Input; source != nil {
		return a.images.Edit(ctx, sdk.ImageEditParams{
			Model:        model.ProviderModel,
			Prompt:       request.Prompt,
			Image:        sdk.ImageEditParamsImageUnion{OfFile: sdk.File(bytes.NewReader(source.Content), source.FileName, source.ContentType)},
			Size:         sdk.ImageEditParamsSize(imageSizes[request.Size]),
			OutputFormat: sdk.ImageEditParamsOutputFormatJPEG,
		}, requestOption)
	}
	return a.images.Generate(ctx, sdk.ImageGenerateParams{
		Model:        model.ProviderModel,
		Prompt:       request.Prompt,
		Size:         sdk.ImageGenerateParamsSize(imageSizes[request.Size]),
		OutputFormat: sdk.ImageGenerateParamsOutputFormatJPEG,
	}, requestOption)
}
