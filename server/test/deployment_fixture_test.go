//go:build deployment

package test

import (
	"context"
	"fmt"
	"net"
	"net/http"
	"net/http/httptest"
	"net/http/httputil"
	"net/url"
	"os"
	"os/exec"
	"path/filepath"
	"strings"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/redis/go-redis/v9"
	"github.com/stretchr/testify/require"

	"medley/server/dev/devserver"
	"medley/server/dev/fakeprovider"
	"medley/server/dev/standin"
)

// buildProductionBinary compiles cmd/medley once for all tests.
var buildProductionBinary = sync.OnceValues(func() (string, error) {
	path, err := filepath.Abs("../bin/medley")
	if err != nil {
		return "", err
	}
	if output, err := exec.Command("go", "build", "-o", path, "../cmd/medley").CombinedOutput(); err != nil {
		return "", fmt.Errorf("%w: %s", err, output)
	}
	return path, nil
})

// deployment runs the production binary on real PostgreSQL and its own real Redis.
// Its embedded fixture serves only to script the provider and to query the database.
type deployment struct {
	*fixture
	variables       []string
	applicationName string
	redis           *redis.Client
	inbox           *standin.Inbox
	isStorageDown   atomic.Bool
}

// process is a running `medley serve` or `medley worker`.
type process struct {
	*exec.Cmd
	address        string
	metricsAddress string
}

func newDeployment(t *testing.T) *deployment {
	d := &deployment{fixture: newFixture(t), applicationName: createIdentifier("medley")}
	provider := httptest.NewServer(fakeprovider.NewHandler(d.recordAndRespond))
	t.Cleanup(provider.Close)
	catalogFile := filepath.Join(t.TempDir(), "catalog.yaml")
	require.NoError(t, os.WriteFile(catalogFile, []byte(strings.ReplaceAll(devserver.CatalogYAML, "FAKE_PROVIDER_URL", provider.URL)), 0o600))
	var err error
	d.inbox, err = standin.StartInbox(func(standin.Email) {})
	require.NoError(t, err)
	t.Cleanup(d.inbox.Close)

	d.variables = append(os.Environ(),
		"DATABASE_URL="+d.Pool.Config().ConnString()+"&application_name="+d.applicationName,
		"REDIS_URL=redis://"+d.startRedis(), "CATALOG_FILE="+catalogFile,
		"PUBLIC_URL=https://medley.example", "SECRET_KEY="+strings.Repeat("s", 32),
		"SMTP_HOST=127.0.0.1", fmt.Sprint("SMTP_PORT=", d.inbox.Port), "SMTP_REQUIRE_TLS=false", "MAIL_FROM=hello@medley.example",
		"S3_ENDPOINT="+d.startStorage(), "S3_BUCKET="+standin.Bucket, "S3_ACCESS_KEY_ID=id", "S3_SECRET_ACCESS_KEY=key",
		"PROVIDER_FIRST_DELTA_TIMEOUT=15s")
	return d
}

func (d *deployment) findFreeAddress() string {
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(d.t, err)
	defer listener.Close()
	return listener.Addr().String()
}

func (d *deployment) startCommand(command *exec.Cmd) {
	require.NoError(d.t, command.Start())
	d.t.Cleanup(func() {
		_ = command.Process.Kill()
		_ = command.Wait()
	})
}

func (d *deployment) startRedis() (address string) {
	address = d.findFreeAddress()
	host, port, _ := net.SplitHostPort(address)
	d.startCommand(exec.Command("redis-server", "--bind", host, "--port", port, "--save", "", "--dir", d.t.TempDir()))
	d.redis = redis.NewClient(&redis.Options{Addr: address})
	d.t.Cleanup(func() { _ = d.redis.Close() })
	d.waitUntil(func() bool { return d.redis.Ping(context.Background()).Err() == nil })
	return address
}

// startStorage returns the URL of an S3 server that answers 503 while isStorageDown.
func (d *deployment) startStorage() string {
	storage, err := standin.StartStorage(d.t.TempDir())
	require.NoError(d.t, err)
	d.t.Cleanup(storage.Close)
	storageURL, err := url.Parse(storage.URL)
	require.NoError(d.t, err)
	proxy := httputil.NewSingleHostReverseProxy(storageURL)
	gateway := httptest.NewServer(http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		if d.isStorageDown.Load() {
			w.WriteHeader(http.StatusServiceUnavailable)
			return
		}
		proxy.ServeHTTP(w, r)
	}))
	d.t.Cleanup(gateway.Close)
	return gateway.URL
}

// startMedley runs `medley <command>` with address as its LISTEN_ADDRESS, and waits until it is up.
func (d *deployment) startMedley(command, address string, extraVariables ...string) *process {
	binaryPath, err := buildProductionBinary()
	require.NoError(d.t, err)
	started := &process{Cmd: exec.Command(binaryPath, command), address: address, metricsAddress: d.findFreeAddress()}
	started.Env = append(append([]string{"LISTEN_ADDRESS=" + address, "METRICS_ADDRESS=" + started.metricsAddress}, d.variables...), extraVariables...)
	d.startCommand(started.Cmd)

	readyAddress := started.metricsAddress
	if command == "serve" {
		readyAddress = address
	}
	d.waitUntil(func() bool {
		connection, err := net.DialTimeout("tcp", readyAddress, time.Second)
		return err == nil && connection.Close() == nil
	})
	return started
}

func (d *deployment) startAPI(extraVariables ...string) *process {
	return d.startMedley("serve", d.findFreeAddress(), extraVariables...)
}

func (d *deployment) startWorker() *process {
	return d.startMedley("worker", "")
}

func (p *process) getURL() string {
	return "http://" + p.address
}

func (d *deployment) createGuestOn(server *process) *client {
	signedOut := &client{t: d.t, url: server.getURL()}
	return d.createClient(signedOut.send("POST", "/auth/anonymous", object{})).withURL(server.getURL())
}
