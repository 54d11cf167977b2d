package fakeprovider

import (
	"bytes"
	"encoding/binary"
	"math"
	"net/http"
	"strings"

	"github.com/google/uuid"
)

const sampleRate = 22050

func generateMusic(w http.ResponseWriter, r *http.Request) {
	var body struct {
		Prompt          string
		MusicLengthMs   int `json:"music_length_ms"`
		CompositionPlan struct {
			Chunks []struct {
				DurationMs     int      `json:"duration_ms"`
				PositiveStyles []string `json:"positive_styles"`
			}
		} `json:"composition_plan"`
	}
	if !readJSONBody(w, r, &body) {
		return
	}
	for _, chunk := range body.CompositionPlan.Chunks {
		body.Prompt += strings.Join(chunk.PositiveStyles, " ")
		body.MusicLengthMs += chunk.DurationMs
	}
	writeAudio(w, r, body.Prompt, SynthesizeMusic(body.Prompt, float64(body.MusicLengthMs)/1000))
}

func uploadSample(w http.ResponseWriter, r *http.Request) {
	file, _, err := r.FormFile("file")
	if err != nil {
		writeHTTPError(w, http.StatusBadRequest)
		return
	}
	defer file.Close()
	writeJSONBody(w, http.StatusOK, object{"song_id": uuid.NewString()})
}

func generateSoundEffect(w http.ResponseWriter, r *http.Request) {
	var body struct {
		Text            string
		DurationSeconds float64 `json:"duration_seconds"`
	}
	if readJSONBody(w, r, &body) {
		writeAudio(w, r, body.Text, synthesizeNoise(body.Text, body.DurationSeconds))
	}
}

func writeAudio(w http.ResponseWriter, r *http.Request, prompt string, content []byte) {
	switch waitForOutcome(r.Context(), prompt) {
	case outcomeRefusal:
		writeJSONBody(w, http.StatusBadRequest, object{"detail": object{"status": "bad_prompt", "message": mediaRefusal}})
	case outcomeFailure:
		writeJSONBody(w, http.StatusBadRequest, object{"detail": object{"status": "invalid_request", "message": "raw provider message"}})
	default:
		w.Header().Set("Content-Type", "audio/wav")
		_, _ = w.Write(content)
	}
}

// SynthesizeMusic returns a WAV of arpeggios over four chords, in a key and tempo chosen by prompt.
func SynthesizeMusic(prompt string, seconds float64) []byte {
	const notesPerChord = 8
	chords := [][]float64{{0, 4, 7, 12, 16}, {-3, 0, 4, 9, 12}, {-7, 0, 5, 9, 12}, {-5, 2, 7, 11, 14}} // semitones
	random := createRandom(prompt)
	keyHertz, noteSeconds := 196+66*random.Float64(), 0.22+0.16*random.Float64()
	samples := make([]float64, int(seconds*sampleRate))

	addNote := func(startSeconds, semitones, decaySeconds float64) {
		angularFrequency := 2 * math.Pi * keyHertz * math.Exp2(semitones/12)
		noteSamples := samples[int(startSeconds*sampleRate):]
		for index := range min(len(noteSamples), int(4*decaySeconds*sampleRate)) {
			elapsed := float64(index) / sampleRate
			envelope := min(elapsed/0.005, 1) * math.Exp(-elapsed/decaySeconds)
			noteSamples[index] += 0.22 * envelope * math.Sin(angularFrequency*elapsed+envelope*math.Sin(angularFrequency*elapsed))
		}
	}
	for index := 0; float64(index)*noteSeconds < seconds; index++ {
		chord := chords[index/notesPerChord%len(chords)]
		if index%notesPerChord == 0 {
			addNote(float64(index)*noteSeconds, chord[0]-12, 1)
		}
		addNote(float64(index)*noteSeconds, chord[random.IntN(len(chord))], 0.3)
	}
	return encodeWAV(samples)
}

// synthesizeNoise returns a WAV of swelling noise, from rumble to rain, chosen by prompt.
func synthesizeNoise(prompt string, seconds float64) []byte {
	random := createRandom(prompt)
	brightness, swellHertz := 0.01+0.2*random.Float64(), 0.2+random.Float64()
	samples := make([]float64, int(seconds*sampleRate))
	var level float64
	for index := range samples {
		level += brightness * (random.NormFloat64() - level)
		swell := 0.6 + 0.4*math.Sin(2*math.Pi*swellHertz*float64(index)/sampleRate)
		samples[index] = 0.2 * swell * level / math.Sqrt(brightness)
	}
	return encodeWAV(samples)
}

// encodeWAV writes 16-bit mono PCM that fades out.
func encodeWAV(samples []float64) []byte {
	pcm := make([]int16, len(samples))
	for index, sample := range samples {
		fade := min(float64(len(samples)-index)/(sampleRate/2), 1)
		pcm[index] = int16(math.Tanh(sample) * fade * math.MaxInt16)
	}
	dataLength := uint32(2 * len(pcm))
	var file bytes.Buffer
	for _, field := range []any{
		[]byte("RIFF"), 36 + dataLength, []byte("WAVE"),
		// The chunk's length, PCM, one channel, samples and bytes per second, bytes and bits per sample.
		[]byte("fmt "), uint32(16), uint16(1), uint16(1), uint32(sampleRate), uint32(2 * sampleRate), uint16(2), uint16(16),
		[]byte("data"), dataLength, pcm,
	} {
		_ = binary.Write(&file, binary.LittleEndian, field) // A buffer accepts every write.
	}
	return file.Bytes()
}
