package test

import (
	"context"
	"fmt"
	"strings"

	"github.com/google/uuid"

	"medley/server/api"
	"medley/server/dev/fakeprovider"
)

func createToolRequest(operation api.ToolOperation, inputText string) api.ToolRequest {
	return api.ToolRequest{ID: uuid.New(), Operation: operation, InputText: inputText, TargetLanguage: "French"}
}

// createToolParagraphs returns numbered paragraphs of about 100 tokens each.
func createToolParagraphs(count int) string {
	paragraphs := make([]string, count)
	for index := range paragraphs {
		paragraphs[index] = fmt.Sprintf("%d) %send.", index+1, strings.Repeat("abc ", 97))
	}
	return strings.Join(paragraphs, "\n\n")
}

func getToolRunPath(id uuid.UUID) string {
	return "/tools/runs/" + id.String()
}

func (c *client) openTool(request api.ToolRequest) *eventStream {
	c.t.Helper()
	return c.openStream("POST", "/tools/run", request)
}

func (c *client) completeTool(request api.ToolRequest) api.ToolRun {
	c.t.Helper()
	return c.openTool(request).readToolRun()
}

func (c *client) getToolRun(id uuid.UUID) api.ToolRun {
	return decodeBody[api.ToolRun](c.send("GET", getToolRunPath(id), nil))
}

func (c *client) estimateTool(request api.ToolRequest) int {
	return decodeBody[api.ToolEstimate](c.send("POST", "/tools/estimate", request)).Credits
}

func (c *client) importDocument(file []byte) api.Document {
	c.t.Helper()
	return decodeBody[api.Document](c.sendFile("/documents", "Lease.pdf", file))
}

func (s *eventStream) readToolRun() api.ToolRun {
	s.t.Helper()
	return readEventData[api.ToolDoneEvent](s, "done").ToolRun
}

// setToolResponder makes the provider answer each call from the text of its document.
func (f *fixture) setToolResponder(respond func(ctx context.Context, text string) fakeprovider.Script) {
	f.setResponder(func(ctx context.Context, request fakeprovider.ChatRequest) fakeprovider.Script {
		return respond(ctx, strings.TrimSuffix(strings.TrimPrefix(request.GetPrompt().Text, "<document>\n"), "\n</document>"))
	})
}

func echoToolInput(_ context.Context, text string) fakeprovider.Script {
	return fakeprovider.Script{Text: text}
}
