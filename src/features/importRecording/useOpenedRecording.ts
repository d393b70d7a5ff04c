import { useEffect, useState } from 'react';
import { runInSlices } from '@/core/common/slices';
import type { Experiment } from '@/core/experiment/schema';
import { type Detection, detectMapping } from '@/core/recordings/detectMapping';
import { extractSeries, type MappedRecording } from '@/core/recordings/extractSeries';
import { readRecording } from '@/core/recordings/readRecording';
import {
  MAX_RECORDING_BYTES,
  RECORDING_REFUSALS,
  RecordingError,
} from '@/core/recordings/refusals';
import type { Recording } from '@/core/recordings/types';
import { REFUSALS } from '@/core/sharing/refusals';
import { BUILT_IN_EXPERIMENTS } from '@/experiments';
import { useServices } from '@/services/ServicesContext';
import { listExperiments } from '@/storage/experiments';
import { useDatabase } from '../settings/SettingsProvider';

export interface OpenedRecording {
  fileName: string;
  recording: Recording;
  detection: Detection;
  /** The recording under the detected mapping. */
  mapped: MappedRecording;
  /** The user's own experiments, then the built-in ones. */
  experiments: Experiment[];
}

export type RecordingState =
  | { status: 'reading'; fraction: number }
  | { status: 'refused'; message: string }
  | { status: 'opened'; opened: OpenedRecording };

/** Reads the file in slices. Unmounting cancels it. */
export function useOpenedRecording(uri: string): RecordingState {
  const { files, clock } = useServices();
  const database = useDatabase();
  const [state, setState] = useState<RecordingState>({ status: 'reading', fraction: 0 });

  useEffect(() => {
    const controller = new AbortController();
    async function openRecording(): Promise<void> {
      const file = await files.openFile(uri);
      if (file.sizeBytes > MAX_RECORDING_BYTES)
        throw new RecordingError(RECORDING_REFUSALS.tooLarge);
      const task = readRecording([{ name: file.name, bytes: await file.readBytes() }]);
      const recording = await runInSlices(task, clock, controller.signal, (fraction) =>
        setState({ status: 'reading', fraction }),
      );
      if (!recording) return;
      const experiments = [...(await listExperiments(database)), ...BUILT_IN_EXPERIMENTS];
      const detection = detectMapping(recording, experiments);
      const mapped = await runInSlices(
        extractSeries(recording, detection.mapping),
        clock,
        controller.signal,
      );
      if (!mapped) return;
      const opened = { fileName: file.name, recording, detection, mapped, experiments };
      setState({ status: 'opened', opened });
    }
    openRecording().catch((error: unknown) => {
      const message = error instanceof RecordingError ? error.message : REFUSALS.unreadable;
      setState({ status: 'refused', message });
    });
    return () => controller.abort();
  }, [files, clock, database, uri]);

  return state;
}
