package test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"medley/server/api"
	"medley/server/dev/fakeprovider"
	"medley/server/dev/samplefile"
	"medley/server/internal/document"
)

func (c *client) importScannedDocument() api.Document {
	return c.importDocument(samplefile.CreatePDF(c.t, "First.", samplefile.ScannedPage, "Third."))
}

func (c *client) recognizeDocument(id uuid.UUID) response {
	return c.send("POST", "/documents/"+id.String()+"/recognize", nil)
}

func TestImportDocument_IdentifiesFormatByContent(t *testing.T) {
	imported := newFixture(t).createGuest().importDocument([]byte("Plain text under the name of a PDF."))

	assert.Equal(t, api.DocumentFormatTxt, imported.Format)
}

func TestImportDocument_DecodesPercentEncodedFileName(t *testing.T) {
	guest := newFixture(t).createGuest()

	for sentName, expectedName := range map[string]string{
		"Lease%20agreement.txt":  "Lease agreement.txt",
		"%E4%BC%9A%E8%AE%AE.txt": "会议.txt",
		"C++ 100% done.txt":      "C++ 100% done.txt",
		"a%00%FF.txt":            "a\uFFFD.txt",
	} {
		imported := decodeBody[api.Document](guest.sendFile("/documents", sentName, []byte("Text.")))
		assert.Equal(t, expectedName, imported.FileName)
	}
}

func TestImportDocument_RefusesFileAbove20MB(t *testing.T) {
	failure := newFixture(t).createGuest().sendFile("/documents", "big.txt", make([]byte, document.MaxBytes+1)).getError()

	assert.Equal(t, api.APIError{Code: api.ErrorCodePayloadTooLarge, Message: "file must be at most 20 MB"}, failure)
}

func TestImportDocument_IsRateLimited(t *testing.T) {
	guest := newFixture(t).createGuest()
	for range 120 {
		guest.importDocument([]byte("Text."))
	}

	assert.Equal(t, api.ErrorCodeRateLimited, guest.sendFile("/documents", "notes.txt", []byte("Text.")).getError().Code)
}

func TestImportDocument_RefusalCostsNothing(t *testing.T) {
	guest := newFixture(t).createGuest()

	failure := guest.sendFile("/documents", "empty.docx", samplefile.CreateDOCX(t, "", "")).getError()

	assert.Equal(t, api.ErrorCodeEmptyDocument, failure.Code)
	assert.Equal(t, 50, guest.getBalance())
}

func TestImportDocument_OffersScannedPageWithPrice(t *testing.T) {
	imported := newFixture(t).createGuest().importScannedDocument()

	assert.Equal(t, []int{2}, imported.ScannedPages)
	assert.Equal(t, &api.RecognitionOffer{PageCount: 1, Credits: 6}, imported.Recognition)
}

func TestRecognizeDocument_InsertsTextBetweenOtherPages(t *testing.T) {
	f := newFixture(t)
	f.setScript(fakeprovider.Script{Text: `{"text": "Second."}`})
	guest := f.createGuest()

	recognized := decodeBody[api.Document](guest.recognizeDocument(guest.importScannedDocument().ID))

	assert.Equal(t, "First.\n\nSecond.\n\nThird.", recognized.Text)
	assert.Empty(t, recognized.ScannedPages)
}

func TestRecognizeDocument_ChargesRepeatedRequestOnce(t *testing.T) {
	f := newFixture(t)
	f.setScript(fakeprovider.Script{Text: `{"text": "Second."}`})
	guest := f.createGuest()
	id := guest.importScannedDocument().ID

	guest.recognizeDocument(id).requireSuccess()
	guest.recognizeDocument(id).requireSuccess()

	assert.Equal(t, 46, guest.getBalance())
}

func TestRecognizeDocument_FailureIsFree(t *testing.T) {
	f := newFixture(t)
	f.setScript(fakeprovider.Script{HTTPStatus: http.StatusBadRequest})
	guest := f.createGuest()

	failure := guest.recognizeDocument(guest.importScannedDocument().ID).getError()

	assert.Equal(t, api.ErrorCodeProviderError, failure.Code)
	assert.Equal(t, 50, guest.getBalance())
	assert.Zero(t, f.countRows("credit_reservations"))
}

func TestRecognizeDocument_HidesDocumentOfOtherUser(t *testing.T) {
	f := newFixture(t)
	id := f.createGuest().importDocument([]byte("Private.")).ID

	assert.Equal(t, api.ErrorCodeNotFound, f.createGuest().recognizeDocument(id).getError().Code)
}

func TestDeleteExpiredDocuments_KeepsAttachedAndRecentDocuments(t *testing.T) {
	f := newFixture(t)
	guest := f.createGuest()
	request := createChatRequest("Read this")
	request.AttachmentIds = []uuid.UUID{guest.importDocument([]byte("Attached.")).ID}
	guest.completeChat(request)
	guest.importDocument([]byte("Expired."))
	f.execSQL(`UPDATE documents SET last_used_at = now() - interval '8 days'`)
	guest.importDocument([]byte("Recent."))

	require.NoError(t, f.Documents.DeleteExpiredDocuments(t.Context()))

	assert.Equal(t, 2, f.countRows("documents"))
	assert.Zero(t, f.countRows("documents WHERE text = 'Expired.'"))
}
