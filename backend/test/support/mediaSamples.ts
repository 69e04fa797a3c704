import sharp from 'sharp';

const WAV_HEADER_BYTES = 44;
const SAMPLE_RATE_HZ = 16_000;
const BYTES_PER_SAMPLE = 2;

export function createJpeg({ width = 320, height = 240, background = '#c9a227' } = {}): Promise<Buffer> {
  return sharp({ create: { width, height, channels: 3, background } })
    .jpeg()
    .toBuffer();
}

/** Returns a sine tone as mono 16-bit PCM. */
export function createWav(durationMs = 1000, frequencyHz = 440): Buffer {
  const sampleCount = Math.round((durationMs / 1000) * SAMPLE_RATE_HZ);
  const wav = Buffer.alloc(WAV_HEADER_BYTES + sampleCount * BYTES_PER_SAMPLE);
  wav.write('RIFF', 0);
  wav.writeUInt32LE(wav.length - 8, 4);
  wav.write('WAVEfmt ', 8);
  wav.writeUInt32LE(16, 16); // Size of the format chunk
  wav.writeUInt16LE(1, 20); // PCM
  wav.writeUInt16LE(1, 22); // Channel count
  wav.writeUInt32LE(SAMPLE_RATE_HZ, 24);
  wav.writeUInt32LE(SAMPLE_RATE_HZ * BYTES_PER_SAMPLE, 28);
  wav.writeUInt16LE(BYTES_PER_SAMPLE, 32);
  wav.writeUInt16LE(BYTES_PER_SAMPLE * 8, 34);
  wav.write('data', 36);
  wav.writeUInt32LE(sampleCount * BYTES_PER_SAMPLE, 40);
  for (let index = 0; index < sampleCount; index += 1) {
    const sample = Math.round(8000 * Math.sin((2 * Math.PI * frequencyHz * index) / SAMPLE_RATE_HZ));
    wav.writeInt16LE(sample, WAV_HEADER_BYTES + index * BYTES_PER_SAMPLE);
  }
  return wav;
}
