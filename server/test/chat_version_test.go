package test

import (
	"strconv"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"medley/server/api"
	"medley/server/dev/fakeprovider"
)

// editFirstOfThreePrompts returns the first prompt and its edit.
func (c *client) editFirstOfThreePrompts() (original, edit api.ChatRequest) {
	original = createChatRequest("one")
	c.completeChat(original)
	c.completeChat(createFollowUp(original, "two"))
	c.completeChat(createFollowUp(original, "three"))
	edit = createFollowUp(original, "edited")
	edit.ParentID.SetNull()
	c.completeChat(edit)
	return original, edit
}

func (c *client) selectMessage(id uuid.UUID) []api.Message {
	return decodeBody[api.MessagePage](c.send("POST", "/messages/"+id.String()+"/select", nil)).Items
}

func (c *client) regenerateReply(promptID uuid.UUID, request api.ReplyRequest) api.Message {
	return c.openStream("POST", "/messages/"+promptID.String()+"/replies", request).readReply()
}

// completeComparison returns the request and its two replies, in the order of its models.
func (c *client) completeComparison() (api.ChatRequest, []api.Message) {
	request := createChatRequest("hello")
	request.CompareModelID = "spark"
	stream := c.openChat(request)
	secondReplyID := readEventData[api.ReplyStartEvent](stream, "start").Messages[0].ID
	return request, []api.Message{stream.readReply(), c.followReply(secondReplyID).readReply()}
}

func TestEdit_StartsASecondVersion(t *testing.T) {
	guest := newFixture(t).createGuest()

	original, edit := guest.editFirstOfThreePrompts()

	messages := guest.listMessages(original.ConversationID)
	require.Len(t, messages, 2)
	assert.Equal(t, []uuid.UUID{original.MessageID, edit.MessageID}, messages[1].VersionIds)
}

func TestEdit_SendsOnlyItsOwnBranch(t *testing.T) {
	f := newFixture(t)

	f.createGuest().editFirstOfThreePrompts()

	assert.Equal(t, []string{"edited"}, listTurnTexts(f.getLastProviderRequest()))
}

func TestSelectMessage_RestoresTheWholeBranch(t *testing.T) {
	guest := newFixture(t).createGuest()
	original, _ := guest.editFirstOfThreePrompts()

	guest.selectMessage(original.MessageID)

	assert.Equal(t, []string{"one", "two", "three"}, guest.listPromptTexts(original.ConversationID))
}

func TestRegenerate_AddsAndSelectsASibling(t *testing.T) {
	guest, request := newFixture(t).createGuest(), createChatRequest("hello")
	firstReply := guest.completeChat(request)

	secondReply := guest.regenerateReply(request.MessageID, api.ReplyRequest{ReplyID: uuid.New(), ModelID: "iris"})

	assert.Equal(t, []uuid.UUID{firstReply.ID, secondReply.ID}, secondReply.VersionIds)
	assert.Equal(t, secondReply, guest.listMessages(request.ConversationID)[0])
}

func TestRegenerate_RepeatedRequestIsChargedOnce(t *testing.T) {
	guest, request := newFixture(t).createGuest(), createChatRequest("hello")
	guest.completeChat(request)
	replyRequest := api.ReplyRequest{ReplyID: uuid.New(), ModelID: "swift"}

	guest.regenerateReply(request.MessageID, replyRequest)
	guest.regenerateReply(request.MessageID, replyRequest)

	assert.Equal(t, 48, guest.getBalance())
}

func TestCompare_ListsBothRepliesUntilOneIsKept(t *testing.T) {
	guest := newFixture(t).createGuest()
	request, replies := guest.completeComparison()
	require.Len(t, guest.listMessages(request.ConversationID), 3)

	messages := guest.selectMessage(replies[1].ID)

	require.Len(t, messages, 2)
	assert.Equal(t, "spark", messages[0].ModelID)
}

func TestCompare_EndsWithTheNextPrompt(t *testing.T) {
	guest := newFixture(t).createGuest()
	request, _ := guest.completeComparison()

	guest.completeChat(createFollowUp(request, "next"))

	assert.Len(t, guest.listMessages(request.ConversationID), 4)
}

func TestCompare_NextPromptFollowsTheReplyThatSucceeded(t *testing.T) {
	f := newFixture(t)
	guest := f.createGuest()
	request, replies := guest.completeComparison()
	f.execSQL(`UPDATE messages SET status = 'failed', error_code = 'provider_error', credits_charged = 0 WHERE id = $1`, replies[0].ID)

	guest.completeChat(createFollowUp(request, "next"))

	assert.Equal(t, replies[1].ID, guest.listMessages(request.ConversationID)[2].ID)
}

func TestCompare_SplitsTheBalance(t *testing.T) {
	f := newFixture(t)
	f.setScript(fakeprovider.Script{Text: strings.Repeat("abc ", 6000)})
	guest := f.createGuest()
	guest.setBalance(4)

	_, replies := guest.completeComparison()

	assert.Equal(t, []int{2, 2}, []int{replies[0].CreditsCharged, replies[1].CreditsCharged})
}

func TestListMessages_SecondPageContinuesTheFirst(t *testing.T) {
	guest, request := newFixture(t).createGuest(), createChatRequest("")
	for index := range 21 {
		guest.completeChat(createFollowUp(request, strconv.Itoa(index)))
	}
	firstPage := guest.getMessagePage(request.ConversationID, "")
	require.Len(t, firstPage.Items, 40)

	secondPage := guest.getMessagePage(request.ConversationID, firstPage.NextCursor)

	require.Len(t, secondPage.Items, 2)
	assert.Equal(t, "0", secondPage.Items[1].Text)
}
