package test

import (
	"context"
	"net/http"
	"os"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"medley/server/api"
	"medley/server/internal/credit"
)

const (
	// pastLease is shorter than the video model's timeout in the dev catalog.
	pastLease    = 21 * time.Second
	pastDeadline = 31 * time.Minute
)

// interruptJob runs the job until isReady, then stops its worker. The job stays running.
func (f *fixture) interruptJob(id uuid.UUID, isReady func() bool) {
	ctx, stopWorker := context.WithCancel(f.t.Context())
	defer stopWorker()
	result := make(chan error, 1)
	go func() { result <- f.Media.HandleRunJob(ctx, createJobTask(id)) }()
	f.waitUntil(isReady)
	stopWorker()
	require.ErrorIs(f.t, <-result, context.Canceled)
}

// interruptVideoJob stops the job's worker once the provider's operation has started.
func (f *fixture) interruptVideoJob(id uuid.UUID) {
	operationCount := f.countRows("provider_operations")
	f.interruptJob(id, func() bool { return f.countRows("provider_operations") > operationCount })
}

func (f *fixture) waitUntilJobStatus(user *client, id uuid.UUID, expectedStatus api.JobStatus) {
	f.t.Helper()
	f.waitUntil(func() bool { return user.getJob(id).Status == expectedStatus })
}

func TestWorker_RunsJobFromRedis(t *testing.T) {
	f, _ := newMediaFixture(t, withTestRedis(t))
	f.runUntilCleanup(f.NewWorker().Run)
	user := f.createGuest()

	job := user.createJob(api.JobTypeSfx, "rain")

	f.waitUntilJobStatus(user, job.ID, api.JobStatusSucceeded)
}

func TestRecoverJobs_EnqueuesJobThatRedisLost(t *testing.T) {
	f, _ := newMediaFixture(t)
	user := f.createGuest()
	job := user.createJob(api.JobTypeSfx, "rain")
	processWithEmptyRedis, _ := f.startProcess()
	f.runUntilCleanup(processWithEmptyRedis.NewWorker().Run)

	require.NoError(t, processWithEmptyRedis.Media.RecoverJobs(t.Context()))

	f.waitUntilJobStatus(user, job.ID, api.JobStatusSucceeded)
}

func TestRunJob_RefundsFailureDeliveredTwiceOnce(t *testing.T) {
	f, _ := newMediaFixture(t)
	user := f.createGuest()
	job := user.createJob(api.JobTypeVideo, "hills [fail]")

	f.runJob(job.ID)
	f.runJob(job.ID)

	assert.Equal(t, api.JobStatusFailed, user.getJob(job.ID).Status)
	assert.Equal(t, credit.SignupCredits, user.getBalance())
	assert.Equal(t, 1, user.countJobRefunds())
}

func TestRecoverJobs_RefundsJobOfDeadWorkerAtDeadline(t *testing.T) {
	f, _ := newMediaFixture(t)
	user := f.createGuest()
	job := user.createJob(api.JobTypeVideo, "hills [timeout]")
	f.interruptVideoJob(job.ID)
	f.advanceClock(pastDeadline)

	require.NoError(t, f.Media.RecoverJobs(t.Context()))
	require.NoError(t, f.Media.RecoverJobs(t.Context()))

	assert.Equal(t, api.ErrorCodeProviderTimeout, user.getJob(job.ID).ErrorCode)
	assert.Equal(t, credit.SignupCredits, user.getBalance())
	assert.Equal(t, 1, user.countJobRefunds())
}

func TestRunJob_ResumesOperationOfDeadWorker(t *testing.T) {
	f, provider := newMediaFixture(t)
	user := f.createGuest()
	job := user.createJob(api.JobTypeVideo, "hills")
	f.interruptVideoJob(job.ID)
	f.advanceClock(pastLease)

	f.runJob(job.ID)

	assert.Equal(t, api.JobStatusSucceeded, user.getJob(job.ID).Status)
	assert.Len(t, provider.listBodies(startVideoRoute), 1)
}

