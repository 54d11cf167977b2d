export const WAV_SAMPLE_RATE = 16_000;

const HEADER_LENGTH = 44;

/** Encodes samples in [-1, 1] as a 16-bit mono WAV file. */
export function encodeWav(samples: Float32Array): ArrayBuffer {
  const file = new ArrayBuffer(HEADER_LENGTH + 2 * samples.length);
  new TextEncoder().encodeInto(`RIFF....WAVEfmt ${'.'.repeat(20)}data`, new Uint8Array(file));
  const header = new DataView(file);
  header.setUint32(4, file.byteLength - 8, true);
  header.setUint32(16, 16, true); // length of the format chunk
  header.setUint16(20, 1, true); // PCM
  header.setUint16(22, 1, true); // channel count
  header.setUint32(24, WAV_SAMPLE_RATE, true);
  header.setUint32(28, 2 * WAV_SAMPLE_RATE, true); // bytes per second
  header.setUint16(32, 2, true); // bytes per sample
  header.setUint16(34, 16, true); // bits per sample
  header.setUint32(40, 2 * samples.length, true);
  new Int16Array(file, HEADER_LENGTH).set(samples.map((sample) => Math.max(-1, Math.min(sample, 1)) * 0x7fff));
  return file;
}
