package test

import (
	"bytes"
	"image"
	"image/color"
	"image/jpeg"
	"slices"
	"sync"
	"testing"
	"time"

	"github.com/disintegration/imaging"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"medley/server/api"
	"medley/server/dev/fakeprovider"
	"medley/server/dev/samplefile"
	"medley/server/internal/completion"
)

const photoAnalysisJSON = `{"summary": "A walk.", "labels": [{"category": "person", "description": "A hiker"}]}`

func (c *client) createPhotoRequest(file []byte) api.PhotoRequest {
	return api.PhotoRequest{ID: uuid.New(), UploadID: decodeBody[api.Upload](c.sendFile("/uploads", "photo.jpg", file)).ID}
}

func (c *client) analyzePhoto() response {
	return c.send("POST", "/analyze", c.createPhotoRequest(samplefile.CreateJPEG(c.t)))
}

// createOrientedPhoto returns a JPEG with an EXIF orientation and a GPS directory, stored as pixels.
func createOrientedPhoto(t *testing.T, pixels image.Image, orientation byte) []byte {
	var encoded bytes.Buffer
	require.NoError(t, jpeg.Encode(&encoded, pixels, nil))
	exif := slices.Concat(
		[]byte("Exif\x00\x00MM\x00\x2A\x00\x00\x00\x08\x00\x02"),
		[]byte{0x01, 0x12, 0, 3, 0, 0, 0, 1, 0, orientation, 0, 0},           // Orientation
		[]byte{0x88, 0x25, 0, 4, 0, 0, 0, 1, 0, 0, 0, 38, 0, 0, 0, 0},        // GPSInfo, at offset 38
		[]byte{0, 1, 0x00, 0x01, 0, 2, 0, 0, 0, 2, 'N', 0, 0, 0, 0, 0, 0, 0}, // GPSLatitudeRef
	)
	return slices.Concat([]byte{0xFF, 0xD8, 0xFF, 0xE1, 0, byte(len(exif) + 2)}, exif, encoded.Bytes()[2:])
}

func TestScanPhoto_ForwardsUprightImageWithoutMetadata(t *testing.T) {
	f := newFixture(t)
	f.setScript(fakeprovider.Script{Text: `{"text": "Open daily"}`})
	guest := f.createGuest()
	upright := imaging.Paste(imaging.New(64, 32, color.Black), imaging.New(16, 16, color.White), image.Point{})

	for orientation, pixels := range map[byte]image.Image{3: imaging.Rotate180(upright), 6: imaging.Rotate90(upright), 8: imaging.Rotate270(upright)} {
		guest.send("POST", "/scans", guest.createPhotoRequest(createOrientedPhoto(t, pixels, orientation))).requireSuccess()

		forwarded := f.getLastProviderRequest().GetPrompt().JPEGImages[0]
		decoded, err := jpeg.Decode(bytes.NewReader(forwarded))
		require.NoError(t, err)
		assert.Greater(t, color.GrayModel.Convert(decoded.At(4, 4)).(color.Gray).Y, uint8(200), "orientation %d", orientation)
		assert.Equal(t, upright.Bounds(), decoded.Bounds())
		assert.NotContains(t, string(forwarded), "Exif")
	}
}

func TestScanPhoto_ChargesRepeatedRequestOnce(t *testing.T) {
	f := newFixture(t)
	f.setScript(fakeprovider.Script{Text: `{"text": "Open daily"}`})
	guest := f.createGuest()
	request := guest.createPhotoRequest(samplefile.CreateJPEG(t))
	guest.send("POST", "/scans", request).requireSuccess()

	scan := decodeBody[api.Scan](guest.send("POST", "/scans", request))

	assert.Equal(t, api.Scan{Text: "Open daily", CreditsCharged: 4}, scan)
	assert.Equal(t, 46, guest.getBalance())
}

func TestScanPhoto_RefusesPhotoWithoutTextFreeOfCharge(t *testing.T) {
	f := newFixture(t)
	f.setScript(fakeprovider.Script{Text: `{"text": ""}`})
	guest := f.createGuest()

	failure := guest.send("POST", "/scans", guest.createPhotoRequest(samplefile.CreateJPEG(t))).getError()

	assert.Equal(t, api.ErrorCodeEmptyDocument, failure.Code)
	assert.Equal(t, 50, guest.getBalance())
}

func TestScanPhoto_HidesUploadOfOtherUser(t *testing.T) {
	f := newFixture(t)
	request := f.createGuest().createPhotoRequest(samplefile.CreateJPEG(t))

	assert.Equal(t, api.ErrorCodeNotFound, f.createGuest().send("POST", "/scans", request).getError().Code)
}

