// Synthesizes assets/listening-cue.wav: two rising sine notes that decay like a bell.
import { writeFileSync } from 'node:fs';

import { encodeWav, WAV_SAMPLE_RATE } from '../services/wav';

const NOTES = [
  { frequencyHz: 784, startSeconds: 0 },
  { frequencyHz: 1175, startSeconds: 0.08 },
];
const DURATION_SECONDS = 0.26;
const ATTACK_SECONDS = 0.006;
const FADE_OUT_SECONDS = 0.03;
const DECAY_PER_SECOND = 22;
const AMPLITUDE = 0.45;

function calculateNoteSample(frequencyHz: number, elapsedSeconds: number): number {
  if (elapsedSeconds < 0) return 0;
  const envelope = Math.min(elapsedSeconds / ATTACK_SECONDS, 1) * Math.exp(-DECAY_PER_SECOND * elapsedSeconds);
  return envelope * Math.sin(2 * Math.PI * frequencyHz * elapsedSeconds);
}

const samples = Float32Array.from({ length: DURATION_SECONDS * WAV_SAMPLE_RATE }, (_, index) => {
  const seconds = index / WAV_SAMPLE_RATE;
  const gain = AMPLITUDE * Math.min((DURATION_SECONDS - seconds) / FADE_OUT_SECONDS, 1);
  const mix = NOTES.reduce((sum, note) => sum + calculateNoteSample(note.frequencyHz, seconds - note.startSeconds), 0);
  return gain * mix;
});

writeFileSync('assets/listening-cue.wav', Buffer.from(encodeWav(samples)));
