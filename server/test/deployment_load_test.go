//go:build deployment

package test

import (
	"bytes"
	"context"
	"encoding/json"
	"io"
	"math/rand/v2"
	"net/http"
	"regexp"
	"sync"
	"time"

	"github.com/google/uuid"

	"medley/server/api"
	"medley/server/dev/fakeprovider"
)

const (
	maxRequestsPerUser = 300
	maxSendAttempts    = 5
	loadPause          = 200 * time.Millisecond
)

var doneEventPattern = regexp.MustCompile(`event: done\ndata: (.+)\n\n`)

// mixedLoad sends prompts, tool runs and jobs through faults, and records what the server acknowledged.
type mixedLoad struct {
	serverURLs []string

	mutex sync.Mutex
	// acceptedIDs holds, by table, the id of each request that was answered with HTTP 200.
	acceptedIDs     map[string][]uuid.UUID
	finishedReplies []api.Message
}

// respondUnreliably makes the provider trickle, and sometimes hang or answer 429 or 500.
func respondUnreliably(ctx context.Context, _ fakeprovider.ChatRequest) fakeprovider.Script {
	switch rand.IntN(16) {
	case 0:
		<-ctx.Done()
	case 1:
		return fakeprovider.Script{HTTPStatus: http.StatusTooManyRequests, RetryAfter: "1"}
	case 2:
		return fakeprovider.Script{HTTPStatus: http.StatusInternalServerError}
	}
	return fakeprovider.Script{Text: createWords(30), DeltaDelay: 60 * time.Millisecond}
}

// runUser sends requests as one user until ctx ends.
func (l *mixedLoad) runUser(ctx context.Context, token string) {
	for index := 0; index < maxRequestsPerUser && ctx.Err() == nil; index++ {
		switch rand.IntN(6) {
		case 0:
			request := createToolRequest(api.ToolOperationRewrite, "One short paragraph.")
			l.sendWithRetry(token, "/tools/run", request, "tool_runs", request.ID)
		case 1:
			request := createJobRequest([]api.JobType{api.JobTypeVideo, api.JobTypeSfx}[rand.IntN(2)], "rain")
			l.sendWithRetry(token, "/jobs", request, "media_jobs", request.ID)
		default:
			request := createChatRequest("hello")
			l.recordReply(l.sendWithRetry(token, "/chat", request, "messages", request.MessageID))
		}
		time.Sleep(loadPause)
	}
}

// sendWithRetry repeats a request, on any process, until it has a complete answer. It returns that answer.
func (l *mixedLoad) sendWithRetry(token, path string, body any, table string, id uuid.UUID) []byte {
	encoded, _ := json.Marshal(body)
	httpClient := http.Client{Timeout: 20 * time.Second}
	for range maxSendAttempts {
		request, _ := http.NewRequest("POST", l.serverURLs[rand.IntN(len(l.serverURLs))]+path, bytes.NewReader(encoded))
		request.Header.Set("Authorization", "Bearer "+token)
		if httpResponse, err := httpClient.Do(request); err == nil {
			if httpResponse.StatusCode == http.StatusOK {
				l.recordAcceptance(table, id)
			}
			content, err := io.ReadAll(httpResponse.Body)
			_ = httpResponse.Body.Close()
			if err == nil && httpResponse.StatusCode < http.StatusInternalServerError {
				return content
			}
		}
		time.Sleep(loadPause)
	}
	return nil
}

func (l *mixedLoad) recordAcceptance(table string, id uuid.UUID) {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	l.acceptedIDs[table] = append(l.acceptedIDs[table], id)
}

func (l *mixedLoad) recordReply(events []byte) {
	var done api.ReplyDoneEvent
	if match := doneEventPattern.FindSubmatch(events); match != nil && json.Unmarshal(match[1], &done) == nil {
		l.mutex.Lock()
		defer l.mutex.Unlock()
		l.finishedReplies = append(l.finishedReplies, done.Message)
	}
}
