package config

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func createRequiredVariables() map[string]string {
	return map[string]string{
		"PUBLIC_URL": "https://medley.example/", "SECRET_KEY": strings.Repeat("s", 32), "CATALOG_FILE": "catalog.yaml",
		"DATABASE_URL": "postgres:///medley", "REDIS_URL": "redis://127.0.0.1", "SMTP_HOST": "127.0.0.1",
		"MAIL_FROM": "hello@medley.example", "S3_ENDPOINT": "http://127.0.0.1:8333", "S3_BUCKET": "medley",
		"S3_ACCESS_KEY_ID": "id", "S3_SECRET_ACCESS_KEY": "key",
	}
}

func TestParse_RemovesTrailingSlashFromPublicURL(t *testing.T) {
	config, err := Parse(createRequiredVariables())

	require.NoError(t, err)
	assert.Equal(t, "https://medley.example", config.PublicURL)
}

func TestParse_NamesEachMissingVariable(t *testing.T) {
	for name := range createRequiredVariables() {
		variables := createRequiredVariables()
		delete(variables, name)

		_, err := Parse(variables)

		assert.ErrorContains(t, err, name)
	}
}

func TestParse_RefusesShortSecretWithoutPrintingIt(t *testing.T) {
	variables := createRequiredVariables()
	variables["SECRET_KEY"] = "hunter2"

	_, err := Parse(variables)

	assert.EqualError(t, err, "SECRET_KEY violates the rule min=32")
}

func TestParse_RefusesS3EndpointWithoutScheme(t *testing.T) {
	variables := createRequiredVariables()
	variables["S3_ENDPOINT"] = "127.0.0.1:8333"

	_, err := Parse(variables)

	assert.EqualError(t, err, "S3_ENDPOINT violates the rule http_url")
}
