import { getStatus, isStatusElement } from '@/core/display/readouts';
import { recordRoom } from '@dev/simulation/scenes/sound/microphone';

/** Returns the text of the first status in the first view of a `runScene` result. */
export function getStatusText({ session: { run } }) {
  return getStatus(run.experiment.views[0].elements.find(isStatusElement), run).text;
}

export const createMicrophoneScene = (signal) => ({ signals: { microphone: signal } });

export const createRoomScene = (sources, noise = 0.002) =>
  createMicrophoneScene(recordRoom({ sources, noise }));

export const NOISE_SCENE = createRoomScene([], 0.01);

export async function correctParameter({ session }, bufferId, value) {
  session.setParameter(bufferId, value);
  await session.waitForAnalysis();
}
