package test

import (
	"net/http"
	"os"
	"regexp"
	"strings"
	"testing"

	"github.com/go-chi/chi/v5"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"go.yaml.in/yaml/v3"

	"medley/server/internal/httpapi"
)

var pathParameterPattern = regexp.MustCompile(`\{\w+\}`)

type authenticatedRoute struct{ method, pattern string }

// apiContract is the part of openapi.yaml that tests read: its operations by path and method.
type apiContract struct {
	Paths map[string]map[string]struct{ Security *[]any }
}

func readContract(t testing.TB) apiContract {
	content, err := os.ReadFile("../api/openapi.yaml")
	require.NoError(t, err)
	var contract apiContract
	require.NoError(t, yaml.Unmarshal(content, &contract))
	require.NotEmpty(t, contract.Paths)
	return contract
}

// listAuthenticatedRoutes returns every route of the production router that openapi.yaml does not declare public.
func (f *fixture) listAuthenticatedRoutes() []authenticatedRoute {
	contract := readContract(f.t)
	var routes []authenticatedRoute
	err := chi.Walk(httpapi.NewRouter(f.Server.Server), func(method, pattern string, _ http.Handler, _ ...func(http.Handler) http.Handler) error {
		if security := contract.Paths[pattern][strings.ToLower(method)].Security; security == nil || len(*security) > 0 {
			routes = append(routes, authenticatedRoute{method, pattern})
		}
		return nil
	})
	require.NoError(f.t, err)
	require.NotEmpty(f.t, routes)
	return routes
}

func TestEveryRoute_RefusesMissingInvalidAndRevokedToken(t *testing.T) {
	f := newFixture(t)
	revoked := f.createGuest()
	revoked.send("POST", "/auth/sign-out", nil).requireSuccess()

	for _, route := range f.listAuthenticatedRoutes() {
		path := pathParameterPattern.ReplaceAllString(route.pattern, uuid.NewString())
		for _, token := range []string{"", "invalid", revoked.token} {
			caller := &client{t: t, url: f.url, token: token}

			assert.Equal(t, http.StatusUnauthorized, caller.send(route.method, path, nil).status, route)
		}
	}
}

func TestEveryRoute_RefusesAnotherUsersID(t *testing.T) {
	f := newFixture(t)
	otherUser := f.createSubscriber()
	// One body that is valid for every route with a path parameter. A route ignores the other fields.
	body := object{
		"replyId": uuid.New(), "modelId": "swift", "reason": "other", "title": "Renamed",
		"sourceName": "Source", "resultName": "Result", "resultText": "Notes",
	}

	for _, route := range f.listAuthenticatedRoutes() {
		collection, _, hasParameter := strings.Cut(route.pattern, "/{")
		if !hasParameter {
			continue
		}
		owner := f.createGuest()
		resources := f.populateAccount(owner)
		id, ok := resources.idsByCollection[collection]
		require.True(t, ok, "add %s to idsByCollection in populateAccount", collection)
		if route.pattern == "/messages/{id}/replies" {
			id = resources.promptID
		}
		path := pathParameterPattern.ReplaceAllString(route.pattern, id.String())

		assert.Equal(t, http.StatusNotFound, otherUser.send(route.method, path, body).status, "another user: %v", route)
		assert.NotEqual(t, http.StatusNotFound, owner.send(route.method, path, body).status, "owner: %v", route)
	}
}

func TestRequestBody_RefusesAnotherUsersID(t *testing.T) {
	f := newFixture(t)
	ids := f.populateAccount(f.createGuest()).idsByCollection
	otherUser := f.createSubscriber()
	testCases := []struct {
		path, field string
		value       any
	}{
		{"/chat", "conversationId", ids["/conversations"]},
		{"/chat", "parentId", ids["/messages"]},
		{"/chat", "attachmentIds", []uuid.UUID{ids["/uploads"]}},
		{"/chat", "attachmentIds", []uuid.UUID{ids["/documents"]}},
		{"/tools/estimate", "documentId", ids["/documents"]},
		{"/tools/run", "documentId", ids["/documents"]},
		{"/scans", "uploadId", ids["/uploads"]},
		{"/analyze", "uploadId", ids["/uploads"]},
		{"/jobs", "uploadId", ids["/uploads"]},
	}
	for _, testCase := range testCases {
		body := object{
			"id": uuid.New(), "conversationId": uuid.New(), "messageId": uuid.New(),
			"modelId": "iris", "text": "hello", "operation": "summarize",
		}
		if testCase.path == "/jobs" {
			body = object{"id": uuid.New(), "type": "image_edit", "modelId": "sketch", "prompt": "A square", "params": object{}}
		}
		body[testCase.field] = testCase.value

		assert.Equal(t, http.StatusNotFound, otherUser.send("POST", testCase.path, body).status, testCase)
	}
}
