package test

import (
	"net/url"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"medley/server/api"
)

// insertLibraryJobsSQL takes a user id, a type, a prompt, a status and a row count.
const insertLibraryJobsSQL = `
	INSERT INTO media_jobs (id, user_id, type, model_id, prompt, params, status, output_key, thumbnail_key, credits_reserved)
	SELECT gen_random_uuid(), $1, $2, 'model', $3, '{}', $4, 'output', 'thumbnail', 1 FROM generate_series(1, $5)`

// createLibraryUser returns a user with one item of each source, and with work that has no result.
func (f *fixture) createLibraryUser() *client {
	user := f.createGuest()
	f.execSQL(insertLibraryJobsSQL, user.user.ID, "image", "Mountains, 100% misty", "succeeded", 1)
	f.execSQL(insertLibraryJobsSQL, user.user.ID, "video", "山谷 flyover", "succeeded", 1)
	f.execSQL(insertLibraryJobsSQL, user.user.ID, "sfx", "Árbol cayendo", "succeeded", 1)
	f.execSQL(insertLibraryJobsSQL, user.user.ID, "music", "Mountains", "failed", 1)
	f.execSQL(`
		INSERT INTO tool_runs (id, user_id, operation, model_id, input_text, status, output_text)
		SELECT gen_random_uuid(), $1, 'summarize', 'model', 'input', status, 'The lease runs twelve months.'
		FROM unnest(ARRAY['done', 'failed']) status`, user.user.ID)
	f.execSQL(`
		INSERT INTO photo_analyses (id, user_id, upload_id, model_id, summary, labels, credits_charged)
		VALUES (gen_random_uuid(), $1, $2, 'model', 'A dog in the mountains',
		        '[{"category": "animal", "description": "A beagle"}]', 1)`,
		user.user.ID, user.uploadMediaInput(encodeGrayPNG(f.t)).ID)
	return user
}

func (c *client) listLibraryTypes(query url.Values) (types []api.LibraryItemType) {
	for _, item := range decodeBody[api.LibraryPage](c.send("GET", "/library?"+query.Encode(), nil)).Items {
		types = append(types, item.Type)
	}
	return types
}

func TestListLibraryItems_FiltersResultsNewestFirst(t *testing.T) {
	user := newFixture(t).createLibraryUser()

	for filter, expectedTypes := range map[string][]api.LibraryItemType{
		"all":   {"analysis", "summarize", "sfx", "video", "image"},
		"image": {"image"},
		"video": {"video"},
		"audio": {"sfx"},
		"text":  {"analysis", "summarize"},
	} {
		assert.Equal(t, expectedTypes, user.listLibraryTypes(url.Values{"filter": {filter}}), filter)
	}
}

func TestListLibraryItems_FindsLiteralTextInAnyCase(t *testing.T) {
	user := newFixture(t).createLibraryUser()

	for query, expectedTypes := range map[string][]api.LibraryItemType{
		"MOUNTAINS": {"analysis", "image"},
		"Beagle":    {"analysis"},
		"category":  nil,
		"twelve":    {"summarize"},
		"山谷":        {"video"},
		"árbol":     {"sfx"},
		"%":         {"image"},
		"_":         nil,
	} {
		assert.Equal(t, expectedTypes, user.listLibraryTypes(url.Values{"query": {query}}), query)
	}
}

func TestListLibraryItems_ListsCancelledRunOnlyWithCompletedChunks(t *testing.T) {
	f := newFixture(t)
	user := f.createGuest()
	f.execSQL(`
		INSERT INTO tool_runs (id, user_id, operation, model_id, input_text, status, completed_count)
		VALUES (gen_random_uuid(), $1, 'rewrite', 'model', 'input', 'cancelled', 0),
		       (gen_random_uuid(), $1, 'translate', 'model', 'input', 'cancelled', 1)`, user.user.ID)

	assert.Equal(t, []api.LibraryItemType{"translate"}, user.listLibraryTypes(nil))
}

func TestListLibraryItems_HidesOtherUsersItems(t *testing.T) {
	f := newFixture(t)
	f.createLibraryUser()

	assert.Empty(t, f.createGuest().listLibraryTypes(nil))
}

func TestListLibraryItems_PagesThroughEqualTimestamps(t *testing.T) {
	f := newFixture(t)
	user := f.createLibraryUser()
	f.execSQL(insertLibraryJobsSQL, user.user.ID, "image", "hills", "succeeded", 40)

	firstPage := decodeBody[api.LibraryPage](user.send("GET", "/library", nil))
	lastPage := decodeBody[api.LibraryPage](user.send("GET", "/library?cursor="+firstPage.NextCursor, nil))

	ids := map[uuid.UUID]bool{}
	for _, item := range append(firstPage.Items, lastPage.Items...) {
		ids[item.ID] = true
	}
	assert.Len(t, ids, 45)
	assert.Empty(t, lastPage.NextCursor)
}

func TestListLibraryItems_RefusesUnknownFilter(t *testing.T) {
	result := newFixture(t).createGuest().send("GET", "/library?filter=poems", nil)

	assert.Equal(t, api.ErrorCodeInvalidRequest, result.getError().Code)
}
