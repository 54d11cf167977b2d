package test

import (
	"context"
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"medley/server/api"
	"medley/server/dev/fakeprovider"
)

func TestRunTool_ChargesRepeatedRequestOnce(t *testing.T) {
	f := newFixture(t)
	guest := f.createGuest()
	request := createToolRequest(api.ToolOperationRewrite, "A text.")

	first, second := guest.completeTool(request), guest.completeTool(request)

	assert.Equal(t, first, second)
	assert.Equal(t, 49, guest.getBalance())
}

func TestRunTool_FailedChunkMakesRunFree(t *testing.T) {
	f := newFixture(t)
	f.setToolResponder(func(_ context.Context, text string) fakeprovider.Script {
		if strings.Contains(text, "30) ") {
			return fakeprovider.Script{HTTPStatus: http.StatusBadRequest}
		}
		return fakeprovider.Script{Text: text}
	})
	guest := f.createGuest()

	failure := guest.openTool(createToolRequest(api.ToolOperationTranslate, createToolParagraphs(30))).readError()

	assert.Equal(t, api.ErrorCodeProviderError, failure.Code)
	assert.Equal(t, 50, guest.getBalance())
	assert.Zero(t, f.countRows("credit_reservations"))
}

func TestRunTool_RefusesBalanceBelowEstimate(t *testing.T) {
	guest := newFixture(t).createGuest()
	request := createToolRequest(api.ToolOperationTranslate, createToolParagraphs(30))
	guest.setBalance(guest.estimateTool(request) - 1)

	assert.Equal(t, api.ErrorCodeInsufficientCredits, guest.send("POST", "/tools/run", request).getError().Code)
}

func TestRunTool_RefusesInvalidRequest(t *testing.T) {
	guest := newFixture(t).createGuest()
	for name, test := range map[string]struct {
		change       func(*api.ToolRequest)
		expectedCode api.ErrorCode
	}{
		"blank input":      {func(r *api.ToolRequest) { r.InputText = " \n" }, api.ErrorCodeInvalidRequest},
		"no id":            {func(r *api.ToolRequest) { r.ID = uuid.Nil }, api.ErrorCodeInvalidRequest},
		"no language":      {func(r *api.ToolRequest) { r.TargetLanguage = "" }, api.ErrorCodeInvalidRequest},
		"no query":         {func(r *api.ToolRequest) { r.Operation = api.ToolOperationFind }, api.ErrorCodeInvalidRequest},
		"operation":        {func(r *api.ToolRequest) { r.Operation = "sing" }, api.ErrorCodeInvalidRequest},
		"wordLimit 0":      {func(r *api.ToolRequest) { r.WordLimit = new(0) }, api.ErrorCodeInvalidRequest},
		"wordLimit 5001":   {func(r *api.ToolRequest) { r.WordLimit = new(5001) }, api.ErrorCodeInvalidRequest},
		"ageLevel 5":       {func(r *api.ToolRequest) { r.AgeLevel = new(5) }, api.ErrorCodeInvalidRequest},
		"two inputs":       {func(r *api.ToolRequest) { r.DocumentID = uuid.New() }, api.ErrorCodeInvalidRequest},
		"unknown document": {func(r *api.ToolRequest) { r.InputText, r.DocumentID = "", uuid.New() }, api.ErrorCodeNotFound},
		"paid model":       {func(r *api.ToolRequest) { r.ModelID = "sage" }, api.ErrorCodePlanRequired},
		"long input":       {func(r *api.ToolRequest) { r.InputText = strings.Repeat("é", 200_001) }, api.ErrorCodeCharacterLimitExceeded},
	} {
		request := createToolRequest(api.ToolOperationTranslate, "A text.")
		test.change(&request)

		assert.Equal(t, test.expectedCode, guest.send("POST", "/tools/run", request).getError().Code, name)
	}
}

func TestEstimateToolRun_AcceptsTwoMillionCharactersForSummarize(t *testing.T) {
	request := createToolRequest(api.ToolOperationSummarize, strings.Repeat("A text.\n\n\n", 200_000))

	assert.Greater(t, newFixture(t).createGuest().estimateTool(request), 500)
}

