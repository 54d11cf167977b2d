package test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"medley/server/api"
)

func TestListVoices_StartsWithTheDefaultVoice(t *testing.T) {
	guest := newFixture(t).createGuest()

	voices := decodeBody[api.VoiceList](guest.send("GET", "/voices", nil)).Items

	require.Greater(t, len(voices), 1)
	assert.Equal(t, decodeBody[api.Settings](guest.send("GET", "/settings", nil)).VoiceID, voices[0].ID)
}

func TestListVoices_TranslatesEveryVoice(t *testing.T) {
	voices := decodeBody[api.VoiceList](newFixture(t).createGuest().send("GET", "/voices", nil)).Items

	for _, voice := range voices {
		for _, language := range []string{"en", "es", "zh"} {
			assert.NotEmpty(t, voice.Name[language], "name of %s in %s", voice.ID, language)
			assert.NotEmpty(t, voice.Description[language], "description of %s in %s", voice.ID, language)
		}
	}
}

func TestGetSettings_ResolvesVoiceID(t *testing.T) {
	guest := newFixture(t).createGuest()
	for storedVoiceID, expectedVoiceID := range map[string]string{"warm": "warm", "removed": "clear"} {
		guest.updateSettings(func(settings *api.Settings) { settings.VoiceID = storedVoiceID }).requireSuccess()

		settings := decodeBody[api.Settings](guest.send("GET", "/settings", nil))

		assert.Equal(t, expectedVoiceID, settings.VoiceID)
	}
}
