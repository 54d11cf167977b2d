package upload

import (
	"bytes"
	"errors"
	"fmt"
	"io"
	"math"

	"github.com/abema/go-mp4"
	"github.com/go-audio/riff"
	"github.com/tcolgate/mp3"

	"medley/server/api"
	"medley/server/internal/apperror"
)

const maxSampleSeconds = 60

// validateSample measures content with measureSeconds and applies the duration limit.
func validateSample(content []byte, contentType string, measureSeconds func([]byte) (float64, error)) (File, []byte, error) {
	seconds, err := measureSeconds(content)
	if err != nil {
		return File{}, nil, apperror.New(api.ErrorCodeUnsupportedFormat, "file is not a valid audio sample: %v", err)
	}
	// Rounding admits a 60 s recording that its encoder padded to a whole frame.
	roundedSeconds := math.Round(seconds*4) / 4
	if roundedSeconds == 0 {
		return File{}, nil, apperror.New(api.ErrorCodeUnsupportedFormat, "audio sample is empty")
	}
	if roundedSeconds > maxSampleSeconds {
		return File{}, nil, apperror.New(api.ErrorCodeDurationExceeded, "audio sample must be at most %d s, got %.1f s", maxSampleSeconds, seconds)
	}
	return File{Kind: KindAudio, ContentType: contentType, DurationSeconds: seconds}, content, nil
}

// measureMP3 adds up the frames, because an estimate from a header is wrong for variable bit rates.
func measureMP3(content []byte) (float64, error) {
	decoder := mp3.NewDecoder(bytes.NewReader(skipID3Tag(content)))
	var frame mp3.Frame
	var seconds float64
	var skippedBytes int
	for {
		err := decoder.Decode(&frame, &skippedBytes)
		if errors.Is(err, io.EOF) || errors.Is(err, io.ErrUnexpectedEOF) {
			return seconds, nil
		}
		if err != nil {
			return 0, err
		}
		seconds += frame.Duration().Seconds()
	}
}

// skipID3Tag removes a leading ID3v2 tag, whose cover art can look like frames.
func skipID3Tag(content []byte) []byte {
	const headerLength = 10
	if len(content) < headerLength || !bytes.HasPrefix(content, []byte("ID3")) {
		return content
	}
	tagLength := 0
	for _, sizeByte := range content[6:headerLength] {
		tagLength = tagLength<<7 | int(sizeByte&0x7F)
	}
	return content[min(headerLength+tagLength, len(content)):]
}

func measureWAV(content []byte) (float64, error) {
	reader := bytes.NewReader(content)
	parser := riff.New(reader)
	if err := parser.ParseHeaders(); err != nil {
		return 0, err
	}
	for {
		chunk, err := parser.NextChunk()
		if err != nil {
			return 0, fmt.Errorf("WAV has no data chunk: %w", err)
		}
		if chunk.ID == riff.DataFormatID {
			if parser.AvgBytesPerSec == 0 {
				return 0, errors.New("WAV has no byte rate")
			}
			// A recorder that streams its output leaves the size at zero or at the maximum.
			byteCount := reader.Len()
			if chunk.Size > 0 {
				byteCount = min(chunk.Size, byteCount)
			}
			return float64(byteCount) / float64(parser.AvgBytesPerSec), nil
		}
		if chunk.Size > reader.Len() {
			return 0, errors.New("WAV is truncated")
		}
		if chunk.ID == riff.FmtID {
			if err := chunk.DecodeWavHeader(parser); err != nil {
				return 0, err
			}
		}
		chunk.Drain()
	}
}

// measureM4A returns the duration of the longest track, and refuses a file with video.
func measureM4A(content []byte) (float64, error) {
	boxes, err := mp4.ExtractBoxesWithPayload(bytes.NewReader(content), nil, []mp4.BoxPath{
		{mp4.BoxTypeMoov(), mp4.BoxTypeTrak(), mp4.BoxTypeMdia(), mp4.BoxTypeMdhd()},
		{mp4.BoxTypeMoov(), mp4.BoxTypeTrak(), mp4.BoxTypeMdia(), mp4.BoxTypeHdlr()},
	})
	if err != nil {
		return 0, err
	}
	var seconds float64
	for _, box := range boxes {
		switch payload := box.Payload.(type) {
		case *mp4.Hdlr:
			if string(payload.HandlerType[:]) == "vide" {
				return 0, errors.New("MP4 has a video track")
			}
		case *mp4.Mdhd:
			if payload.Timescale > 0 {
				seconds = max(seconds, float64(payload.GetDuration())/float64(payload.Timescale))
			}
		}
	}
	return seconds, nil
}
