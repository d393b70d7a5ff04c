import { getStatus, isStatusElement } from '@/core/display/readouts';

/** Returns the text of the first status in the first view of a `runScene` result. */
export function getStatusText({ session: { run } }) {
  return getStatus(run.experiment.views[0].elements.find(isStatusElement), run).text;
}
