package test

import (
	"bytes"
	"image"
	"image/png"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"medley/server/api"
	"medley/server/dev/fakeprovider"
)

// createChatPhotoRequest uploads a photo and returns a prompt with it for modelID.
func (c *client) createChatPhotoRequest(modelID string) api.ChatRequest {
	var content bytes.Buffer
	require.NoError(c.t, png.Encode(&content, image.NewGray(image.Rect(0, 0, 8, 6))))
	request := createModelRequest(modelID)
	request.AttachmentIds = []uuid.UUID{decodeBody[api.Upload](c.sendFile("/uploads", "photo.png", content.Bytes())).ID}
	return request
}

// completeLongTurns adds turns of about 1,000 tokens each to the conversation of request.
func (c *client) completeLongTurns(request api.ChatRequest, turnCount int) {
	for range turnCount {
		c.completeChat(createFollowUp(request, strings.Repeat("abc ", 1000)))
	}
}

func listTurnTexts(request fakeprovider.ChatRequest) []string {
	var texts []string
	for _, turn := range request.Turns {
		texts = append(texts, turn.Text)
	}
	return texts
}

func TestHistory_SendsEarlierTurnsInOrder(t *testing.T) {
	f := newFixture(t)
	guest, request := f.createGuest(), createChatRequest("first")
	guest.completeChat(request)

	guest.completeChat(createFollowUp(request, "second"))

	assert.Equal(t, []string{"first", "Hello there.", "second"}, listTurnTexts(f.getLastProviderRequest()))
}

func TestHistory_DropsFailedReplyAndMergesItsPrompt(t *testing.T) {
	f := newFixture(t)
	guest, request := f.createGuest(), createChatRequest("first")
	f.setScript(fakeprovider.Script{Text: "Half", IsCutOff: true})
	guest.openChat(request).readError()
	f.setScript(fakeprovider.Script{Text: "Whole."})

	guest.completeChat(createFollowUp(request, "second"))

	assert.Equal(t, []string{"first\n\nsecond"}, listTurnTexts(f.getLastProviderRequest()))
}

func TestHistory_FitsASmallerModelAndChargesOnlyWhatIsSent(t *testing.T) {
	f := newFixture(t)
	subscriber, request := f.createSubscriber(), createChatRequest("")
	subscriber.completeLongTurns(request, 12)
	request.ModelID = "spark"

	reply := subscriber.completeChat(createFollowUp(request, "newest"))

	assert.Equal(t, "newest", f.getLastProviderRequest().GetPrompt().Text)
	assert.Equal(t, 6, reply.CreditsCharged)
}

func TestHistory_NamesTheOldestMessageSent(t *testing.T) {
	f := newFixture(t)
	subscriber, request := f.createSubscriber(), createChatRequest("")
	subscriber.completeLongTurns(request, 8)

	messages := subscriber.listMessages(request.ConversationID)

	sentCount := len(f.getLastProviderRequest().Turns)
	assert.Equal(t, &messages[sentCount].ID, messages[0].HistoryStartID)
}

func TestChatPhoto_ReachesTheModelWithThePeopleInstruction(t *testing.T) {
	f := newFixture(t, withCatalogChange("providerModel: fake-swift", "providerModel: fake-swift\n    supportsVision: true"))
	subscriber := f.createSubscriber()
	for _, modelID := range []string{"swift", "muse", "iris"} {
		subscriber.completeChat(subscriber.createChatPhotoRequest(modelID))

		assert.Len(t, f.getLastProviderRequest().GetPrompt().JPEGImages, 1, modelID)
		assert.Contains(t, f.getLastProviderRequest().SystemPrompt, "Never identify or name a person", modelID)
	}
}

func TestChatPhoto_NeedsAVisionModel(t *testing.T) {
	guest := newFixture(t).createGuest()

	result := guest.send("POST", "/chat", guest.createChatPhotoRequest("swift"))

	assert.Equal(t, api.ErrorCodeVisionRequired, result.getError().Code)
}

func TestChatPhoto_OfAnotherUserIsNotFound(t *testing.T) {
	f := newFixture(t)

	result := f.createGuest().send("POST", "/chat", f.createGuest().createChatPhotoRequest("iris"))

	assert.Equal(t, api.ErrorCodeNotFound, result.getError().Code)
}

func TestChatPhoto_BecomesAPlaceholderForANonVisionModel(t *testing.T) {
	f := newFixture(t)
	guest := f.createGuest()
	request := guest.createChatPhotoRequest("iris")
	guest.completeChat(request)
	request.ModelID = "swift"

	guest.completeChat(createFollowUp(request, "and now?"))

	firstTurn := f.getLastProviderRequest().Turns[0]
	assert.Empty(t, firstTurn.JPEGImages)
	assert.Contains(t, firstTurn.Text, "attached an image")
}

func TestChatPhoto_IsSentAgainAfterSwitchingBack(t *testing.T) {
	f := newFixture(t)
	guest := f.createGuest()
	request := guest.createChatPhotoRequest("iris")
	guest.completeChat(request)
	withoutVision := createFollowUp(request, "without vision")
	withoutVision.ModelID = "swift"
	guest.completeChat(withoutVision)

	guest.completeChat(createFollowUp(request, "with vision"))

	assert.Len(t, f.getLastProviderRequest().Turns[0].JPEGImages, 1)
}

func TestChatPhoto_IsServedByItsSignedURL(t *testing.T) {
	guest := newFixture(t).createGuest()
	request := guest.createChatPhotoRequest("iris")
	guest.completeChat(request)

	result := downloadURL(t, guest.listMessages(request.ConversationID)[1].Attachments[0].URL)

	assert.Equal(t, "image/jpeg", result.header.Get("Content-Type"))
}