func TestFollowToolRun_ContinuesOnAnotherProcessAfterDisconnect(t *testing.T) {
	f := newFixture(t)
	resume := f.setPausedScript("The whole result.", 1)
	guest := f.createGuest()
	request := createToolRequest(api.ToolOperationRewrite, "A text.")
	_, otherURL := f.startProcess()

	guest.openTool(request).disconnect()
	stream := guest.withURL(otherURL).openStream("GET", getToolRunPath(request.ID)+"/events", nil)
	resume()

	assert.Equal(t, "The whole result.", stream.readToolRun().OutputText)
}

func TestCancelToolRun_KeepsAndChargesCompletedChunksFromAnotherProcess(t *testing.T) {
	f := newFixture(t)
	f.setToolResponder(func(ctx context.Context, text string) fakeprovider.Script {
		if !strings.HasPrefix(text, "1) ") {
			<-ctx.Done()
		}
		return fakeprovider.Script{Text: "First chunk."}
	})
	guest := f.createGuest()
	request := createToolRequest(api.ToolOperationTranslate, createToolParagraphs(50))
	_, otherURL := f.startProcess()
	guest.openTool(request)
	f.waitUntil(func() bool { return guest.getToolRun(request.ID).Progress.CompletedCount == 1 })

	run := decodeBody[api.ToolRun](guest.withURL(otherURL).send("POST", getToolRunPath(request.ID)+"/cancel", nil))

	assert.Equal(t, api.ToolRunStatusCancelled, run.Status)
	assert.Equal(t, "First chunk.\n\n[…]\n\n", run.OutputText)
	assert.Equal(t, 47, guest.getBalance())
}

func TestCancelToolRun_DropsInputWithoutCompletedChunk(t *testing.T) {
	f := newFixture(t)
	f.setPausedScript("Never finished.", 1)
	guest := f.createGuest()
	request := createToolRequest(api.ToolOperationRewrite, "A text.")
	guest.openTool(request)

	guest.send("POST", getToolRunPath(request.ID)+"/cancel", nil).requireSuccess()

	assert.Equal(t, 1, f.countRows(`tool_runs WHERE status = 'cancelled' AND input_text = ''`))
}

func TestDeleteToolRun_ReleasesRunningRun(t *testing.T) {
	f := newFixture(t)
	f.setPausedScript("Never finished.", 1)
	guest := f.createGuest()
	request := createToolRequest(api.ToolOperationRewrite, "A text.")
	guest.openTool(request)

	guest.send("DELETE", getToolRunPath(request.ID), nil).requireSuccess()

	assert.Zero(t, f.countRows("tool_runs")+f.countRows("credit_reservations"))
}

func TestFailAbandonedRuns_FailsRunAndReleasesCredits(t *testing.T) {
	f := newFixture(t)
	guest, runID := f.createGuest(), uuid.New()
	f.execSQL(`INSERT INTO credit_reservations VALUES ($1, $2, 5, now() + '1 hour')`, runID, guest.user.ID)
	f.execSQL(`
		INSERT INTO tool_runs (id, user_id, operation, model_id, input_text, status, heartbeat_at)
		VALUES ($1, $2, 'rewrite', 'swift', 'A text.', 'running', now() - interval '1 minute')`, runID, guest.user.ID)

	assert.NoError(t, f.Tools.FailAbandonedRuns(t.Context()))

	assert.Equal(t, api.ToolRunStatusFailed, guest.getToolRun(runID).Status)
	assert.Zero(t, f.countRows("credit_reservations"))
}

func TestToolRun_IsHiddenFromOtherUsers(t *testing.T) {
	f := newFixture(t)
	path := getToolRunPath(f.createGuest().completeTool(createToolRequest(api.ToolOperationRewrite, "A text.")).ID)
	other := f.createGuest()
	body := api.ToolAttachmentsRequest{SourceName: "a", ResultName: "b", ResultText: "c"}

	for _, route := range [][2]string{{"GET", ""}, {"DELETE", ""}, {"GET", "/events"}, {"POST", "/cancel"}, {"POST", "/attachments"}} {
		assert.Equal(t, api.ErrorCodeNotFound, other.send(route[0], path+route[1], body).getError().Code, route)
	}
}
