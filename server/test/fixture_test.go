package test

import (
	"context"
	"net"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"medley/server/dev/devserver"
	"medley/server/dev/fakeprovider"
	"medley/server/dev/standin"
	"medley/server/internal/completion"
)

const (
	waitTimeout  = 20 * time.Second
	waitInterval = 10 * time.Millisecond
)

// fixture is one API process with its own schema, stand-ins and clock.
type fixture struct {
	*devserver.Server
	t       testing.TB
	url     string
	options devserver.Options

	mutex            sync.Mutex
	clockOffset      time.Duration
	respond          fakeprovider.Responder
	providerRequests []fakeprovider.ChatRequest
	providerContexts []context.Context
}

// newFixture marks the test as parallel. Each of configure may change the server's options.
func newFixture(t *testing.T, configure ...func(*devserver.Options)) *fixture {
	t.Parallel()
	return startFixture(t, configure...)
}

func startFixture(t testing.TB, configure ...func(*devserver.Options)) *fixture {
	f := &fixture{t: t}
	f.setScript(fakeprovider.Script{Text: "Hello there."})
	f.options = devserver.Options{
		Pool:          openPool(t, createSchemaURL(t)),
		CatalogYAML:   devserver.CatalogYAML,
		DataDirectory: t.TempDir(),
		Timeouts:      completion.Timeouts{FirstDelta: waitTimeout, Idle: waitTimeout, Total: time.Minute, RetryDelay: time.Millisecond},
		Now:           f.getTime,
		Respond:       f.recordAndRespond,
		OnEmail:       func(standin.Email) {},
		Variables:     map[string]string{},
	}
	for _, apply := range configure {
		apply(&f.options)
	}
	f.Server, f.url = f.startProcess()
	return f
}

func withVariable(name, value string) func(*devserver.Options) {
	return func(options *devserver.Options) { options.Variables[name] = value }
}

// startProcess starts another API process on the fixture's database and returns it with its URL.
func (f *fixture) startProcess() (*devserver.Server, string) {
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(f.t, err)
	options := f.options
	options.PublicURL = "http://" + listener.Addr().String()
	server, err := devserver.Start(options)
	require.NoError(f.t, err)
	f.t.Cleanup(server.Close)
	f.runUntilCleanup(func(ctx context.Context) error { return server.Serve(ctx, listener, server.NewHandler()) })
	return server, options.PublicURL
}

// runUntilCleanup calls run in the background, with a context that ends with the test.
func (f *fixture) runUntilCleanup(run func(context.Context) error) {
	result := make(chan error, 1)
	go func() { result <- run(f.t.Context()) }()
	f.t.Cleanup(func() { require.NoError(f.t, <-result) })
}

func (f *fixture) getTime() time.Time {
	f.mutex.Lock()
	defer f.mutex.Unlock()
	return time.Now().Add(f.clockOffset)
}

func (f *fixture) advanceClock(duration time.Duration) {
	f.mutex.Lock()
	defer f.mutex.Unlock()
	f.clockOffset += duration
}

func (f *fixture) setResponder(respond fakeprovider.Responder) {
	f.mutex.Lock()
	defer f.mutex.Unlock()
	f.respond = respond
}

func (f *fixture) setScript(script fakeprovider.Script) {
	f.setResponder(func(context.Context, fakeprovider.ChatRequest) fakeprovider.Script { return script })
}

// setPausedScript makes the provider pause after wordCount words of text until resume is called.
func (f *fixture) setPausedScript(text string, wordCount int) (resume func()) {
	ctx, resume := context.WithCancel(f.t.Context())
	f.setScript(fakeprovider.Script{Text: text, PauseAfterWords: wordCount, Resume: ctx.Done()})
	return resume
}

func (f *fixture) recordAndRespond(ctx context.Context, request fakeprovider.ChatRequest) fakeprovider.Script {
	f.mutex.Lock()
	f.providerRequests = append(f.providerRequests, request)
	f.providerContexts = append(f.providerContexts, ctx)
	respond := f.respond
	f.mutex.Unlock()
	return respond(ctx, request)
}

func (f *fixture) listProviderRequests() []fakeprovider.ChatRequest {
	f.mutex.Lock()
	defer f.mutex.Unlock()
	return append([]fakeprovider.ChatRequest(nil), f.providerRequests...)
}

func (f *fixture) getLastProviderRequest() fakeprovider.ChatRequest {
	requests := f.listProviderRequests()
	require.NotEmpty(f.t, requests)
	return requests[len(requests)-1]
}

func (f *fixture) execSQL(sql string, args ...any) {
	f.t.Helper()
	_, err := f.Pool.Exec(f.t.Context(), sql, args...)
	require.NoError(f.t, err)
}

func (f *fixture) countRows(table string) int {
	var rowCount int
	require.NoError(f.t, f.Pool.QueryRow(f.t.Context(), "SELECT count(*) FROM "+table).Scan(&rowCount))
	return rowCount
}

func (f *fixture) waitUntil(condition func() bool) {
	f.t.Helper()
	require.Eventually(f.t, condition, waitTimeout, waitInterval)
}
