package test

import (
	"bytes"
	"image"
	"image/color"
	"io"
	"net/http"
	"net/http/httptest"
	"strings"
	"sync"
	"testing"

	"github.com/disintegration/imaging"
	"github.com/google/uuid"
	"github.com/hibiken/asynq"
	"github.com/stretchr/testify/require"

	"medley/server/api"
	"medley/server/dev/devserver"
	"medley/server/dev/fakeprovider"
	"medley/server/internal/media"
)

// mediaProvider is the fake provider behind a recorder that can inject HTTP errors.
type mediaProvider struct {
	mutex           sync.Mutex
	bodiesByRoute   map[string][]string
	statusesByRoute map[string][]int
}

// newMediaFixture returns a fixture without a worker: its jobs stay queued until a test runs them.
func newMediaFixture(t *testing.T, configure ...func(*devserver.Options)) (*fixture, *mediaProvider) {
	provider := &mediaProvider{bodiesByRoute: map[string][]string{}, statusesByRoute: map[string][]int{}}
	handler := fakeprovider.NewHandler(fakeprovider.Respond)
	server := httptest.NewServer(http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		if status := provider.recordRequest(r); status != 0 {
			w.WriteHeader(status)
			return
		}
		handler.ServeHTTP(w, r)
	}))
	t.Cleanup(server.Close)
	return newFixture(t, append(configure, func(options *devserver.Options) {
		options.CatalogYAML = strings.ReplaceAll(options.CatalogYAML, "FAKE_PROVIDER_URL", server.URL)
	})...), provider
}

// recordRequest returns the status to inject, or zero. A route leaves out the id of an interaction.
func (p *mediaProvider) recordRequest(r *http.Request) (status int) {
	body, _ := io.ReadAll(r.Body)
	r.Body = io.NopCloser(bytes.NewReader(body))
	path, _, _ := strings.Cut(r.URL.Path, "/interactions/")
	route := r.Method + " " + path
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.bodiesByRoute[route] = append(p.bodiesByRoute[route], string(body))
	if statuses := p.statusesByRoute[route]; len(statuses) > 0 {
		status, p.statusesByRoute[route] = statuses[0], statuses[1:]
	}
	return status
}

const (
	startVideoRoute  = "POST /gemini/v1beta/interactions"
	pollVideoRoute   = "GET /gemini/v1beta"
	deleteVideoRoute = "DELETE /gemini/v1beta"
	openAIImageRoute = "POST /openai/images/generations"
	sampleRoute      = "POST /elevenlabs/v1/music/upload"
	musicRoute       = "POST /elevenlabs/v1/music"
)

func (p *mediaProvider) failNextRequest(route string, status int) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.statusesByRoute[route] = append(p.statusesByRoute[route], status)
}

func (p *mediaProvider) listBodies(route string) []string {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	return append([]string(nil), p.bodiesByRoute[route]...)
}

// createJobRequest returns a valid request on the free model of jobType.
func createJobRequest(jobType api.JobType, prompt string) api.JobRequest {
	request := api.JobRequest{ID: uuid.New(), Type: jobType, ModelID: "sketch", Prompt: prompt}
	switch jobType {
	case api.JobTypeVideo:
		request.ModelID, request.Params.DurationSeconds = "reel", 4
	case api.JobTypeMusic:
		request.ModelID, request.Params.DurationSeconds = "chord", 10
	case api.JobTypeSfx:
		request.ModelID, request.Params.DurationSeconds = "foley", 2
	}
	return request
}

func (c *client) submitJob(request api.JobRequest) api.MediaJob {
	c.t.Helper()
	return decodeBody[api.MediaJob](c.send("POST", "/jobs", request))
}

func (c *client) createJob(jobType api.JobType, prompt string) api.MediaJob {
	c.t.Helper()
	return c.submitJob(createJobRequest(jobType, prompt))
}

func (c *client) getJob(id uuid.UUID) api.MediaJob {
	c.t.Helper()
	return decodeBody[api.MediaJob](c.send("GET", "/jobs/"+id.String(), nil))
}

func (c *client) cancelJob(id uuid.UUID) response {
	return c.send("POST", "/jobs/"+id.String()+"/cancel", nil)
}

func (c *client) countJobRefunds() (refundCount int) {
	for _, entry := range c.listLedger() {
		if entry.Reason == api.LedgerReasonRefund {
			refundCount++
		}
	}
	return refundCount
}

func (c *client) uploadMediaInput(content []byte) api.Upload {
	c.t.Helper()
	return decodeBody[api.Upload](c.sendFile("/uploads", "file", content))
}

func createJobTask(id uuid.UUID) *asynq.Task {
	return asynq.NewTask(media.RunJobTask, id[:])
}

// runJob delivers the job's task, as a worker would.
func (f *fixture) runJob(id uuid.UUID) {
	f.t.Helper()
	require.NoError(f.t, f.Media.HandleRunJob(f.t.Context(), createJobTask(id)))
}

// completeJob creates and runs a job, and returns it as it ended.
func (f *fixture) completeJob(user *client, request api.JobRequest) api.MediaJob {
	f.t.Helper()
	f.runJob(user.submitJob(request).ID)
	return user.getJob(request.ID)
}

func (f *fixture) grantMediaPlan(user *client) {
	f.execSQL(`UPDATE users SET plan = 'plus', subscription_expires_at = now() + interval '1 day' WHERE id = $1`, user.user.ID)
}

func encodeGrayPNG(t testing.TB) []byte {
	var encoded bytes.Buffer
	require.NoError(t, imaging.Encode(&encoded, imaging.New(64, 64, color.Gray{Y: 128}), imaging.PNG))
	return encoded.Bytes()
}

func downloadMediaImage(t *testing.T, url string) image.Image {
	picture, err := imaging.Decode(bytes.NewReader(downloadURL(t, url).body))
	require.NoError(t, err)
	return picture
}
