package test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"medley/server/api"
)

func TestExportAccount_HasEveryRowOfThatUserOnly(t *testing.T) {
	f := newFixture(t)
	owner := f.createGuest()
	f.populateAccount(owner)
	expectedRowCounts := f.countUserRows()
	delete(expectedRowCounts, "conversation_ngrams") // Derived from messages.
	f.populateAccount(f.createGuest())

	rowCounts := map[string]int{}
	for table, rows := range owner.exportAccount().Tables {
		rowCounts[table] = len(rows)
	}

	assert.Equal(t, expectedRowCounts, rowCounts, "list every table in account.userTables")
}

func TestExportAccount_LinksToStoredFiles(t *testing.T) {
	f := newFixture(t)
	owner := f.createGuest()
	f.populateAccount(owner)

	fileURL := owner.exportAccount().Tables["media_jobs"][0]["output_key"].(string)

	assert.Equal(t, "image/png", downloadURL(t, fileURL).header.Get("Content-Type"))
}

func TestExportAccount_IsRateLimited(t *testing.T) {
	owner := newFixture(t).createGuest()
	for range 10 {
		owner.exportAccount()
	}

	assert.Equal(t, api.ErrorCodeRateLimited, owner.send("GET", "/account/export", nil).getError().Code)
}

func TestListSessions_PutsTheCallerFirst(t *testing.T) {
	f := newFixture(t)
	phone := f.signIn(testEmail)
	f.signIn(testEmail)

	sessions := phone.listSessions()

	require.Len(t, sessions, 2)
	assert.Equal(t, []bool{true, false}, []bool{sessions[0].IsCurrent, sessions[1].IsCurrent})
}

func TestRevokeSession_SignsOutThatDevice(t *testing.T) {
	f := newFixture(t)
	phone, tablet := f.signIn(testEmail), f.signIn(testEmail)

	phone.send("DELETE", "/sessions/"+phone.listSessions()[1].ID.String(), nil).requireSuccess()

	assert.Equal(t, api.ErrorCodeUnauthorized, tablet.send("GET", "/account", nil).getError().Code)
}

func TestSendSignInEmail_UsesTheRequestedLanguage(t *testing.T) {
	f := newFixture(t)
	expectedPatterns := map[string]string{"es": `^Tu código de Medley es \d{6}`, "zh": `^你的 Medley 验证码是 \d{6}`, "fr": `^Your Medley code is \d{6}`}
	for language, expectedPattern := range expectedPatterns {
		request := api.SignInEmailRequest{Email: testEmail, Language: language}

		f.createSignedOutClient().send("POST", "/auth/magic-link", request).requireSuccess()

		assert.Regexp(t, expectedPattern, f.Inbox.ListEmails(testEmail)[0].Text)
	}
}
