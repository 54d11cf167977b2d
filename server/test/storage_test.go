package test

import (
	"context"
	"fmt"
	"net/http"
	"net/http/httptest"
	"os"
	"strings"
	"testing"
	"time"

	"github.com/aws/aws-sdk-go-v2/credentials"
	"github.com/aws/aws-sdk-go-v2/service/s3"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"medley/server/api"
	"medley/server/dev/devserver"
	"medley/server/dev/fakeprovider"
	"medley/server/internal/objectstore"
)

// newStorageFixture returns a fixture on the S3 server at TEST_S3_ENDPOINT, in a bucket of its own.
// Without that variable it uses the stand-in.
func newStorageFixture(t *testing.T) *fixture {
	return newFixture(t, func(options *devserver.Options) {
		endpoint := os.Getenv("TEST_S3_ENDPOINT")
		if endpoint == "" {
			return
		}
		keyID, secretKey := os.Getenv("TEST_S3_ACCESS_KEY_ID"), os.Getenv("TEST_S3_SECRET_ACCESS_KEY")
		bucket := strings.ReplaceAll(createIdentifier("medley_test"), "_", "-")
		client := s3.New(s3.Options{
			BaseEndpoint: &endpoint, Region: "us-east-1", UsePathStyle: true,
			Credentials: credentials.NewStaticCredentialsProvider(keyID, secretKey, ""),
		})
		_, err := client.CreateBucket(t.Context(), &s3.CreateBucketInput{Bucket: &bucket})
		require.NoError(t, err)
		t.Cleanup(func() { deleteStorageBucket(t, client, bucket) })
		options.Variables["S3_ENDPOINT"], options.Variables["S3_BUCKET"] = endpoint, bucket
		options.Variables["S3_ACCESS_KEY_ID"], options.Variables["S3_SECRET_ACCESS_KEY"] = keyID, secretKey
	})
}

func deleteStorageBucket(t *testing.T, client *s3.Client, bucket string) {
	ctx := context.Background()
	listing, err := client.ListObjectsV2(ctx, &s3.ListObjectsV2Input{Bucket: &bucket})
	require.NoError(t, err)
	for _, object := range listing.Contents {
		_, err := client.DeleteObject(ctx, &s3.DeleteObjectInput{Bucket: &bucket, Key: object.Key})
		require.NoError(t, err)
	}
	_, err = client.DeleteBucket(ctx, &s3.DeleteBucketInput{Bucket: &bucket})
	require.NoError(t, err)
}

func downloadStorageRange(t *testing.T, url, byteRange string) response {
	request, err := http.NewRequestWithContext(t.Context(), "GET", url, nil)
	require.NoError(t, err)
	request.Header.Set("Range", byteRange)
	request.Close = true
	httpResponse, err := http.DefaultClient.Do(request)
	require.NoError(t, err)
	return readResponse(t, httpResponse)
}

// expireUploads ages every upload by age and runs the two tasks that delete unused ones.
func (f *fixture) expireUploads(age time.Duration) {
	f.execSQL(`UPDATE uploads SET created_at = created_at - $1::interval`, age)
	require.NoError(f.t, f.Uploads.DeleteUnusedUploads(f.t.Context()))
	require.NoError(f.t, f.Objects.DeleteQueuedObjects(f.t.Context(), f.Pool))
}

func TestStorage_ServesRange(t *testing.T) {
	f := newStorageFixture(t)
	content := fakeprovider.SynthesizeMusic("sample", 1)
	upload := f.createGuest().uploadMediaInput(content)

	result := downloadStorageRange(t, upload.URL, "bytes=100-199")

	assert.Equal(t, http.StatusPartialContent, result.status)
	assert.Equal(t, content[100:200], result.body)
}

func TestStorage_RefusesRangeOutsideFile(t *testing.T) {
	f := newStorageFixture(t)
	upload := f.createGuest().uploadMediaInput(encodeGrayPNG(t))

	assert.Equal(t, http.StatusRequestedRangeNotSatisfiable, downloadStorageRange(t, upload.URL, "bytes=9000000-").status)
}

