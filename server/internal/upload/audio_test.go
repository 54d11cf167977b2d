package upload

import (
	"bytes"
	"encoding/binary"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"medley/server/api"
	"medley/server/internal/apperror"
)

// createMP3 returns silent frames of 24 ms whose bit rate alternates between 32 and 128 kbit/s.
func createMP3(frameCount int) []byte {
	smallFrame := append([]byte{0xFF, 0xFB, 0x14, 0x00}, make([]byte, 92)...)
	largeFrame := append([]byte{0xFF, 0xFB, 0x94, 0x00}, make([]byte, 380)...)
	return bytes.Repeat(slices.Concat(smallFrame, largeFrame), frameCount/2)
}

// createWAV returns 8-bit mono audio at 8 kHz, whose header declares declaredLength bytes.
func createWAV(seconds int, declaredLength uint32) []byte {
	header := []byte("RIFF\x00\x00\x00\x00WAVEfmt \x10\x00\x00\x00\x01\x00\x01\x00\x40\x1F\x00\x00\x40\x1F\x00\x00\x01\x00\x08\x00data")
	return append(binary.LittleEndian.AppendUint32(header, declaredLength), make([]byte, 8000*seconds)...)
}

func createBox(boxType string, parts ...[]byte) []byte {
	payload := slices.Concat(parts...)
	return slices.Concat(binary.BigEndian.AppendUint32(nil, uint32(8+len(payload))), []byte(boxType), payload)
}

func createMP4(brand, handlerType string, durationMs uint32) []byte {
	timing := binary.BigEndian.AppendUint32(binary.BigEndian.AppendUint32(make([]byte, 12), 1000), durationMs)
	track := createBox("mdia", createBox("mdhd", timing, make([]byte, 4)), createBox("hdlr", make([]byte, 8), []byte(handlerType), make([]byte, 13)))
	return slices.Concat(createBox("ftyp", []byte(brand), make([]byte, 4)), createBox("moov", createBox("trak", track)))
}

func TestNormalizeContent_MeasuresSample(t *testing.T) {
	tagWithFrames := append([]byte("ID3\x03\x00\x00\x00\x01\x3B\x40"), createMP3(100)...)
	for name, content := range map[string][]byte{
		"MP3 with variable bit rate": createMP3(2500),
		"MP3 with frames in its tag": append(tagWithFrames, createMP3(2500)...),
		"WAV":                        createWAV(60, 480_000),
		"WAV without a length":       createWAV(60, 0),
		"M4A with padding":           createMP4("M4A ", "soun", 60_040),
		"M4A from Android":           createMP4("mp42", "soun", 60_000),
	} {
		t.Run(name, func(t *testing.T) {
			file, _, err := normalizeContent(t.Context(), content)

			require.NoError(t, err)
			assert.InDelta(t, 60, file.DurationSeconds, 0.05)
		})
	}
}

func TestNormalizeContent_RefusesSampleOver60Seconds(t *testing.T) {
	for _, content := range [][]byte{createMP3(2520), createWAV(61, 488_000), createMP4("M4A ", "soun", 60_500)} {
		_, _, err := normalizeContent(t.Context(), content)

		assert.Equal(t, api.ErrorCodeDurationExceeded, apperror.From(err).Code)
	}
}

func TestNormalizeContent_RefusesFileWithoutAudio(t *testing.T) {
	for name, content := range map[string][]byte{
		"video":         createMP4("mp42", "vide", 4000),
		"empty WAV":     createWAV(0, 0),
		"truncated WAV": createWAV(1, 8000)[:30],
		"truncated M4A": createMP4("M4A ", "soun", 4000)[:40],
		"text":          []byte("not audio"),
	} {
		_, _, err := normalizeContent(t.Context(), content)

		assert.Equal(t, api.ErrorCodeUnsupportedFormat, apperror.From(err).Code, name)
	}
}

func TestNormalizeContent_RefusesPixelCountFromHeader(t *testing.T) {
	gifOf65535Square := []byte("GIF89a\xFF\xFF\xFF\xFF\x00\x00\x00")

	_, _, err := normalizeContent(t.Context(), gifOf65535Square)

	assert.Equal(t, api.ErrorCodePayloadTooLarge, apperror.From(err).Code)
}
