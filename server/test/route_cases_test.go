package test

import (
	"net/url"
	"path"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"medley/server/api"
	"medley/server/dev/samplefile"
)

var exportCase = routeCase{route: "GET /account/export"}

// readCases have the lists first, because the preparation of later cases adds rows to the account.
var readCases = []routeCase{
	{route: "GET /healthz"},
	{route: "GET /account"},
	{route: "GET /sessions"},
	{route: "GET /settings"},
	{route: "GET /products"},
	{route: "GET /credits/ledger"},
	{route: "GET /models"},
	{route: "GET /voices"},
	{route: "GET /photos/estimate"},
	{route: "GET /conversations"},
	{route: "GET /jobs"},
	{route: "GET /library"},
	{"GET /auth/link", "", func(routeSample) routeRequest {
		return routeRequest{query: "token=token"}
	}},
	{"GET /library", "search absent text", func(routeSample) routeRequest {
		return routeRequest{query: "query=absent"}
	}},
	{"GET /library", "filter", func(routeSample) routeRequest {
		return routeRequest{query: "filter=video"}
	}},
	{"GET /conversations/{id}/messages", "", func(s routeSample) routeRequest {
		return routeRequest{pathParameter: s.threadID}
	}},
	{"GET /conversations/{id}/export", "", func(s routeSample) routeRequest {
		return routeRequest{pathParameter: s.threadID}
	}},
	{"GET /messages/{id}/events", "", func(s routeSample) routeRequest {
		return routeRequest{pathParameter: s.getLastReply().ID}
	}},
	{"GET /files/{key}", "", func(s routeSample) routeRequest {
		fileURL, err := url.Parse(s.user.uploadMediaInput(encodeGrayPNG(s.t)).URL)
		require.NoError(s.t, err)
		return routeRequest{pathParameter: path.Base(fileURL.Path), query: fileURL.RawQuery}
	}},
	{"GET /tools/runs/{id}", "", func(s routeSample) routeRequest {
		return routeRequest{pathParameter: s.createToolRun()}
	}},
	{"GET /tools/runs/{id}/events", "", func(s routeSample) routeRequest {
		return routeRequest{pathParameter: s.createToolRun()}
	}},
	{"GET /analyses/{id}", "", func(s routeSample) routeRequest {
		return routeRequest{pathParameter: s.createAnalysis()}
	}},
	{"GET /jobs/{id}", "", func(s routeSample) routeRequest {
		return routeRequest{pathParameter: s.createCancelledJob()}
	}},
	{"GET /jobs/{id}/events", "", func(s routeSample) routeRequest {
		return routeRequest{pathParameter: s.createCancelledJob()}
	}},
	{"POST /tools/estimate", "", func(routeSample) routeRequest {
		return routeRequest{body: createToolRequest(api.ToolOperationSummarize, createToolParagraphs(50))}
	}},
}

