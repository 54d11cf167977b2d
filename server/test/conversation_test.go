package test

import (
	"net/url"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"medley/server/api"
	"medley/server/dev/fakeprovider"
	"medley/server/internal/postgres"
)

func (c *client) createConversation(text string) uuid.UUID {
	return c.completeChat(createChatRequest(text)).ConversationID
}

func (c *client) updateConversation(id uuid.UUID, update object) response {
	return c.send("PATCH", "/conversations/"+id.String(), update)
}

func (c *client) searchConversations(query string) []api.Conversation {
	return decodeBody[api.ConversationPage](c.send("GET", "/conversations?query="+url.QueryEscape(query), nil)).Items
}

func (f *fixture) indexConversations() {
	f.execSQL(`UPDATE conversations SET updated_at = updated_at - interval '1 hour'`)
	require.NoError(f.t, f.Chat.IndexConversations(f.t.Context()))
	require.Zero(f.t, f.countRows("conversations WHERE NOT is_indexed"))
}

func listTitles(conversations []api.Conversation) []string {
	var titles []string
	for _, conversation := range conversations {
		titles = append(titles, conversation.Title)
	}
	return titles
}

func TestListConversations_OrdersPinnedThenNewest(t *testing.T) {
	guest := newFixture(t).createGuest()
	pinnedID := guest.createConversation("pinned")
	guest.createConversation("older")
	guest.createConversation("newer")

	guest.updateConversation(pinnedID, object{"isPinned": true}).requireSuccess()

	assert.Equal(t, []string{"pinned", "newer", "older"}, listTitles(guest.listConversations()))
}

func TestListConversations_SecondPageContinuesTheFirst(t *testing.T) {
	guest := newFixture(t).createGuest()
	guest.createConversation("oldest")
	for range 30 {
		guest.createConversation("newer")
	}
	firstPage := decodeBody[api.ConversationPage](guest.send("GET", "/conversations", nil))

	secondPage := decodeBody[api.ConversationPage](guest.send("GET", "/conversations?cursor="+firstPage.NextCursor, nil))

	assert.Equal(t, []string{"oldest"}, listTitles(secondPage.Items))
}

func TestConversation_TitleIsTheStartOfTheFirstPrompt(t *testing.T) {
	guest := newFixture(t).createGuest()

	guest.createConversation("Plan a weekend\nin Lisbon " + strings.Repeat("with friends ", 10))

	assert.Equal(t, "Plan a weekend in Lisbon with friends with friends with…", guest.listConversations()[0].Title)
}

func TestRenameConversation_RefusesBlankTitle(t *testing.T) {
	guest := newFixture(t).createGuest()

	result := guest.updateConversation(guest.createConversation("hello"), object{"title": " "})

	assert.Equal(t, api.ErrorCodeInvalidRequest, result.getError().Code)
}

func TestDeleteConversation_StopsAndChargesItsRunningReply(t *testing.T) {
	f := newFixture(t)
	f.setPausedScript(createWords(20), 1)
	guest, request := f.createGuest(), createChatRequest("hello")
	guest.openChat(request).readUntilText("w1")

	guest.send("DELETE", "/conversations/"+request.ConversationID.String(), nil).requireSuccess()

	assert.Equal(t, 49, guest.getBalance())
	assert.Zero(t, f.countRows("messages"))
}

func TestDeleteConversation_ReusedIDsAreChargedAgain(t *testing.T) {
	guest, request := newFixture(t).createGuest(), createChatRequest("hello")
	guest.completeChat(request)
	guest.send("DELETE", "/conversations/"+request.ConversationID.String(), nil).requireSuccess()

	guest.completeChat(request)

	assert.Equal(t, 48, guest.getBalance())
}

func TestExportConversation_WritesMarkdown(t *testing.T) {
	guest := newFixture(t).createGuest()
	id := guest.createConversation("hello")

	export := decodeBody[api.ConversationExport](guest.send("GET", "/conversations/"+id.String()+"/export", nil))

	assert.Equal(t, "# hello\n\n## You\n\nhello\n\n## Swift\n\nHello there.\n", export.Markdown)
}