func TestAnalyzePhoto_SavesLabels(t *testing.T) {
	f := newFixture(t)
	f.setScript(fakeprovider.Script{Text: photoAnalysisJSON})
	guest := f.createGuest()
	id := decodeBody[api.PhotoAnalysis](guest.analyzePhoto()).ID

	saved := decodeBody[api.PhotoAnalysis](guest.send("GET", "/analyses/"+id.String(), nil))

	assert.Equal(t, []api.PhotoLabel{{Category: api.PhotoLabelCategoryPerson, Description: "A hiker"}}, saved.Labels)
}

func TestAnalyzePhoto_ForbidsNamingPeople(t *testing.T) {
	f := newFixture(t)

	f.createGuest().analyzePhoto()

	assert.Contains(t, f.getLastProviderRequest().SystemPrompt, completion.PeopleInstruction)
}

func TestAnalyzePhoto_RejectsOutputOutsideSchemaFreeOfCharge(t *testing.T) {
	f := newFixture(t)
	guest := f.createGuest()
	for _, output := range []string{
		"Not JSON",
		`{"summary": "A walk.", "labels": [{"category": "person", "description": "A hiker", "name": "A name"}]}`,
		`{"summary": "A walk.", "labels": [{"category": "celebrity", "description": "A hiker"}]}`,
	} {
		f.setScript(fakeprovider.Script{Text: output})

		assert.Equal(t, api.ErrorCodeProviderError, guest.analyzePhoto().getError().Code, output)
	}
	assert.Equal(t, 50, guest.getBalance())
}

func TestAnalyzePhoto_RefusesEmptyBalance(t *testing.T) {
	guest := newFixture(t).createGuest()
	guest.setBalance(0)

	assert.Equal(t, api.ErrorCodeInsufficientCredits, guest.analyzePhoto().getError().Code)
}

func TestDeletePhotoAnalysis_DeletesOnlyForOwner(t *testing.T) {
	f := newFixture(t)
	f.setScript(fakeprovider.Script{Text: photoAnalysisJSON})
	owner := f.createGuest()
	path := "/analyses/" + decodeBody[api.PhotoAnalysis](owner.analyzePhoto()).ID.String()

	assert.Equal(t, api.ErrorCodeNotFound, f.createGuest().send("DELETE", path, nil).getError().Code)
	owner.send("DELETE", path, nil).requireSuccess()

	assert.Zero(t, f.countRows("photo_analyses"))
}

// startPausedScan returns once a scan has reserved its credits. finish lets it end, and waits for that.
func (f *fixture) startPausedScan() (finish func()) {
	resume := f.setPausedScript(`{"text": "Open daily"}`, 1)
	guest := f.createGuest()
	request := guest.createPhotoRequest(samplefile.CreateJPEG(f.t))
	var scan sync.WaitGroup
	scan.Go(func() { guest.send("POST", "/scans", request) })
	f.waitUntil(func() bool { return len(f.listProviderRequests()) == 1 })
	return func() {
		resume()
		scan.Wait()
	}
}

func TestScanPhoto_ReservationExpiresWithinAMinuteOfItsProcess(t *testing.T) {
	f := newFixture(t)
	finish := f.startPausedScan()
	defer finish()

	assert.Equal(t, 1, f.countRows(`credit_reservations WHERE expires_at < now() + interval '1 minute'`))
}

func TestScanPhoto_RenewsReservationWhileRunning(t *testing.T) {
	f := newFixture(t)
	finish := f.startPausedScan()
	defer finish()

	f.advanceClock(time.Hour)

	f.waitUntil(func() bool {
		return f.countRows(`credit_reservations WHERE expires_at > now() + interval '1 hour'`) == 1
	})
}

func TestScanPhoto_RetriesStoringItsResult(t *testing.T) {
	f := newFixture(t)
	// A sequence keeps its value after a rollback, so only the first insert violates the constraint.
	f.execSQL(`CREATE SEQUENCE insert_attempts`)
	f.execSQL(`ALTER TABLE scans ADD CHECK (nextval('insert_attempts') > 1)`)
	f.setScript(fakeprovider.Script{Text: `{"text": "Open daily"}`})
	guest := f.createGuest()

	scan := decodeBody[api.Scan](guest.send("POST", "/scans", guest.createPhotoRequest(samplefile.CreateJPEG(t))))

	assert.Equal(t, api.Scan{Text: "Open daily", CreditsCharged: 4}, scan)
}
