package test

import (
	"net/http"
	"strings"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"

	"medley/server/api"
	"medley/server/internal/credit"
)

func TestCreateJob_DebitsPriceForDuration(t *testing.T) {
	f, _ := newMediaFixture(t)
	user := f.createGuest()
	request := createJobRequest(api.JobTypeMusic, "piano")
	request.Params.DurationSeconds = 45

	job := user.submitJob(request)

	assert.Equal(t, 10, job.CreditsReserved)
	assert.Equal(t, 40, user.getBalance())
}

func TestCreateJob_DebitsRepeatedRequestOnce(t *testing.T) {
	f, _ := newMediaFixture(t)
	user := f.createGuest()
	request := createJobRequest(api.JobTypeImage, "hills")

	var requests sync.WaitGroup
	for range 5 {
		requests.Go(func() { assert.Equal(t, http.StatusOK, user.send("POST", "/jobs", request).status) })
	}
	requests.Wait()

	assert.Equal(t, 46, user.getBalance())
}

func TestCreateJob_DebitsReusedIDOfDeletedJob(t *testing.T) {
	f, _ := newMediaFixture(t)
	user := f.createGuest()
	request := createJobRequest(api.JobTypeSfx, "rain")
	f.completeJob(user, request)
	user.send("DELETE", "/jobs/"+request.ID.String(), nil).requireSuccess()

	user.submitJob(request)

	assert.Equal(t, 44, user.getBalance())
}

func TestCreateJob_RefusesInvalidRequest(t *testing.T) {
	f, _ := newMediaFixture(t)
	user := f.createGuest()
	otherUpload := f.createGuest().uploadMediaInput(encodeGrayPNG(t))
	cases := map[string]struct {
		jobType      api.JobType
		change       func(*api.JobRequest)
		expectedCode api.ErrorCode
	}{
		"long prompt":         {"image", func(r *api.JobRequest) { r.Prompt = strings.Repeat("🍵", 4001) }, "invalid_request"},
		"blank prompt":        {"image", func(r *api.JobRequest) { r.Prompt = " \n" }, "invalid_request"},
		"unknown type":        {"image", func(r *api.JobRequest) { r.Type = "poem" }, "invalid_request"},
		"unknown size":        {"image", func(r *api.JobRequest) { r.Params.Size = "huge" }, "invalid_request"},
		"model of other kind": {"image", func(r *api.JobRequest) { r.ModelID = "reel" }, "invalid_request"},
		"paid model":          {"image", func(r *api.JobRequest) { r.ModelID = "canvas" }, "plan_required"},
		"edit without upload": {"image_edit", func(*api.JobRequest) {}, "invalid_request"},
		"other user's upload": {"image_edit", func(r *api.JobRequest) { r.UploadID = &otherUpload.ID }, "not_found"},
		"video of 6 s":        {"video", func(r *api.JobRequest) { r.Params.DurationSeconds = 6 }, "invalid_request"},
		"music of 91 s":       {"music", func(r *api.JobRequest) { r.Params.DurationSeconds = 91 }, "invalid_request"},
		"sfx of 0 s":          {"sfx", func(r *api.JobRequest) { r.Params.DurationSeconds = 0 }, "invalid_request"},
	}

	for name, testCase := range cases {
		request := createJobRequest(testCase.jobType, "hills")
		testCase.change(&request)
		assert.Equal(t, testCase.expectedCode, user.send("POST", "/jobs", request).getError().Code, name)
	}
	assert.Equal(t, credit.SignupCredits, user.getBalance())
}

func TestCreateJob_RefusesSoundEffectPromptBeyondProviderLimit(t *testing.T) {
	user := newFixture(t).createGuest()
	user.createJob(api.JobTypeSfx, strings.Repeat("雨", 450))

	result := user.send("POST", "/jobs", createJobRequest(api.JobTypeSfx, strings.Repeat("雨", 451)))

	assert.Equal(t, api.ErrorCodeCharacterLimitExceeded, result.getError().Code)
}

func TestCreateJob_RefusesUnaffordableJob(t *testing.T) {
	f, _ := newMediaFixture(t)
	user := f.createGuest()
	user.setBalance(3)

	result := user.send("POST", "/jobs", createJobRequest(api.JobTypeImage, "hills"))

	assert.Equal(t, api.ErrorCodeInsufficientCredits, result.getError().Code)
	assert.Zero(t, f.countRows("media_jobs"))
}

