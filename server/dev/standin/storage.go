package standin

import (
	"fmt"
	"net/http/httptest"

	"github.com/johannesboyne/gofakes3"
	"github.com/johannesboyne/gofakes3/backend/s3afero"
)

// Bucket is the name of the one bucket in the storage stand-in.
const Bucket = "medley"

// StartStorage starts an S3 server on loopback that keeps its files in directory.
func StartStorage(directory string) (*httptest.Server, error) {
	files, err := s3afero.FsPath(directory+"/objects", s3afero.FsPathCreateAll)
	if err != nil {
		return nil, fmt.Errorf("open object directory: %w", err)
	}
	metadata, err := s3afero.FsPath(directory+"/metadata", s3afero.FsPathCreateAll)
	if err != nil {
		return nil, fmt.Errorf("open metadata directory: %w", err)
	}
	backend, err := s3afero.SingleBucket(Bucket, files, metadata)
	if err != nil {
		return nil, fmt.Errorf("create bucket: %w", err)
	}
	return httptest.NewServer(gofakes3.New(backend).Server()), nil
}
