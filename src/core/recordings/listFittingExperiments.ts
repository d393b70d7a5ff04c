import type { Experiment } from '../experiment/schema';
import type { MappedRecording } from './extractSeries';
import { getSensorLabel, type InputFeeds, matchInputs } from './matchInputs';

export interface ExperimentFit {
  experiment: Experiment;
  feeds: InputFeeds;
  /** What the experiment expects and the recording lacks, in the user's words. */
  limitations: string[];
}

/** Lists the experiments that fit fully before those that fit partly, and `preferred` first. */
export function listFittingExperiments(
  experiments: readonly Experiment[],
  recording: MappedRecording,
  preferred?: Experiment,
): ExperimentFit[] {
  const fits = experiments
    .map((experiment) => {
      const feeds = matchInputs(experiment, recording);
      return { experiment, feeds, limitations: describeLimitations(experiment, feeds) };
    })
    .filter(({ feeds }) => feeds.size > 0);
  const getRank = ({ experiment, limitations }: ExperimentFit): number =>
    2 * limitations.length - Number(experiment === preferred);
  return fits.sort((a, b) => getRank(a) - getRank(b));
}

export function describeLimitations(experiment: Experiment, feeds: InputFeeds): string[] {
  const limitations = experiment.inputs.flatMap(({ id, kind }) => {
    const feed = feeds.get(id);
    if (feed?.kind === kind) return [];
    return feed
      ? 'This acceleration has gravity taken out, so results that rely on gravity will be wrong.'
      : `The recording has no ${getSensorLabel(kind).toLowerCase()} data. Results that need it stay empty.`;
  });
  return [...new Set(limitations)];
}
