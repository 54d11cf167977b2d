package completion

import (
	"encoding/json"
	"log/slog"
	"maps"
	"slices"
	"strings"

	"github.com/go-playground/validator/v10"

	"medley/server/api"
	"medley/server/internal/apperror"
	"medley/server/internal/catalog"
)

// Schema is a JSON Schema.
type Schema = map[string]any

var outputValidator = validator.New()

// NewObjectSchema returns the schema of an object that has exactly properties, as strict providers require.
func NewObjectSchema(properties Schema) Schema {
	return Schema{
		"type":                 "object",
		"properties":           properties,
		"required":             slices.Sorted(maps.Keys(properties)),
		"additionalProperties": false,
	}
}

// DecodeOutput parses the JSON of a call with a JSONSchema. Output that has an unknown field or
// violates the validate tags of Output is a provider_error.
func DecodeOutput[Output any](model catalog.Model, result Result) (Output, error) {
	var output Output
	decoder := json.NewDecoder(strings.NewReader(strings.ReplaceAll(result.Text, `\u0000`, `\u0020`)))
	decoder.DisallowUnknownFields()
	if decoder.Decode(&output) != nil || outputValidator.Struct(output) != nil {
		slog.Warn("model output violates its schema", "modelId", model.ID, "isTruncated", result.IsTruncated)
		return output, apperror.New(api.ErrorCodeProviderError, "output of model %q violates its schema", model.ID)
	}
	return output, nil
}
