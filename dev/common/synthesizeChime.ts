const BASE_FREQUENCY_HZ = 392;
const NOTE_DURATION_S = 0.4;
const NOTE_COUNT = 3;
const DECAY_PER_S = 9;
const PEAK_AMPLITUDE = 0.25;

/** Returns the mono samples of a repeating major triad, which stands in for speech. */
export function synthesizeChime(durationMs: number, sampleRateHz: number): Float32Array {
  return Float32Array.from({ length: Math.round((durationMs / 1000) * sampleRateHz) }, (_, sampleIndex) => {
    const timeS = sampleIndex / sampleRateHz;
    const noteIndex = Math.floor(timeS / NOTE_DURATION_S) % NOTE_COUNT;
    const noteTimeS = timeS % NOTE_DURATION_S;
    const frequencyHz = BASE_FREQUENCY_HZ * (1 + noteIndex / 4);
    return (
      PEAK_AMPLITUDE * Math.exp(-DECAY_PER_S * noteTimeS) * Math.sin(2 * Math.PI * frequencyHz * noteTimeS)
    );
  });
}
