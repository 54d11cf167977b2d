package httpapi

import (
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"net/http"
	"net/url"
	"reflect"
	"strings"
	"time"

	"github.com/go-playground/validator/v10"

	"medley/server/api"
	"medley/server/internal/apperror"
)

const (
	maxJSONBytes      = 64 << 10
	multipartOverhead = 16 << 10
	jsonReadTimeout   = 30 * time.Second
	fileReadTimeout   = 3 * time.Minute
)

var requestValidator = newRequestValidator()

func newRequestValidator() *validator.Validate {
	requestValidator := validator.New()
	requestValidator.RegisterTagNameFunc(func(field reflect.StructField) string {
		name, _, _ := strings.Cut(field.Tag.Get("json"), ",")
		return name
	})
	return requestValidator
}

// ReadJSON decodes and validates a body of at most maxJSONBytes. If ok is false it has sent the error.
func ReadJSON[Body any](w http.ResponseWriter, r *http.Request) (body Body, ok bool) {
	return readJSONWithLimit[Body](w, r, maxJSONBytes)
}

func readJSONWithLimit[Body any](w http.ResponseWriter, r *http.Request, maxBytes int) (body Body, ok bool) {
	err := readBody(w, r, maxBytes, jsonReadTimeout, func() error {
		content, err := io.ReadAll(r.Body)
		if err != nil || len(content) == 0 {
			return err
		}
		return json.Unmarshal(content, &body)
	})
	if err == nil {
		err = validateBody(body)
	}
	if err != nil {
		WriteError(w, r, err)
	}
	return body, err == nil
}

// uploadedFile is the part named file of a multipart body.
type uploadedFile struct {
	name    string
	content []byte
}

// readFile reads a file of at most maxBytes into memory. If ok is false it has sent the error.
func readFile(w http.ResponseWriter, r *http.Request, maxBytes int) (file uploadedFile, ok bool) {
	err := readBody(w, r, maxBytes+multipartOverhead, fileReadTimeout, func() error {
		parts, err := r.MultipartReader()
		if err != nil {
			return err
		}
		for {
			part, err := parts.NextPart()
			if err != nil {
				return fmt.Errorf("no part named file: %w", err)
			}
			if part.FormName() == "file" {
				file.name = decodeFileName(part.FileName())
				file.content, err = io.ReadAll(part)
				return err
			}
		}
	})
	if len(file.content) > maxBytes || apperror.From(err).Code == api.ErrorCodePayloadTooLarge {
		err = apperror.New(api.ErrorCodePayloadTooLarge, "file must be at most %d MB", maxBytes>>20)
	}
	if err != nil {
		WriteError(w, r, err)
	}
	return file, err == nil
}

// decodeFileName reverses the percent-encoding that React Native's FormData applies to filename.
// Other clients send it unencoded, so a name that is not valid percent-encoding is returned unchanged.
func decodeFileName(name string) string {
	decodedName, err := url.PathUnescape(name)
	if err != nil {
		return name
	}
	return decodedName
}

// readBody calls read with the body limited in size and time, and converts its error.
func readBody(w http.ResponseWriter, r *http.Request, maxBytes int, timeout time.Duration, read func() error) error {
	errTooLarge := apperror.New(api.ErrorCodePayloadTooLarge, "request body must be at most %d bytes", maxBytes)
	if r.ContentLength > int64(maxBytes) {
		return errTooLarge
	}
	r.Body = http.MaxBytesReader(w, r.Body, int64(maxBytes))
	controller := http.NewResponseController(w)
	if err := controller.SetReadDeadline(time.Now().Add(timeout)); err != nil {
		return fmt.Errorf("set read deadline: %w", err)
	}
	err := read()
	if _, isTooLarge := errors.AsType[*http.MaxBytesError](err); isTooLarge {
		return errTooLarge
	}
	if err != nil {
		return apperror.NewInvalidRequest("request body is malformed: %v", err)
	}
	// A deadline that expired during a long response would cancel the request's context.
	return controller.SetReadDeadline(time.Time{})
}

func validateBody(body any) error {
	err := requestValidator.Struct(body)
	violations, ok := errors.AsType[validator.ValidationErrors](err)
	if !ok {
		return err
	}
	violation := violations[0]
	if violation.Param() == "" {
		return apperror.NewInvalidRequest("%s violates the rule %s", violation.Field(), violation.Tag())
	}
	return apperror.NewInvalidRequest("%s violates the rule %s=%s", violation.Field(), violation.Tag(), violation.Param())
}