var writeCases = []routeCase{
	{"POST /messages/{id}/select", "", func(s routeSample) routeRequest {
		return routeRequest{pathParameter: s.getLastReply().ID}
	}},
	{"POST /messages/{id}/report", "", func(s routeSample) routeRequest {
		return routeRequest{pathParameter: s.getLastReply().ID, body: object{"reason": "other"}}
	}},
	{"PATCH /conversations/{id}", "", func(s routeSample) routeRequest {
		return routeRequest{pathParameter: s.threadID, body: object{"title": uuid.NewString()}}
	}},
	{"POST /chat", "new thread", func(routeSample) routeRequest {
		return routeRequest{body: createChatRequest("hello")}
	}},
	{"POST /chat", "longest thread", func(s routeSample) routeRequest {
		return routeRequest{body: api.ChatRequest{ConversationID: s.threadID, MessageID: uuid.New(), ModelID: "swift", Text: "hello"}}
	}},
	{"POST /messages/{id}/replies", "", func(s routeSample) routeRequest {
		return routeRequest{pathParameter: s.getLastReply().ParentID, body: api.ReplyRequest{ReplyID: uuid.New(), ModelID: "swift"}}
	}},
	{"POST /messages/{id}/stop", "", func(s routeSample) routeRequest {
		return routeRequest{pathParameter: s.user.openChat(createChatRequest(unansweredPrompt)).readReplyID()}
	}},
	{"DELETE /conversations/{id}", "", func(s routeSample) routeRequest {
		request := createChatRequest("hello")
		s.user.completeChat(request)
		return routeRequest{pathParameter: request.ConversationID}
	}},

	{"POST /uploads", "", func(s routeSample) routeRequest {
		return routeRequest{file: samplefile.CreateJPEG(s.t)}
	}},
	{"POST /documents", "", func(routeSample) routeRequest {
		return routeRequest{file: []byte(createToolParagraphs(50))}
	}},
	{"POST /documents/{id}/recognize", "", func(s routeSample) routeRequest {
		return routeRequest{pathParameter: s.user.importScannedDocument().ID}
	}},
	{"POST /tools/run", "", func(routeSample) routeRequest {
		return routeRequest{body: createToolRequest(api.ToolOperationRewrite, "Notes")}
	}},
	{"POST /tools/runs/{id}/cancel", "", func(s routeSample) routeRequest {
		stream := s.user.openTool(createToolRequest(api.ToolOperationRewrite, unansweredPrompt))
		return routeRequest{pathParameter: readEventData[api.ToolStartEvent](stream, "start").ID}
	}},
	{"POST /tools/runs/{id}/attachments", "", func(s routeSample) routeRequest {
		return routeRequest{pathParameter: s.createToolRun(), body: api.ToolAttachmentsRequest{SourceName: "Source", ResultName: "Result", ResultText: "Notes"}}
	}},
	{"DELETE /tools/runs/{id}", "", func(s routeSample) routeRequest {
		return routeRequest{pathParameter: s.createToolRun()}
	}},
	{"POST /scans", "", func(s routeSample) routeRequest {
		return routeRequest{body: s.user.createPhotoRequest(encodeGrayPNG(s.t))}
	}},
	{"POST /analyze", "", func(s routeSample) routeRequest {
		return routeRequest{body: s.user.createPhotoRequest(encodeGrayPNG(s.t))}
	}},
	{"DELETE /analyses/{id}", "", func(s routeSample) routeRequest {
		return routeRequest{pathParameter: s.createAnalysis()}
	}},

	{"POST /jobs/{id}/cancel", "", func(s routeSample) routeRequest {
		return routeRequest{pathParameter: s.user.createJob(api.JobTypeSfx, "rain").ID}
	}},
	{"DELETE /jobs/{id}", "", func(s routeSample) routeRequest {
		return routeRequest{pathParameter: s.createCancelledJob()}
	}},
	{"POST /jobs", "", func(s routeSample) routeRequest {
		s.execSQL(`DELETE FROM media_jobs WHERE status = 'queued'`) // No worker runs, and a user may have only ten.
		return routeRequest{body: createJobRequest(api.JobTypeSfx, "rain")}
	}},

	{"PUT /settings", "", func(s routeSample) routeRequest {
		return routeRequest{body: decodeBody[api.Settings](s.user.send("GET", "/settings", nil))}
	}},
	{"POST /purchases", "", func(s routeSample) routeRequest {
		return routeRequest{body: api.PurchaseRequest{Receipt: s.user.issueReceipt("plus_monthly")}}
	}},
	{route: "POST /auth/anonymous"},
	{"POST /auth/magic-link", "", func(routeSample) routeRequest {
		return routeRequest{body: api.SignInEmailRequest{Email: uuid.NewString() + "@example.com"}}
	}},
	{"POST /auth/verify", "", func(s routeSample) routeRequest {
		return routeRequest{body: s.requestCode(testEmail)}
	}},
	{"POST /auth/convert", "", func(s routeSample) routeRequest {
		return routeRequest{caller: s.createGuest(), body: s.requestCode(testEmail)}
	}},
	{"POST /auth/sign-out", "", func(s routeSample) routeRequest {
		return routeRequest{caller: s.signIn(testEmail)}
	}},
	{"DELETE /sessions/{id}", "", func(s routeSample) routeRequest {
		return routeRequest{pathParameter: s.signIn(testEmail).listSessions()[0].ID}
	}},
	{route: "POST /auth/pairings"},
	{"POST /auth/pairings/approve", "", func(s routeSample) routeRequest {
		return routeRequest{body: api.PairingApproval{UserCode: s.startPairing().UserCode}}
	}},
	{"POST /auth/pairings/token", "", func(s routeSample) routeRequest {
		return routeRequest{body: api.PairingPoll{DeviceCode: s.startApprovedPairing(s.user).DeviceCode}}
	}},
	{"DELETE /account", "", func(s routeSample) routeRequest {
		return routeRequest{caller: s.createGuest()}
	}},
}

func (s routeSample) getLastReply() api.Message {
	return s.user.listMessages(s.threadID)[0]
}

func (s routeSample) createToolRun() uuid.UUID {
	id := uuid.New()
	s.execSQL(`
		INSERT INTO tool_runs (id, user_id, operation, model_id, input_text, status, output_text)
		VALUES ($1, $2, 'rewrite', 'swift', $3, 'done', $3)`, id, s.user.user.ID, createToolParagraphs(10))
	return id
}

func (s routeSample) createAnalysis() uuid.UUID {
	return decodeBody[api.PhotoAnalysis](s.user.send("POST", "/analyze", s.user.createPhotoRequest(encodeGrayPNG(s.t)))).ID
}

func (s routeSample) createCancelledJob() uuid.UUID {
	return decodeBody[api.MediaJob](s.user.cancelJob(s.user.createJob(api.JobTypeSfx, "rain").ID)).ID
}
