import { findMaxIndex } from '@/core/signal/peaks';
import { SpectrumAnalyzer } from '@/core/signal/spectrum';
import { Random } from './Random';

const SAMPLE_COUNT = 2048;
const TRIAL_COUNT = 101;
/** A sine of amplitude 1 has the power 1/2, so this noise is 20 dB below it. */
const NOISE = Math.sqrt(0.5 / 100);

/** Returns the frequency errors in Hz for random tones, of the `fft` step and of its peak bin. */
export function measureToneErrors(sampleRateHz: number): { fft: number[]; peakBin: number[] } {
  const random = new Random(sampleRateHz);
  const analyzer = new SpectrumAnalyzer({
    hasHannWindow: true,
    minFrequency: 0,
    maxFrequency: Infinity,
  });
  const fft: number[] = [];
  const peakBin: number[] = [];
  for (let trial = 0; trial < TRIAL_COUNT; trial++) {
    const frequencyHz = random.getUniform(200, 8000);
    const phase = random.getUniform(0, 2 * Math.PI);
    const values = new Float64Array(SAMPLE_COUNT).map(
      (_, index) =>
        Math.sin((2 * Math.PI * frequencyHz * index) / sampleRateHz + phase) +
        random.getGaussian(NOISE),
    );
    const spectrum = analyzer.analyze({ values, interval: 1 / sampleRateHz });
    fft.push(Math.abs(spectrum.peakFrequency - frequencyHz));
    peakBin.push(Math.abs(spectrum.frequencies[findMaxIndex(spectrum.magnitudes)] - frequencyHz));
  }
  return { fft, peakBin };
}
