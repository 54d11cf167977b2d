package test

import (
	"bytes"
	"encoding/json"
	"io"
	"mime/multipart"
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"medley/server/api"
)

type object = map[string]any

// client calls the API as one user. Without a token it is signed out.
type client struct {
	t     testing.TB
	url   string
	token string
	user  api.User
}

// response is a completed HTTP exchange.
type response struct {
	t      testing.TB
	status int
	header http.Header
	body   []byte
}

func (f *fixture) createSignedOutClient() *client {
	return &client{t: f.t, url: f.url}
}

func (f *fixture) createGuest() *client {
	return f.createClient(f.createSignedOutClient().send("POST", "/auth/anonymous", object{}))
}

// createClient returns the client of the session in a successful sign-in response.
func (f *fixture) createClient(signIn response) *client {
	f.t.Helper()
	result := decodeBody[api.SignInResult](signIn)
	return &client{t: f.t, url: f.url, token: result.Token, user: result.User}
}

// withURL returns the same session on another process.
func (c *client) withURL(url string) *client {
	return &client{t: c.t, url: url, token: c.token, user: c.user}
}

func (c *client) openRequest(method, path, contentType string, body []byte) *http.Response {
	request, err := http.NewRequestWithContext(c.t.Context(), method, c.url+path, bytes.NewReader(body))
	require.NoError(c.t, err)
	request.Header.Set("Content-Type", contentType)
	request.Close = true // An idle connection would delay the server's shutdown.
	if c.token != "" {
		request.Header.Set("Authorization", "Bearer "+c.token)
	}
	httpResponse, err := http.DefaultClient.Do(request)
	require.NoError(c.t, err)
	return httpResponse
}

func (c *client) openJSON(method, path string, body any) *http.Response {
	var encoded []byte
	if body != nil {
		var err error
		encoded, err = json.Marshal(body)
		require.NoError(c.t, err)
	}
	return c.openRequest(method, path, "application/json", encoded)
}

func (c *client) send(method, path string, body any) response {
	return readResponse(c.t, c.openJSON(method, path, body))
}

func (c *client) sendFile(path, fileName string, content []byte) response {
	var body bytes.Buffer
	form := multipart.NewWriter(&body)
	part, err := form.CreateFormFile("file", fileName)
	require.NoError(c.t, err)
	_, err = part.Write(content)
	require.NoError(c.t, err)
	require.NoError(c.t, form.Close())
	return readResponse(c.t, c.openRequest("POST", path, form.FormDataContentType(), body.Bytes()))
}

// downloadURL fetches an absolute URL without a token.
func downloadURL(t testing.TB, url string) response {
	return (&client{t: t, url: url}).send("GET", "", nil)
}

func (c *client) getAccount() api.User {
	return decodeBody[api.User](c.send("GET", "/account", nil))
}

func (c *client) getBalance() int {
	return c.getAccount().CreditBalance
}

func (c *client) setBalance(creditBalance int) {
	c.send("PUT", "/dev/balance", object{"creditBalance": creditBalance}).requireSuccess()
}

func (c *client) listLedger() []api.CreditLedger {
	return decodeBody[api.LedgerPage](c.send("GET", "/credits/ledger", nil)).Items
}

func (c *client) updateSettings(change func(*api.Settings)) response {
	settings := decodeBody[api.Settings](c.send("GET", "/settings", nil))
	change(&settings)
	return c.send("PUT", "/settings", settings)
}

func readResponse(t testing.TB, httpResponse *http.Response) response {
	defer httpResponse.Body.Close()
	body, err := io.ReadAll(httpResponse.Body)
	require.NoError(t, err)
	return response{t: t, status: httpResponse.StatusCode, header: httpResponse.Header, body: body}
}

func (r response) requireSuccess() {
	r.t.Helper()
	require.Less(r.t, r.status, 300, "body: %s", r.body)
}

func (r response) getError() api.APIError {
	r.t.Helper()
	require.GreaterOrEqual(r.t, r.status, 400, "body: %s", r.body)
	var apiError api.APIError
	require.NoError(r.t, json.Unmarshal(r.body, &apiError))
	return apiError
}

func decodeBody[Body any](r response) Body {
	r.t.Helper()
	r.requireSuccess()
	var body Body
	require.NoError(r.t, json.Unmarshal(r.body, &body))
	return body
}
