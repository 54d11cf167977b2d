// Package objectstore keeps files in S3-compatible storage and signs the URLs that serve them.
package objectstore

import (
	"bytes"
	"context"
	"errors"
	"fmt"
	"io"
	"net/http"

	"github.com/aws/aws-sdk-go-v2/aws"
	awshttp "github.com/aws/aws-sdk-go-v2/aws/transport/http"
	"github.com/aws/aws-sdk-go-v2/credentials"
	"github.com/aws/aws-sdk-go-v2/service/s3"

	"medley/server/internal/apperror"
)

// Config names the bucket and its credentials.
type Config struct {
	Endpoint        string `env:"S3_ENDPOINT,notEmpty"`
	Region          string `env:"S3_REGION" envDefault:"us-east-1"`
	Bucket          string `env:"S3_BUCKET,notEmpty"`
	AccessKeyID     string `env:"S3_ACCESS_KEY_ID,notEmpty"`
	SecretAccessKey string `env:"S3_SECRET_ACCESS_KEY,notEmpty"`
}

// Store reads and writes the objects of one bucket. A key is a file name without slashes.
type Store struct {
	client *s3.Client
	bucket *string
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
	return &Store{client: client, bucket: aws.String(config.Bucket)}
}

// PutObject stores content under key.
func (s *Store) PutObject(ctx context.Context, key, contentType string, content []byte) error {
	_, err := s.client.PutObject(ctx, &s3.PutObjectInput{
		Bucket: s.bucket, Key: &key, ContentType: &contentType, Body: bytes.NewReader(content),
	})
	if err != nil {
		return fmt.Errorf("put object %s: %w", key, err)
	}
	return nil
}

// OpenObject opens key. byteRange is the value of a Range header, or empty for the whole object.
func (s *Store) OpenObject(ctx context.Context, key, byteRange string) (Object, error) {
	input := &s3.GetObjectInput{Bucket: s.bucket, Key: &key}
	if byteRange != "" {
		input.Range = &byteRange
	}
	output, err := s.client.GetObject(ctx, input)
	if responseError, ok := errors.AsType[*awshttp.ResponseError](err); ok {
		switch responseError.HTTPStatusCode() {
		case http.StatusNotFound:
			return Object{}, apperror.NewNotFound("file", key)
		case http.StatusRequestedRangeNotSatisfiable:
			return Object{}, ErrRangeNotSatisfiable
		}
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