func TestCreateJob_RefusesEleventhUnfinishedJob(t *testing.T) {
	f, _ := newMediaFixture(t)
	user := f.createGuest()
	for range 10 {
		user.createJob(api.JobTypeSfx, "rain")
	}

	result := user.send("POST", "/jobs", createJobRequest(api.JobTypeSfx, "rain"))

	assert.Equal(t, api.ErrorCodeRateLimited, result.getError().Code)
}

func TestJobRoutes_HideOtherUsersJob(t *testing.T) {
	f, _ := newMediaFixture(t)
	path := "/jobs/" + f.createGuest().createJob(api.JobTypeImage, "hills").ID.String()
	otherUser := f.createGuest()

	for _, route := range [][2]string{{"GET", path}, {"GET", path + "/events"}, {"POST", path + "/cancel"}, {"DELETE", path}} {
		assert.Equal(t, http.StatusNotFound, otherUser.send(route[0], route[1], nil).status, route)
	}
}

func TestCancelJob_RefundsQueuedJobOnce(t *testing.T) {
	f, _ := newMediaFixture(t)
	user := f.createGuest()
	job := user.createJob(api.JobTypeImage, "hills")

	user.cancelJob(job.ID).requireSuccess()
	user.cancelJob(job.ID).requireSuccess()

	assert.Equal(t, credit.SignupCredits, user.getBalance())
}

func TestCancelJob_HasOneWinnerAgainstStart(t *testing.T) {
	f, provider := newMediaFixture(t)
	users := make([]*client, 8)
	var races sync.WaitGroup
	for index := range users {
		user := f.createGuest()
		job := user.createJob(api.JobTypeMusic, "piano")
		users[index] = user
		races.Go(func() { user.cancelJob(job.ID) })
		races.Go(func() { f.runJob(job.ID) })
	}
	races.Wait()

	refundCount := 0
	for _, user := range users {
		refundCount += user.countJobRefunds()
	}
	assert.Len(t, provider.listBodies(musicRoute), len(users)-refundCount)
}

func TestDeleteJob_RefundsQueuedJob(t *testing.T) {
	f, _ := newMediaFixture(t)
	user := f.createGuest()
	job := user.createJob(api.JobTypeImage, "hills")

	user.send("DELETE", "/jobs/"+job.ID.String(), nil).requireSuccess()

	assert.Equal(t, credit.SignupCredits, user.getBalance())
}

func TestRunningJob_RefusesCancelAndDelete(t *testing.T) {
	f, _ := newMediaFixture(t)
	user := f.createGuest()
	job := user.createJob(api.JobTypeVideo, "hills [slow]")
	f.interruptVideoJob(job.ID)

	assert.Equal(t, api.ErrorCodeConflict, user.cancelJob(job.ID).getError().Code)
	assert.Equal(t, api.ErrorCodeConflict, user.send("DELETE", "/jobs/"+job.ID.String(), nil).getError().Code)
}

func TestListJobs_ReturnsUnfinishedAndTenFinishedJobs(t *testing.T) {
	f, _ := newMediaFixture(t)
	user := f.createGuest()
	queuedJob := user.createJob(api.JobTypeImage, "hills")
	for range 11 {
		user.cancelJob(user.createJob(api.JobTypeSfx, "rain").ID).requireSuccess()
	}

	jobs := decodeBody[api.MediaJobList](user.send("GET", "/jobs", nil)).Items

	assert.Len(t, jobs, 11)
	assert.Equal(t, queuedJob.ID, jobs[len(jobs)-1].ID)
}

func TestFollowJob_EmitsEachStatusAndCloses(t *testing.T) {
	f, _ := newMediaFixture(t)
	user := f.createGuest()
	job := user.createJob(api.JobTypeSfx, "rain")
	stream := user.openStream("GET", "/jobs/"+job.ID.String()+"/events", nil)

	f.runJob(job.ID)

	var statuses []api.JobStatus
	for stream.readEvent() {
		statuses = append(statuses, readEventData[api.MediaJob](stream, "status").Status)
	}
	assert.Equal(t, []api.JobStatus{"queued", "running", "succeeded"}, statuses)
}
