//go:build deployment

package test

import (
	"context"
	"net/http"
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"medley/server/api"
)

const (
	loadUserCount   = 16
	faultInterval   = 3 * time.Second
	recoveryTimeout = 4 * time.Minute

	unfinishedWork = `(
		SELECT id FROM messages WHERE status = 'streaming' UNION ALL
		SELECT id FROM tool_runs WHERE status = 'running' UNION ALL
		SELECT id FROM media_jobs WHERE status IN ('queued', 'running') UNION ALL
		SELECT id FROM credit_reservations) AS work`
)

// violationQueries select the rows that break each invariant.
var violationQueries = map[string]string{
	"every balance equals its ledger": `
		SELECT id::text FROM users WHERE credit_balance <> (SELECT sum(delta) FROM credit_ledger WHERE user_id = users.id)`,
	"nothing is charged or refunded twice": `
		SELECT ref_id FROM credit_ledger WHERE reason IN ('usage', 'refund') GROUP BY ref_id, reason HAVING count(*) > 1`,
	"a repeated prompt has one reply": `
		SELECT parent_id::text FROM messages WHERE role = 'assistant' GROUP BY parent_id HAVING count(*) > 1`,
	"the ledger has exactly the price of each result": `
		SELECT id::text FROM (
			SELECT id, credits_charged AS price FROM messages UNION ALL
			SELECT id, credits_charged FROM tool_runs UNION ALL
			SELECT id, CASE status WHEN 'succeeded' THEN credits_reserved ELSE 0 END FROM media_jobs) AS results
		WHERE price <> (SELECT coalesce(-sum(delta), 0) FROM credit_ledger WHERE ref_id = results.id::text)`,
}

func TestDeployment_LosesNothingUnderFaults(t *testing.T) {
	d := newDeployment(t)
	d.setResponder(respondUnreliably)
	servers, workers := []*process{d.startAPI(), d.startAPI()}, []*process{d.startWorker(), d.startWorker()}
	load := &mixedLoad{serverURLs: []string{servers[0].getURL(), servers[1].getURL()}, acceptedIDs: map[string][]uuid.UUID{}}
	loadCtx, stopLoad := context.WithCancel(t.Context())
	var users sync.WaitGroup
	for range loadUserCount {
		guest := d.createGuestOn(servers[0])
		d.execSQL(`UPDATE users SET credit_balance = credit_balance + 5000 WHERE id = $1`, guest.user.ID)
		d.execSQL(`INSERT INTO credit_ledger (user_id, delta, reason, ref_id, feature, detail, created_at)
			VALUES ($1, 5000, 'adjustment', '', '', '', now())`, guest.user.ID)
		users.Go(func() { load.runUser(loadCtx, guest.token) })
	}

	d.injectFaults(servers, workers)
	stopLoad()
	users.Wait()
	require.Eventually(t, func() bool { return d.countRows(unfinishedWork) == 0 }, recoveryTimeout, time.Second)

	t.Log("replies:", d.queryTexts(`SELECT concat_ws(' ', count(*), status, error_code) FROM messages WHERE role = 'assistant' GROUP BY status, error_code`))
	t.Log("jobs:", d.queryTexts(`SELECT concat_ws(' ', count(*), status) FROM media_jobs GROUP BY status`))
	require.Positive(t, d.countRows(`messages WHERE error_code = 'unavailable'`), "SIGKILL interrupted no reply")
	require.NotEmpty(t, load.finishedReplies)
	for invariant, sql := range violationQueries {
		assert.Empty(t, d.queryTexts(sql), invariant)
	}
	for table, ids := range load.acceptedIDs {
		assert.Empty(t, d.queryMissingIDs(table, ids), "every accepted request is in "+table)
	}
	for _, reply := range load.finishedReplies {
		assert.Equal(t, []string{reply.Text}, d.queryTexts(`SELECT text FROM messages WHERE id = $1 AND status = 'done'`, reply.ID))
	}
}

func (d *deployment) queryMissingIDs(table string, ids []uuid.UUID) []string {
	return d.queryTexts(`SELECT id::text FROM (SELECT unnest($1::uuid[]) AS id EXCEPT SELECT id FROM `+table+`) AS missing`, ids)
}

func (d *deployment) injectFaults(servers, workers []*process) {
	restartAPI := func(server *process) {
		d.waitUntil(func() bool { return d.countRows(`messages WHERE status = 'streaming'`) > 1 })
		require.NoError(d.t, server.Process.Kill())
		_ = server.Wait()
		d.startMedley("serve", server.address)
	}
	restartWorker := func(worker *process) {
		d.waitUntil(func() bool { return d.countRows(`media_jobs WHERE status = 'running'`) > 0 })
		require.NoError(d.t, worker.Process.Kill())
		d.startWorker()
	}
	faults := []func(){
		func() { restartWorker(workers[0]) },
		func() { require.NoError(d.t, d.redis.FlushAll(d.t.Context()).Err()) },
		func() {
			d.execSQL(`SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE application_name = $1`, d.applicationName)
		},
		func() { d.isStorageDown.Store(true) },
		func() { d.inbox.Close(); d.requireSignInUnavailable(servers[1]) },
		func() { d.isStorageDown.Store(false); restartWorker(workers[1]) },
		func() { restartAPI(servers[0]) },
		func() { restartAPI(servers[1]) },
	}
	for _, injectFault := range faults {
		time.Sleep(faultInterval)
		injectFault()
	}
	time.Sleep(faultInterval)
}

func (d *deployment) requireSignInUnavailable(server *process) {
	result := (&client{t: d.t, url: server.getURL()}).send("POST", "/auth/magic-link", api.SignInEmailRequest{Email: testEmail})
	require.Equal(d.t, http.StatusServiceUnavailable, result.status)
}
