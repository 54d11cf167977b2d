package test

import (
	"crypto/sha256"
	"encoding/base64"
	"net/http"
	"regexp"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"medley/server/api"
)

const (
	testEmail    = "reader@example.com"
	testVerifier = "verifier-of-this-installation"
)

var (
	codePattern = regexp.MustCompile(`\b\d{6}\b`)
	linkPattern = regexp.MustCompile(`http\S+token=(\w+)`)
)

func (f *fixture) sendSignInEmail(email string) response {
	challenge := sha256.Sum256([]byte(testVerifier))
	request := api.SignInEmailRequest{Email: email, CodeChallenge: base64.RawURLEncoding.EncodeToString(challenge[:])}
	return f.createSignedOutClient().send("POST", "/auth/magic-link", request)
}

func (f *fixture) requestCode(email string) api.EmailProof {
	f.sendSignInEmail(email).requireSuccess()
	return api.EmailProof{Email: email, Code: codePattern.FindString(f.Inbox.ListEmails(email)[0].Text)}
}

func (f *fixture) requestLink(email string) (link string, proof api.EmailProof) {
	f.sendSignInEmail(email).requireSuccess()
	match := linkPattern.FindStringSubmatch(f.Inbox.ListEmails(email)[0].Text)
	return match[0], api.EmailProof{LinkToken: match[1], CodeVerifier: testVerifier}
}

func (f *fixture) verifyProof(proof api.EmailProof) response {
	return f.createSignedOutClient().send("POST", "/auth/verify", proof)
}

func (f *fixture) signIn(email string) *client {
	return f.createClient(f.verifyProof(f.requestCode(email)))
}

func (f *fixture) sendWrongCodes(email string, attemptCount int) {
	for range attemptCount {
		f.verifyProof(api.EmailProof{Email: email, Code: "wrong"})
	}
}

func TestCreateGuest_GrantsSignupCredits(t *testing.T) {
	user := newFixture(t).createGuest().user

	assert.True(t, user.IsAnonymous)
	assert.Equal(t, 50, user.CreditBalance)
}

func TestCreateGuest_GrantsNothingBeyondSignupLimit(t *testing.T) {
	for _, variable := range []string{"SIGNUP_GRANTS_PER_ADDRESS", "SIGNUP_GRANTS_PER_DAY"} {
		t.Run(variable, func(t *testing.T) {
			f := newFixture(t, withVariable(variable, "1"))
			f.createGuest()

			assert.Equal(t, 0, f.createGuest().user.CreditBalance)
		})
	}
}

func TestSignIn_GrantsSignupCreditsOnce(t *testing.T) {
	f := newFixture(t)
	firstUser := f.signIn(testEmail).user

	secondUser := f.signIn(testEmail).user

	assert.Equal(t, firstUser.ID, secondUser.ID)
	assert.Equal(t, 50, secondUser.CreditBalance)
}

func TestSignIn_IgnoresCaseAndSurroundingSpace(t *testing.T) {
	f := newFixture(t)
	proof := f.requestCode(testEmail)
	proof.Email = "  Reader@Example.COM "

	assert.Equal(t, testEmail, f.createClient(f.verifyProof(proof)).user.Email)
}

func TestSignIn_EmailHasTheCodeInTextAndHTML(t *testing.T) {
	f := newFixture(t)

	proof := f.requestCode(testEmail)

	assert.Contains(t, f.Inbox.ListEmails(testEmail)[0].HTML, proof.Code)
}

func TestSignIn_CodeIsSingleUse(t *testing.T) {
	f := newFixture(t)
	proof := f.requestCode(testEmail)
	f.verifyProof(proof).requireSuccess()

	assert.Equal(t, api.ErrorCodeInvalidCode, f.verifyProof(proof).getError().Code)
}

func TestSignIn_CodeExpiresAfter15Minutes(t *testing.T) {
	f := newFixture(t)
	proof := f.requestCode(testEmail)

	f.advanceClock(15*time.Minute + time.Second)

	assert.Equal(t, api.ErrorCodeInvalidCode, f.verifyProof(proof).getError().Code)
}

func TestSignIn_CodeWorksOnTheFifthAttempt(t *testing.T) {
	f := newFixture(t)
	proof := f.requestCode(testEmail)

	f.sendWrongCodes(testEmail, 4)

	assert.Equal(t, http.StatusOK, f.verifyProof(proof).status)
}

