package gemini

import (
	"context"
	"encoding/base64"
	"errors"
	"fmt"
	"net/http"
	"regexp"

	"google.golang.org/genai/interactions/models/apierrors"
	"google.golang.org/genai/interactions/models/interactions"
	"google.golang.org/genai/interactions/models/operations"
	"google.golang.org/genai/interactions/retry"

	"medley/server/internal/catalog"
)

// withoutRetries leaves retries to the caller: the SDK's own could start a second paid operation.
var withoutRetries = operations.WithRetries(retry.Config{Strategy: "none"})

// refusalPattern matches the code or message of a safety refusal, which has no documented code.
var refusalPattern = regexp.MustCompile(`(?i)safety|prohibited|blocked|policy`)

// StartVideo implements catalog.VideoAdapter.
func (a *Adapter) StartVideo(ctx context.Context, model catalog.Model, request catalog.MediaRequest) (string, error) {
	format := interactions.NewResponseFormat(interactions.VideoResponseFormat{
		Duration:   new(fmt.Sprintf("%ds", request.DurationSeconds)),
		Resolution: new(interactions.Resolution("720p")),
	})
	input := []interactions.Content{interactions.NewContent(interactions.TextContent{Text: request.Prompt})}
	response, err := a.client.Interactions.Create(ctx, operations.CreateInteractionRequest{
		Body: operations.NewCreateInteractionRequestBody(interactions.CreateModelInteraction{
			Model:          interactions.Model(model.ProviderModel),
			Input:          new(interactions.NewInteractionsInput(input)),
			Background:     new(true),
			Store:          new(true), // Background mode requires it.
			ResponseFormat: new(interactions.NewCreateModelInteractionResponseFormat(format)),
		}),
	}, withoutRetries)
	if rejection, ok := errors.AsType[*apierrors.CreateInteractionClientError](err); ok {
		if refusal := findRefusal(rejection.Error_); refusal != nil && getErrorResponse(err).StatusCode == http.StatusBadRequest {
			return "", refusal
		}
	}
	if err != nil {
		return "", convertInteractionError(err)
	}
	if response.Interaction == nil || getText(response.Interaction.ID) == "" {
		return "", errors.New("interaction has no id")
	}
	return *response.Interaction.ID, nil
}

// PollVideo implements catalog.VideoAdapter.
func (a *Adapter) PollVideo(ctx context.Context, operationID string) ([]byte, error) {
	response, err := a.client.Interactions.Get(ctx, operations.GetInteractionByIDRequest{ID: operationID}, withoutRetries)
	if err != nil {
		return nil, convertInteractionError(err)
	}
	if response.Interaction == nil {
		return nil, errors.New("response has no interaction")
	}
	if status := response.Interaction.Status; status == "queued" || status == "in_progress" {
		return nil, nil
	}
	return readVideo(response.Interaction)
}

// DeleteVideo implements catalog.VideoAdapter.
func (a *Adapter) DeleteVideo(ctx context.Context, operationID string) error {
	_, err := a.client.Interactions.Delete(ctx, operations.DeleteInteractionRequest{ID: operationID}, withoutRetries)
	if response := getErrorResponse(err); response != nil && response.StatusCode == http.StatusNotFound {
		return nil
	}
	return convertInteractionError(err)
}

func readVideo(interaction *interactions.Interaction) ([]byte, error) {
	failures := interaction.Errors
	for _, step := range interaction.Steps {
		output := step.ModelOutputStep
		if output == nil {
			continue
		}
		for _, content := range output.Content {
			if video := content.VideoContent; video != nil && getText(video.Data) != "" && interaction.Status == "completed" {
				return base64.StdEncoding.DecodeString(*video.Data)
			}
		}
		if output.Error != nil {
			failures = append(failures, interactions.Error{Message: output.Error.Message})
		}
	}
	if refusal := findRefusal(failures...); refusal != nil {
		return nil, refusal
	}
	return nil, fmt.Errorf("interaction has status %q and no video", interaction.Status)
}

func findRefusal(failures ...interactions.Error) error {
	for _, failure := range failures {
		if refusalPattern.MatchString(getText(failure.Code) + " " + getText(failure.Message)) {
			return &catalog.RefusalError{Reason: getText(failure.Message)}
		}
	}
	return nil
}

// convertInteractionError is convertError for the Interactions API.
func convertInteractionError(err error) error {
	if response := getErrorResponse(err); response != nil {
		return catalog.NewHTTPError(response.StatusCode, "", response.Header)
	}
	return err
}

// getErrorResponse returns the HTTP response behind err, or nil. The SDK has two error types for each method.
func getErrorResponse(err error) *http.Response {
	switch failure := err.(type) { //nolint:errorlint // The SDK returns these unwrapped.
	case *apierrors.APIError:
		return failure.RawResponse
	case *apierrors.CreateInteractionClientError:
		return failure.HTTPMeta.Response
	case *apierrors.CreateInteractionServerError:
		return failure.HTTPMeta.Response
	case *apierrors.GetInteractionByIDClientError:
		return failure.HTTPMeta.Response
	case *apierrors.GetInteractionByIDServerError:
		return failure.HTTPMeta.Response
	case *apierrors.DeleteInteractionClientError:
		return failure.HTTPMeta.Response
	case *apierrors.DeleteInteractionServerError:
		return failure.HTTPMeta.Response
	default:
		return nil
	}
}

func getText(text *string) string {
	if text == nil {
		return ""
	}
	return *text
}