func TestStorage_ReplacesExpiredURLAfter30Days(t *testing.T) {
	f := newStorageFixture(t)
	user := f.createGuest()
	job := f.completeJob(user, createJobRequest(api.JobTypeImage, "hills"))

	f.advanceClock(30 * 24 * time.Hour)

	assert.Equal(t, http.StatusNotFound, downloadURL(t, job.OutputURL).status)
	assert.Equal(t, "image/jpeg", downloadURL(t, user.getJob(job.ID).OutputURL).header.Get("Content-Type"))
}

func TestStorage_DeletesFilesOfDeletedJob(t *testing.T) {
	f := newStorageFixture(t)
	user := f.createGuest()
	job := f.completeJob(user, createJobRequest(api.JobTypeImage, "hills"))
	downloadURL(t, job.OutputURL).requireSuccess()

	user.send("DELETE", "/jobs/"+job.ID.String(), nil).requireSuccess()
	require.NoError(t, f.Objects.DeleteQueuedObjects(t.Context(), f.Pool))

	assert.Equal(t, http.StatusNotFound, downloadURL(t, job.OutputURL).status)
	assert.Equal(t, http.StatusNotFound, downloadURL(t, job.ThumbnailURL).status)
}

func TestStorage_DeletesUnusedUploadAfterOneWeek(t *testing.T) {
	f := newStorageFixture(t)
	upload := f.createGuest().uploadMediaInput(encodeGrayPNG(t))

	f.expireUploads(6 * 24 * time.Hour)
	assert.Equal(t, http.StatusOK, downloadURL(t, upload.URL).status)

	f.expireUploads(2 * 24 * time.Hour)
	assert.Equal(t, http.StatusNotFound, downloadURL(t, upload.URL).status)
}

func TestStorage_KeepsUploadThatAnyTableReferences(t *testing.T) {
	f := newStorageFixture(t)
	upload := f.createGuest().uploadMediaInput(encodeGrayPNG(t))
	f.execSQL(`CREATE TABLE avatars (picture_id uuid REFERENCES uploads ON DELETE CASCADE)`)
	f.execSQL(`INSERT INTO avatars VALUES ($1)`, upload.ID)

	f.expireUploads(30 * 24 * time.Hour)

	assert.Equal(t, http.StatusOK, downloadURL(t, upload.URL).status)
}

// createStoreOn returns a Store whose S3 server is handler.
func createStoreOn(t *testing.T, timeout time.Duration, handler http.HandlerFunc) *objectstore.Store {
	server := httptest.NewServer(handler)
	t.Cleanup(server.Close)
	return objectstore.NewStore(objectstore.Config{
		Endpoint: server.URL, Region: "us-east-1", Bucket: "medley", AccessKeyID: "id", SecretAccessKey: "key", Timeout: timeout,
	})
}

func createNotFoundHandler(errorCode string) http.HandlerFunc {
	return func(w http.ResponseWriter, _ *http.Request) {
		w.WriteHeader(http.StatusNotFound)
		_, _ = fmt.Fprintf(w, "<Error><Code>%s</Code></Error>", errorCode)
	}
}

func TestStorage_TimesOutOnUnresponsiveServer(t *testing.T) {
	store := createStoreOn(t, 50*time.Millisecond, func(http.ResponseWriter, *http.Request) { <-t.Context().Done() })

	putErr := store.PutObject(t.Context(), "key", "text/plain", []byte("content"))
	_, openErr := store.OpenObject(t.Context(), "key", "")

	assert.ErrorIs(t, putErr, context.DeadlineExceeded)
	assert.Error(t, openErr)
}

func TestStorage_ReportsMissingBucketAsServerError(t *testing.T) {
	_, err := createStoreOn(t, waitTimeout, createNotFoundHandler("NoSuchBucket")).OpenObject(t.Context(), "key", "")

	assert.ErrorContains(t, err, "NoSuchBucket")
}

func TestStorage_DequeuesObjectThatIsAlreadyGone(t *testing.T) {
	f := newFixture(t)
	f.execSQL(`INSERT INTO deleted_objects VALUES ('key')`)

	require.NoError(t, createStoreOn(t, waitTimeout, createNotFoundHandler("NoSuchKey")).DeleteQueuedObjects(t.Context(), f.Pool))

	assert.Zero(t, f.countRows("deleted_objects"))
}