func TestSignIn_CodeIsVoidAfterFiveFailures(t *testing.T) {
	f := newFixture(t)
	proof := f.requestCode(testEmail)

	f.sendWrongCodes(testEmail, 5)

	assert.Equal(t, api.ErrorCodeInvalidCode, f.verifyProof(proof).getError().Code)
}

func TestSignIn_CapsFailuresPerDay(t *testing.T) {
	f := newFixture(t)
	for range 4 {
		f.requestCode(testEmail)
		f.sendWrongCodes(testEmail, 5)
	}

	result := f.verifyProof(f.requestCode(testEmail))

	assert.Equal(t, api.ErrorCodeRateLimited, result.getError().Code)
}

func TestSignIn_FetchingTheLinkConsumesNothing(t *testing.T) {
	f := newFixture(t)
	link, proof := f.requestLink(testEmail)
	(&client{t: t, url: link}).send("HEAD", "", nil)
	require.Contains(t, string(downloadURL(t, link).body), "medley://sign-in-link?token="+proof.LinkToken)

	assert.Equal(t, testEmail, f.createClient(f.verifyProof(proof)).user.Email)
}

func TestSignIn_LinkNeedsTheRequestersVerifier(t *testing.T) {
	f := newFixture(t)
	_, proof := f.requestLink(testEmail)
	proof.CodeVerifier = "another-installation"

	assert.Equal(t, api.ErrorCodeInvalidCode, f.verifyProof(proof).getError().Code)
}

func TestSignInPage_EscapesTheToken(t *testing.T) {
	result := newFixture(t).createSignedOutClient().send("GET", `/auth/link?token=%22%3E%3Cscript%3E`, nil)

	assert.NotContains(t, string(result.body), "<script>")
}

func TestSendSignInEmail_EnforcesResendDelay(t *testing.T) {
	f := newFixture(t, withVariable("SIGN_IN_RESEND_DELAY", "30s"))
	f.requestCode(testEmail)

	result := f.sendSignInEmail(testEmail)

	assert.Equal(t, api.ErrorCodeRateLimited, result.getError().Code)
	assert.NotEmpty(t, result.header.Get("Retry-After"))
}

func TestSendSignInEmail_LimitsEmailsPerDay(t *testing.T) {
	f := newFixture(t, withVariable("SIGN_IN_EMAILS_PER_DAY", "1"))
	f.requestCode(testEmail)

	assert.Equal(t, api.ErrorCodeRateLimited, f.sendSignInEmail(testEmail).getError().Code)
}

func TestSendSignInEmail_RefusesHeaderInjection(t *testing.T) {
	result := newFixture(t).sendSignInEmail("reader@example.com\r\nBcc: other@example.com")

	assert.Equal(t, api.ErrorCodeInvalidRequest, result.getError().Code)
}

func TestSendSignInEmail_KeepsPreviousCodeWhenSMTPIsDown(t *testing.T) {
	f := newFixture(t)
	proof := f.requestCode(testEmail)
	f.Inbox.Close()
	require.Equal(t, api.ErrorCodeUnavailable, f.sendSignInEmail(testEmail).getError().Code)

	assert.Equal(t, http.StatusOK, f.verifyProof(proof).status)
}

func TestAuthRoutes_AreLimitedPerAddress(t *testing.T) {
	f := newFixture(t, withVariable("AUTH_REQUESTS_PER_MINUTE", "1"))
	f.createGuest()

	assert.Equal(t, api.ErrorCodeRateLimited, f.sendSignInEmail(testEmail).getError().Code)
}

func TestConvertGuest_KeepsDataAndGrantsNothing(t *testing.T) {
	f := newFixture(t)
	guest := f.createGuest()
	guest.completeChat(createChatRequest("hello"))

	converted := f.createClient(guest.send("POST", "/auth/convert", f.requestCode(testEmail)))

	assert.Equal(t, testEmail, converted.user.Email)
	assert.Equal(t, 49, converted.user.CreditBalance)
	assert.Len(t, converted.listConversations(), 1)
}

func TestSignOut_RevokesOnlyThatSession(t *testing.T) {
	f := newFixture(t)
	phone, tablet := f.signIn(testEmail), f.signIn(testEmail)

	phone.send("POST", "/auth/sign-out", nil).requireSuccess()

	assert.Equal(t, http.StatusUnauthorized, phone.send("GET", "/account", nil).status)
	assert.Equal(t, http.StatusOK, tablet.send("GET", "/account", nil).status)
}
