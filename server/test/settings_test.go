package test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"medley/server/api"
)

func TestGetSettings_ReturnsDefaults(t *testing.T) {
	settings := decodeBody[api.Settings](newFixture(t).createGuest().send("GET", "/settings", nil))

	assert.Equal(t, api.Settings{DefaultModelID: "swift", VoiceID: "clear", SpeechRate: 1, Temperature: 0.7, UILanguage: "system"}, settings)
}

func TestUpdateSettings_RefusesInvalidValue(t *testing.T) {
	changes := map[string]func(*api.Settings){
		"temperature":  func(settings *api.Settings) { settings.Temperature = 1.6 },
		"speechRate":   func(settings *api.Settings) { settings.SpeechRate = 0.4 },
		"systemPrompt": func(settings *api.Settings) { settings.SystemPrompt = strings.Repeat("a", 4001) },
		"modelId":      func(settings *api.Settings) { settings.DefaultModelID = "unknown" },
	}
	for fieldName, change := range changes {
		t.Run(fieldName, func(t *testing.T) {
			failure := newFixture(t).createGuest().updateSettings(change).getError()

			assert.Equal(t, api.ErrorCodeInvalidRequest, failure.Code)
			assert.Contains(t, failure.Message, fieldName)
		})
	}
}

func TestConversation_KeepsItsSystemPromptSnapshot(t *testing.T) {
	f := newFixture(t)
	guest, request := f.createGuest(), createChatRequest("hello")
	guest.updateSettings(func(settings *api.Settings) { settings.SystemPrompt = "Be brief." }).requireSuccess()
	guest.completeChat(request)
	guest.updateSettings(func(settings *api.Settings) { settings.SystemPrompt = "Be thorough." }).requireSuccess()

	guest.completeChat(createFollowUp(request, "again"))

	assert.True(t, strings.HasSuffix(f.getLastProviderRequest().SystemPrompt, "Be brief."))
}
