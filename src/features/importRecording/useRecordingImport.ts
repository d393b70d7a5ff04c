import { router } from 'expo-router';
import { useState } from 'react';
import type { RunData } from '@/core/buffers/RunData';
import { runInSlices } from '@/core/common/slices';
import { truncateText } from '@/core/common/text';
import { Engine } from '@/core/engine/Engine';
import { feedEngine } from '@/core/recordings/feedEngine';
import type { InputFeeds } from '@/core/recordings/matchInputs';
import { RecordingError } from '@/core/recordings/refusals';
import { useServices } from '@/services/ServicesContext';
import { describeWriteError } from '@/storage/describeWriteError';
import { MAX_RUN_NAME_LENGTH } from '@/storage/runs/runSummary';
import { useCancellation } from '@/ui/useCancellation';
import { useRunStore } from '../savedRuns/useRunStore';

export interface ImportRequest {
  /** An empty run of the experiment, which holds the control values. */
  settings: RunData;
  feeds: InputFeeds;
  pauseTimes: readonly number[];
  fileName: string;
}

export interface RecordingImport {
  progress: { label: string; fraction: number } | null;
  errorMessage: string | null;
  start(request: ImportRequest): Promise<void>;
  cancel(): void;
}

/** Analyses a recording, saves the run and opens it. A cancelled import stores nothing. */
export function useRecordingImport(): RecordingImport {
  const { clock } = useServices();
  const store = useRunStore();
  const [progress, setProgress] = useState<RecordingImport['progress']>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const cancellation = useCancellation();

  function cancel(): void {
    cancellation.abort();
    setProgress(null);
  }

  async function start({ settings, feeds, pauseTimes, fileName }: ImportRequest): Promise<void> {
    const signal = cancellation.renewSignal();
    const reportAnalysis = (fraction: number): void =>
      setProgress({ label: 'Analysing', fraction });
    const reportSaving = (fraction: number): void => setProgress({ label: 'Saving', fraction });
    setErrorMessage(null);
    reportAnalysis(0);
    try {
      const engine = new Engine(settings.experiment);
      engine.copyStaticValues(settings);
      await runInSlices(feedEngine(engine, feeds, pauseTimes), clock, signal, reportAnalysis);
      if (signal.aborted) return;

      const stem = fileName.replace(/\.(csv|tsv|txt|zip)$/i, '').trim();
      const details = {
        name: truncateText(stem || engine.experiment.title, MAX_RUN_NAME_LENGTH),
        note: `Imported from ${fileName}`,
        startedAt: clock.getDate(),
      };
      const runId = await store.saveRun(engine, details, {
        signal,
        onProgress: reportSaving,
      });
      router.replace(`/run/${runId}`);
    } catch (error) {
      if (signal.aborted) return;
      cancel();
      setErrorMessage(error instanceof RecordingError ? error.message : describeWriteError(error));
    }
  }

  return { progress, errorMessage, start, cancel };
}