func TestRunJob_IgnoresJobWithValidLease(t *testing.T) {
	f, _ := newMediaFixture(t)
	user := f.createGuest()
	job := user.createJob(api.JobTypeVideo, "hills")
	f.interruptVideoJob(job.ID)

	f.runJob(job.ID)

	assert.Equal(t, api.JobStatusRunning, user.getJob(job.ID).Status)
}

func TestRunJob_RefundsInterruptedCallWithoutRepeatingIt(t *testing.T) {
	f, provider := newMediaFixture(t)
	user := f.createGuest()
	job := user.createJob(api.JobTypeMusic, "piano [slow]")
	f.interruptJob(job.ID, func() bool { return len(provider.listBodies(musicRoute)) == 1 })
	f.advanceClock(pastLease)

	f.runJob(job.ID)

	assert.Equal(t, credit.SignupCredits, user.getBalance())
	assert.Len(t, provider.listBodies(musicRoute), 1)
}

func TestRunJob_LeavesUsersThirdJobQueued(t *testing.T) {
	f, _ := newMediaFixture(t)
	user := f.createGuest()
	for range 2 {
		f.interruptVideoJob(user.createJob(api.JobTypeVideo, "hills [slow]").ID)
	}

	job := f.completeJob(user, createJobRequest(api.JobTypeSfx, "rain"))

	assert.Equal(t, api.JobStatusQueued, job.Status)
}

func TestRecoverJobs_RefundsCurrentOwner(t *testing.T) {
	f, _ := newMediaFixture(t)
	guest, newOwner := f.createGuest(), f.createGuest()
	job := guest.createJob(api.JobTypeImage, "hills")
	f.execSQL(`UPDATE media_jobs SET user_id = $1`, newOwner.user.ID)
	f.advanceClock(pastDeadline)

	require.NoError(t, f.Media.RecoverJobs(t.Context()))

	assert.Equal(t, credit.SignupCredits+job.CreditsReserved, newOwner.getBalance())
}

func TestRunJob_StoresNoFileForDeletedUser(t *testing.T) {
	f, provider := newMediaFixture(t)
	job := f.createGuest().createJob(api.JobTypeVideo, "hills")
	result := make(chan error, 1)
	go func() { result <- f.Media.HandleRunJob(t.Context(), createJobTask(job.ID)) }()
	f.waitUntil(func() bool { return len(provider.listBodies(startVideoRoute)) == 1 })

	f.execSQL(`DELETE FROM users`)

	require.NoError(t, <-result)
	files, err := os.ReadDir(f.options.DataDirectory + "/objects")
	require.NoError(t, err)
	assert.Empty(t, files)
	assert.Len(t, provider.listBodies(deleteVideoRoute), 1)
}

func TestRunJob_RetriesTransientProviderError(t *testing.T) {
	for route, jobType := range map[string]api.JobType{
		openAIImageRoute: api.JobTypeImage, startVideoRoute: api.JobTypeVideo, pollVideoRoute: api.JobTypeVideo, musicRoute: api.JobTypeMusic,
	} {
		t.Run(route, func(t *testing.T) {
			f, provider := newMediaFixture(t)
			provider.failNextRequest(route, http.StatusServiceUnavailable)

			job := f.completeJob(f.createGuest(), createJobRequest(jobType, "hills"))

			assert.Equal(t, api.JobStatusSucceeded, job.Status)
		})
	}
}

func TestDeleteEndedOperations_RetriesFailedDeletion(t *testing.T) {
	f, provider := newMediaFixture(t)
	provider.failNextRequest(deleteVideoRoute, http.StatusServiceUnavailable)
	job := f.createGuest().createJob(api.JobTypeVideo, "hills")
	require.Error(t, f.Media.HandleRunJob(t.Context(), createJobTask(job.ID)))

	require.NoError(t, f.Media.DeleteEndedOperations(t.Context()))

	assert.Len(t, provider.listBodies(deleteVideoRoute), 2)
	assert.Zero(t, f.countRows("provider_operations"))
}
