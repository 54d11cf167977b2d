package test

import (
	"os"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"medley/server/internal/catalog"
	"medley/server/internal/provider"
)

const singleModelCatalog = `
providers: [{id: local, protocol: openai, baseUrl: "http://127.0.0.1:11434/v1"}]
models:
  - {id: swift, kind: chat, displayName: Swift, providerId: local, providerModel: llama, tier: free,
     costPer1kTokens: 1, contextTokens: 8000, maxOutputTokens: 2000}
`

func TestParseCatalog_AcceptsTheExample(t *testing.T) {
	content, err := os.ReadFile("../catalog.example.yaml")
	require.NoError(t, err)

	_, err = catalog.Parse(content, func(entry catalog.Provider) (any, error) {
		entry.APIKeyEnv = ""
		return provider.CreateAdapter(entry)
	})

	assert.NoError(t, err)
}

func TestParseCatalog_NamesTheCauseOfAnError(t *testing.T) {
	replacementsByCause := map[string][2]string{
		"tire":              {"tier", "tire"},
		"CostPer1kTokens":   {"costPer1kTokens: 1", "costPer1kTokens: 0"},
		"ContextTokens":     {"8000", "1000"},
		`providerId "gone"`: {"providerId: local", "providerId: gone"},
		"tier free":         {"tier: free", "tier: paid"},
		"MEDLEY_UNSET_KEY":  {"protocol: openai", "protocol: openai, apiKeyEnv: MEDLEY_UNSET_KEY"},
	}
	for cause, replacement := range replacementsByCause {
		_, err := catalog.Parse([]byte(strings.Replace(singleModelCatalog, replacement[0], replacement[1], 1)), provider.CreateAdapter)

		assert.ErrorContains(t, err, cause)
	}
}
