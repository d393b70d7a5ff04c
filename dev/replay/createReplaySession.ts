import { findFirstAbove } from '@/core/common/binarySearch';
import type { Clock } from '@/core/common/Clock';
import type { Experiment } from '@/core/experiment/schema';
import { sliceSeries } from '@/core/recordings/feedEngine';
import type { InputFeeds } from '@/core/recordings/matchInputs';
import type { InputSource } from '@/core/session/ports';
import { HAPTIC_SETTLE_SECONDS, RunSession } from '@/core/session/RunSession';
import { FakeAppState } from '../fakes/FakeAppState';
import { FakeSpeaker } from '../fakes/FakeSpeaker';

const DELIVERY_INTERVAL_SECONDS = 0.05;

/** Creates a session whose sensors play `feeds` in real time. Clear rewinds them. */
export function createReplaySession(
  experiment: Experiment,
  feeds: InputFeeds,
  clock: Clock,
): RunSession {
  const firstTime = Math.min(...[...feeds.values()].map(({ times }) => times[0]));
  const source: InputSource = {
    isAvailable: async () => true,
    async start(input, context) {
      const series = feeds.get(input.id);
      let index = session.run.inputStatistics.get(input.id)?.sampleCount ?? 0;
      // One delivery interval late, so that the first sample falls inside the segment.
      const clockStart = clock.getSeconds() + HAPTIC_SETTLE_SECONDS + DELIVERY_INTERVAL_SECONDS;
      const resumeTime = firstTime + session.run.durationSeconds;
      const offset = clockStart - Math.min(resumeTime, series?.times[index] ?? resumeTime);

      return clock.setInterval(() => {
        // The session discards a sample from before Play, but then knows that the input is alive.
        if (!series) return context.deliver({ times: [-Infinity], channels: {} });
        const endIndex = Math.max(index, findFirstAbove(series.times, clock.getSeconds() - offset));
        const { times, channels } = sliceSeries(series, index, endIndex);
        index = endIndex;
        context.deliver({ times: times.map((time) => time + offset), channels });
      }, DELIVERY_INTERVAL_SECONDS);
    },
  };
  const session: RunSession = new RunSession(experiment, {
    clock,
    appState: new FakeAppState(),
    inputs: Object.fromEntries(experiment.inputs.map(({ kind }) => [kind, source])),
    permissions: {},
    audioOutput: new FakeSpeaker(clock),
  });
  return session;
}
