package test

import (
	"slices"

	"github.com/google/uuid"

	"medley/server/api"
)

// createChatRequest returns a request that starts a conversation with the free default model.
func createChatRequest(text string) api.ChatRequest {
	return api.ChatRequest{ConversationID: uuid.New(), MessageID: uuid.New(), ModelID: "swift", Text: text}
}

func createModelRequest(modelID string) api.ChatRequest {
	request := createChatRequest("hello")
	request.ModelID = modelID
	return request
}

func createFollowUp(previous api.ChatRequest, text string) api.ChatRequest {
	return api.ChatRequest{ConversationID: previous.ConversationID, MessageID: uuid.New(), ModelID: previous.ModelID, Text: text}
}

func (c *client) openChat(request api.ChatRequest) *eventStream {
	c.t.Helper()
	return c.openStream("POST", "/chat", request)
}

// completeChat sends request and returns its finished reply.
func (c *client) completeChat(request api.ChatRequest) api.Message {
	c.t.Helper()
	return c.openChat(request).readReply()
}

func (c *client) followReply(replyID uuid.UUID) *eventStream {
	return c.openStream("GET", "/messages/"+replyID.String()+"/events", nil)
}

func (c *client) stopReply(replyID uuid.UUID) {
	c.send("POST", "/messages/"+replyID.String()+"/stop", nil).requireSuccess()
}

func (c *client) getMessagePage(conversationID uuid.UUID, cursor string) api.MessagePage {
	return decodeBody[api.MessagePage](c.send("GET", "/conversations/"+conversationID.String()+"/messages?cursor="+cursor, nil))
}

// listMessages returns the first page of the selected branch, newest first.
func (c *client) listMessages(conversationID uuid.UUID) []api.Message {
	return c.getMessagePage(conversationID, "").Items
}

// listPromptTexts returns the prompts of the selected branch, oldest first.
func (c *client) listPromptTexts(conversationID uuid.UUID) []string {
	var texts []string
	for _, message := range slices.Backward(c.listMessages(conversationID)) {
		if message.Role == api.MessageRoleUser {
			texts = append(texts, message.Text)
		}
	}
	return texts
}

func (c *client) listConversations() []api.Conversation {
	return decodeBody[api.ConversationPage](c.send("GET", "/conversations", nil)).Items
}

func (s *eventStream) readReplyID() uuid.UUID {
	s.t.Helper()
	return readEventData[api.ReplyStartEvent](s, "start").ID
}

func (s *eventStream) readReply() api.Message {
	s.t.Helper()
	return readEventData[api.ReplyDoneEvent](s, "done").Message
}

func (f *fixture) createSubscriber() *client {
	subscriber := f.createGuest()
	f.execSQL(`UPDATE users SET plan = 'plus', subscription_expires_at = now() + '30 days' WHERE id = $1`, subscriber.user.ID)
	subscriber.setBalance(1000)
	return subscriber
}