func TestReportReply_IsStoredOnce(t *testing.T) {
	f := newFixture(t)
	guest := f.createGuest()
	path := "/messages/" + guest.completeChat(createChatRequest("hello")).ID.String() + "/report"

	guest.send("POST", path, object{"reason": "other"}).requireSuccess()
	guest.send("POST", path, object{"reason": "harmful"}).requireSuccess()

	assert.Equal(t, 1, f.countRows("reply_reports WHERE reason = 'harmful'"))
}

func TestSearchConversations_MatchesLiteralText(t *testing.T) {
	expectedCounts := map[string]int{
		"ZÜRICH": 1, "bounce": 1, "关火": 1, "茶": 1, "100%": 1, "trains to z": 1, "TO ZÜRICH ARE": 1, "ns to": 1, "question": 1,
		"%x": 0, "_": 0, "Z.rich": 0, "火关": 0, "trains zürich": 0, "(": 0, `\w`: 0, "***:.": 0,
	}
	for name, isIndexed := range map[string]bool{"indexed": true, "not yet indexed": false} {
		t.Run(name, func(t *testing.T) {
			f := newFixture(t)
			f.setScript(fakeprovider.Script{Text: "Trains to Zürich are 100% electric. Debounce it. 请记住先关火再喝茶。"})
			guest := f.createGuest()
			guest.createConversation("A question")
			if isIndexed {
				f.indexConversations()
			}

			for query, expectedCount := range expectedCounts {
				assert.Len(t, guest.searchConversations(query), expectedCount, query)
			}
		})
	}
}

func TestSearchConversations_ReturnsTheMatchingExcerpt(t *testing.T) {
	f := newFixture(t)
	f.setScript(fakeprovider.Script{Text: strings.Repeat("abc ", 100) + "The sleeper sells out."})
	guest := f.createGuest()
	guest.createConversation("hello")

	assert.Equal(t, "…abc abc abc abc abc The sleeper sells out.", guest.searchConversations("sleeper")[0].Preview)
}

func TestSearchConversations_FindsTextAddedAfterIndexing(t *testing.T) {
	f := newFixture(t)
	guest, request := f.createGuest(), createChatRequest("hello")
	guest.completeChat(request)
	f.indexConversations()

	guest.completeChat(createFollowUp(request, "monstera"))

	assert.Len(t, guest.searchConversations("monstera"), 1)
}

func TestSearchConversations_FindsTitleChangedAfterIndexing(t *testing.T) {
	f := newFixture(t)
	guest := f.createGuest()
	id := guest.createConversation("hello")
	f.indexConversations()

	guest.updateConversation(id, object{"title": "Thesis outline"}).requireSuccess()

	assert.Equal(t, []string{"Thesis outline"}, listTitles(guest.searchConversations("thesis")))
}

func TestSearchConversations_FindsPhraseIndexedBeforeMigration11(t *testing.T) {
	f := newFixture(t)
	guest := f.createGuest()
	guest.createConversation("night trains")
	f.indexConversations()
	f.execSQL(`UPDATE conversation_ngrams SET hashes = '{}'`)
	f.execSQL(`UPDATE schema_migrations SET version = 10`)

	require.NoError(t, postgres.Migrate(f.Pool))

	assert.Len(t, guest.searchConversations("night trains"), 1)
}

func TestExportConversation_NamesAttachments(t *testing.T) {
	guest, request := newFixture(t).createGuest(), createChatRequest("Read this")
	imported := decodeBody[api.Document](guest.sendFile("/documents", "Lease.txt", []byte("Rent is due.")))
	request.AttachmentIds = append(request.AttachmentIds, imported.ID)
	guest.completeChat(request)

	export := decodeBody[api.ConversationExport](guest.send("GET", "/conversations/"+request.ConversationID.String()+"/export", nil))

	assert.Contains(t, export.Markdown, "*Attached: Lease.txt*")
}

func TestSearchConversations_LeavesOutOtherUsers(t *testing.T) {
	f := newFixture(t)
	f.createGuest().createConversation("secret")

	assert.Empty(t, f.createGuest().searchConversations("secret"))
}
