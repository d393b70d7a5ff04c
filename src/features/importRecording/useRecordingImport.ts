import { router } from 'expo-router';
import { useEffect, useRef, useState } from 'react';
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
  const controllerRef = useRef<AbortController | null>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  function cancel(): void {
    controllerRef.current?.abort();
    controllerRef.current = null;
    setProgress(null);
  }

  async function start({ settings, feeds, pauseTimes, fileName }: ImportRequest): Promise<void> {
    if (controllerRef.current) return;
    const { signal } = (controllerRef.current = new AbortController());
    const reportAs = (label: string) => (fraction: number) => setProgress({ label, fraction });
    setErrorMessage(null);
    reportAs('Analysing')(0);
    try {
      const engine = new Engine(settings.experiment);
      engine.copyStaticValues(settings);
      await runInSlices(
        feedEngine(engine, feeds, pauseTimes),
        clock,
        signal,
        reportAs('Analysing'),
      );
      if (signal.aborted) return;

      const stem = fileName.replace(/\.(csv|tsv|txt|zip)$/i, '').trim();
      const details = {
        name: truncateText(stem || engine.experiment.title, MAX_RUN_NAME_LENGTH),
        note: `Imported from ${fileName}`,
        startedAt: clock.getDate(),
      };
      const runId = await store.saveRun(engine, details, {
        signal,
        onProgress: reportAs('Saving'),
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
