package settings

import (
	"slices"

	"medley/server/api"
)

// voices differ in pitch too, so that they stay distinct on a device with one installed voice.
// The first is the default.
var voices = []api.Voice{
	{
		ID: "clear", VoiceIndex: 0, Pitch: 1,
		Name:        map[string]string{"en": "Clear", "es": "Clara", "zh": "清晰"},
		Description: map[string]string{"en": "Even and easy to follow", "es": "Uniforme y fácil de seguir", "zh": "平稳，容易听清"},
	},
	{
		ID: "warm", VoiceIndex: 1, Pitch: 0.92,
		Name:        map[string]string{"en": "Warm", "es": "Cálida", "zh": "温暖"},
		Description: map[string]string{"en": "A little lower and softer", "es": "Algo más grave y suave", "zh": "略低，更柔和"},
	},
	{
		ID: "bright", VoiceIndex: 2, Pitch: 1.12,
		Name:        map[string]string{"en": "Bright", "es": "Brillante", "zh": "明亮"},
		Description: map[string]string{"en": "Higher, for noisy places", "es": "Más aguda, para lugares ruidosos", "zh": "偏高，适合嘈杂环境"},
	},
	{
		ID: "deep", VoiceIndex: 3, Pitch: 0.8,
		Name:        map[string]string{"en": "Deep", "es": "Grave", "zh": "低沉"},
		Description: map[string]string{"en": "Low and calm", "es": "Baja y tranquila", "zh": "低沉而从容"},
	},
	{
		ID: "lively", VoiceIndex: 4, Pitch: 1.25,
		Name:        map[string]string{"en": "Lively", "es": "Alegre", "zh": "活泼"},
		Description: map[string]string{"en": "Light and playful", "es": "Ligera y juguetona", "zh": "轻快俏皮"},
	},
}

// ListVoices returns the voice presets, the default first.
func ListVoices() []api.Voice {
	return slices.Clone(voices)
}

// resolveVoiceID returns voiceID if it names a preset, and otherwise the default preset's ID.
func resolveVoiceID(voiceID string) string {
	if slices.ContainsFunc(voices, func(voice api.Voice) bool { return voice.ID == voiceID }) {
		return voiceID
	}
	return voices[0].ID
}
