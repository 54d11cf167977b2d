// Package objectstore keeps files in S3-compatible storage and signs the URLs that serve them.
package objectstore

import (
	"bytes"
	"context"
	"errors"
	"fmt"
	"io"
	"net/http"
	"time"

	"github.com/aws/aws-sdk-go-v2/aws"
	awshttp "github.com/aws/aws-sdk-go-v2/aws/transport/http"
	"github.com/aws/aws-sdk-go-v2/credentials"
	"github.com/aws/aws-sdk-go-v2/service/s3"

	"medley/server/internal/apperror"
)

// Config names the bucket and its credentials.
type Config struct {
	Endpoint        string `env:"S3_ENDPOINT,notEmpty" validate:"http_url"`
	Region          string `env:"S3_REGION" envDefault:"us-east-1"`
	Bucket          string `env:"S3_BUCKET,notEmpty"`
	AccessKeyID     string `env:"S3_ACCESS_KEY_ID,notEmpty"`
	SecretAccessKey string `env:"S3_SECRET_ACCESS_KEY,notEmpty"`
	// Timeout bounds one operation, retries included. The SDK sets no timeout for S3.
	Timeout time.Duration `env:"S3_TIMEOUT" envDefault:"1m" validate:"gt=0"`
}

// Store reads and writes the objects of one bucket. A key is a file name without slashes.
type Store struct {
	client  *s3.Client
	bucket  *string
	timeout time.Duration
}

// Object is an open file, or the requested range of one. The caller closes Body.
type Object struct {
	Body          io.ReadCloser
	ContentType   string
	ContentLength int64
	ContentRange  string // empty unless a range was requested
}

// NewStore returns a Store. It does not connect.
func NewStore(config Config) *Store {
	client := s3.New(s3.Options{
		BaseEndpoint: aws.String(config.Endpoint),
		Region:       config.Region,
		Credentials:  credentials.NewStaticCredentialsProvider(config.AccessKeyID, config.SecretAccessKey, ""),
		UsePathStyle: true,
		// Many S3-compatible servers reject the checksum trailers that the SDK sends by default.
		RequestChecksumCalculation: aws.RequestChecksumCalculationWhenRequired,
		ResponseChecksumValidation: aws.ResponseChecksumValidationWhenRequired,
	})
	return &Store{client: client, bucket: aws.String(config.Bucket), timeout: config.Timeout}
}

// PutObject stores content under key.
func (s *Store) PutObject(ctx context.Context, key, contentType string, content []byte) error {
	ctx, cancel := context.WithTimeout(ctx, s.timeout)
	defer cancel()
	_, err := s.client.PutObject(ctx, &s3.PutObjectInput{
		Bucket: s.bucket, Key: &key, ContentType: &contentType, Body: bytes.NewReader(content),
	})
	if err != nil {
		return fmt.Errorf("put object %s: %w", key, err)
	}
	return nil
}

// OpenObject opens key. byteRange is the value of a Range header, or empty for the whole object.
// The timeout covers the response's header; only ctx bounds the reading of Body.
func (s *Store) OpenObject(ctx context.Context, key, byteRange string) (Object, error) {
	input := &s3.GetObjectInput{Bucket: s.bucket, Key: &key}
	if byteRange != "" {
		input.Range = &byteRange
	}
	ctx, cancel := context.WithCancelCause(ctx)
	headerTimer := time.AfterFunc(s.timeout, func() { cancel(context.DeadlineExceeded) })
	defer headerTimer.Stop()
	output, err := s.client.GetObject(ctx, input)
	if isMissingKey(err) {
		return Object{}, apperror.NewNotFound("file", key)
	}
	if getStatusCode(err) == http.StatusRequestedRangeNotSatisfiable {
		return Object{}, ErrRangeNotSatisfiable
	}
	if err != nil {
		return Object{}, fmt.Errorf("get object %s: %w", key, err)
	}
	return Object{
		Body:          output.Body,
		ContentType:   aws.ToString(output.ContentType),
		ContentLength: aws.ToInt64(output.ContentLength),
		ContentRange:  aws.ToString(output.ContentRange),
	}, nil
}

// ErrRangeNotSatisfiable is the error of a range that lies outside the object.
var ErrRangeNotSatisfiable = errors.New("range is not satisfiable")

// ReadObject returns the content of key.
func (s *Store) ReadObject(ctx context.Context, key string) ([]byte, error) {
	ctx, cancel := context.WithTimeout(ctx, s.timeout)
	defer cancel()
	object, err := s.OpenObject(ctx, key, "")
	if err != nil {
		return nil, err
	}
	defer object.Body.Close()
	content, err := io.ReadAll(object.Body)
	if err != nil {
		return nil, fmt.Errorf("read object %s: %w", key, err)
	}
	return content, nil
}

// deleteObject succeeds if key does not exist, for which S3 answers 204 and some compatible servers 404.
func (s *Store) deleteObject(ctx context.Context, key string) error {
	ctx, cancel := context.WithTimeout(ctx, s.timeout)
	defer cancel()
	if _, err := s.client.DeleteObject(ctx, &s3.DeleteObjectInput{Bucket: s.bucket, Key: &key}); err != nil && !isMissingKey(err) {
		return fmt.Errorf("delete object %s: %w", key, err)
	}
	return nil
}

// isMissingKey reads the error code, because a missing bucket also has status 404.
func isMissingKey(err error) bool {
	var apiError interface{ ErrorCode() string }
	return errors.As(err, &apiError) && apiError.ErrorCode() == "NoSuchKey"
}

func getStatusCode(err error) int {
	if responseError, ok := errors.AsType[*awshttp.ResponseError](err); ok {
		return responseError.HTTPStatusCode()
	}
	return 0
}
