package test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"medley/server/api"
	"medley/server/internal/apperror"
)

func (f *fixture) completeDeletions() {
	require.NoError(f.t, f.Accounts.DeleteRequestedAccounts(f.t.Context()))
}

func TestPopulateAccount_CoversEveryTable(t *testing.T) {
	f := newFixture(t)

	f.populateAccount(f.createGuest())

	for table, rowCount := range f.countUserRows() {
		if table != "credit_reservations" {
			assert.Positive(t, rowCount, "add a row of %s to populateAccount, or list it in tablesWithoutOwner", table)
		}
	}
}

func TestSchema_QueuesTheFileOfEveryKeyColumn(t *testing.T) {
	columnsWithoutTrigger := newFixture(t).queryTexts(`
		SELECT table_name || '.' || column_name FROM information_schema.columns
		WHERE table_schema = current_schema() AND column_name LIKE '%\_key' AND table_name <> 'deleted_objects'
		  AND NOT EXISTS (
			SELECT FROM pg_trigger WHERE tgrelid = to_regclass(table_name::text)
			  AND tgfoid = 'queue_object_deletion'::regproc AND position(convert_to(column_name, 'UTF8') IN tgargs) > 0)`)

	assert.Empty(t, columnsWithoutTrigger)
}

func TestDeleteAccount_RevokesEverySessionAtOnce(t *testing.T) {
	f := newFixture(t)
	phone, tablet := f.signIn(testEmail), f.signIn(testEmail)

	phone.deleteAccount()

	assert.Equal(t, api.ErrorCodeUnauthorized, tablet.send("GET", "/account", nil).getError().Code)
}

func TestDeleteAccount_ErasesTheEmailAtOnce(t *testing.T) {
	f := newFixture(t)

	f.signIn(testEmail).deleteAccount()

	assert.Empty(t, f.queryTexts(`
		SELECT email FROM users WHERE email IS NOT NULL UNION SELECT email FROM sign_in_requests`))
}

func TestDeleteAccount_NextSignInCreatesNewUser(t *testing.T) {
	f := newFixture(t)
	owner := f.signIn(testEmail)
	owner.deleteAccount()

	assert.NotEqual(t, owner.user.ID, f.signIn(testEmail).user.ID)
}

func TestDeleteAccount_RemovesEveryRowOfThatUserOnly(t *testing.T) {
	f := newFixture(t)
	f.populateAccount(f.createGuest())
	expectedRowCounts := f.countUserRows()
	owner := f.signIn(testEmail)
	f.populateAccount(owner)
	owner.deleteAccount()

	f.completeDeletions()

	assert.Equal(t, expectedRowCounts, f.countUserRows())
}

func TestDeleteAccount_RemovesEveryFile(t *testing.T) {
	f := newFixture(t)
	owner := f.createGuest()
	objectKeys := f.populateAccount(owner).objectKeys
	owner.deleteAccount()

	f.completeDeletions()

	for _, key := range objectKeys {
		_, err := f.Objects.ReadObject(t.Context(), key)
		assert.Equal(t, api.ErrorCodeNotFound, apperror.From(err).Code, key)
	}
}

func TestDeleteAccount_WaitsForRunningWork(t *testing.T) {
	f := newFixture(t)
	resume := f.setPausedScript("one two", 1)
	owner := f.createGuest()
	stream := owner.openChat(createChatRequest("hello"))
	owner.deleteAccount()
	f.completeDeletions()
	require.Equal(t, 1, f.countRows("users"))

	resume()
	stream.readReply()
	f.completeDeletions()

	assert.Zero(t, f.countRows("users"))
}

func TestDeleteAccount_IsCompletedByItsTask(t *testing.T) {
	f := newFixture(t)
	worker := f.NewWorker()
	worker.PeriodicTasks = nil
	f.runUntilCleanup(worker.Run)

	f.createGuest().deleteAccount()

	f.waitUntil(func() bool { return f.countRows("users") == 0 })
}

func TestDeleteAccount_SurvivesRedisDataLoss(t *testing.T) {
	f := newFixture(t, withTestRedis(t))
	worker := f.NewWorker()
	for index := range worker.PeriodicTasks {
		worker.PeriodicTasks[index].Interval = time.Second
	}
	f.createGuest().deleteAccount()

	require.NoError(t, worker.Redis.FlushDB(t.Context()).Err())
	f.runUntilCleanup(worker.Run)

	f.waitUntil(func() bool { return f.countRows("users") == 0 })
}

func TestDeleteAccount_IsAcceptedWhileRedisIsUnavailable(t *testing.T) {
	f := newFixture(t)
	owner := f.createGuest()
	require.NoError(t, f.NewWorker().Redis.Close())

	owner.deleteAccount()
	f.completeDeletions()

	assert.Zero(t, f.countRows("users"))
}
