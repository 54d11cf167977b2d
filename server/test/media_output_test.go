package test

import (
	"image"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"medley/server/api"
	"medley/server/dev/fakeprovider"
)

func TestImageJob_HasRequestedSize(t *testing.T) {
	for modelID, expectedSize := range map[string]image.Point{"sketch": {1024, 1536}, "canvas": {832, 1248}} {
		t.Run(modelID, func(t *testing.T) {
			f, _ := newMediaFixture(t)
			user := f.createGuest()
			f.grantMediaPlan(user)
			request := createJobRequest(api.JobTypeImage, "hills")
			request.ModelID, request.Params.Size = modelID, api.ImageSizePortrait

			job := f.completeJob(user, request)

			assert.Equal(t, expectedSize, downloadMediaImage(t, job.OutputURL).Bounds().Size())
		})
	}
}

func TestImageJob_HasThumbnail(t *testing.T) {
	f, _ := newMediaFixture(t)

	job := f.completeJob(f.createGuest(), createJobRequest(api.JobTypeImage, "hills"))

	assert.Equal(t, image.Pt(640, 640), downloadMediaImage(t, job.ThumbnailURL).Bounds().Size())
}

func TestImageEditJob_RecolorsSource(t *testing.T) {
	for _, modelID := range []string{"sketch", "canvas"} {
		t.Run(modelID, func(t *testing.T) {
			f, _ := newMediaFixture(t)
			user := f.createGuest()
			f.grantMediaPlan(user)
			request := createJobRequest(api.JobTypeImageEdit, "make it night")
			request.ModelID, request.UploadID = modelID, new(user.uploadMediaInput(encodeGrayPNG(t)).ID)

			picture := downloadMediaImage(t, f.completeJob(user, request).OutputURL)

			red, _, blue, _ := picture.At(0, 0).RGBA()
			assert.Greater(t, blue, 2*red)
			assert.Equal(t, picture.At(0, 0), picture.At(1000, 1000), "the source is one colour")
		})
	}
}

func TestVideoJob_StoresClipOfRequestedLength(t *testing.T) {
	f, _ := newMediaFixture(t)
	request := createJobRequest(api.JobTypeVideo, "hills")
	request.Params.DurationSeconds = 8
	expectedClip, err := fakeprovider.ReadClip("8s")
	require.NoError(t, err)

	job := f.completeJob(f.createGuest(), request)

	assert.Equal(t, expectedClip, downloadURL(t, job.OutputURL).body)
}

func TestVideoJob_DeletesProvidersCopy(t *testing.T) {
	f, provider := newMediaFixture(t)

	f.completeJob(f.createGuest(), createJobRequest(api.JobTypeVideo, "hills"))

	assert.Len(t, provider.listBodies(deleteVideoRoute), 1)
}

func TestAudioJob_HasRequestedLength(t *testing.T) {
	for _, jobType := range []api.JobType{api.JobTypeMusic, api.JobTypeSfx} {
		t.Run(string(jobType), func(t *testing.T) {
			f, _ := newMediaFixture(t)
			user := f.createGuest()
			request := createJobRequest(jobType, "rain")
			request.Params.DurationSeconds = 12

			content := downloadURL(t, f.completeJob(user, request).OutputURL).body

			assert.InDelta(t, 12, user.uploadMediaInput(content).DurationSeconds, 0.01)
		})
	}
}

func TestMusicJob_ReferencesFirst30SecondsOfSample(t *testing.T) {
	f, provider := newMediaFixture(t)
	user := f.createGuest()
	request := createJobRequest(api.JobTypeMusic, "piano")
	request.UploadID = new(user.uploadMediaInput(fakeprovider.SynthesizeMusic("sample", 45)).ID)

	job := f.completeJob(user, request)

	require.Equal(t, api.JobStatusSucceeded, job.Status)
	assert.Contains(t, provider.listBodies(musicRoute)[0], `"range":{"end_ms":30000,"start_ms":0}`)
}

func TestMusicJob_UploadsSampleOnceAcrossRetries(t *testing.T) {
	f, provider := newMediaFixture(t)
	user := f.createGuest()
	request := createJobRequest(api.JobTypeMusic, "piano")
	request.UploadID = new(user.uploadMediaInput(fakeprovider.SynthesizeMusic("sample", 1)).ID)
	provider.failNextRequest(musicRoute, http.StatusTooManyRequests)

	job := f.completeJob(user, request)

	require.Equal(t, api.JobStatusSucceeded, job.Status)
	assert.Len(t, provider.listBodies(sampleRoute), 1)
}

func TestJob_ReportsProviderFailure(t *testing.T) {
	jobTypesByModel := map[string]api.JobType{"sketch": "image", "canvas": "image", "reel": "video", "chord": "music", "foley": "sfx"}
	for modelID, jobType := range jobTypesByModel {
		for marker, expectedError := range map[string]api.APIError{
			"[refuse]": {Code: api.ErrorCodeProviderRefusal, Message: "This request goes against the model’s usage policy."},
			"[fail]":   {Code: api.ErrorCodeProviderError, Message: `model "` + modelID + `" failed`},
		} {
			t.Run(modelID+marker, func(t *testing.T) {
				f, _ := newMediaFixture(t)
				user := f.createGuest()
				f.grantMediaPlan(user)
				request := createJobRequest(jobType, marker)
				request.ModelID = modelID

				job := f.completeJob(user, request)

				assert.Equal(t, expectedError, api.APIError{Code: job.ErrorCode, Message: job.ErrorMessage})
			})
		}
	}
}
