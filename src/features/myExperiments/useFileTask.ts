import { router } from 'expo-router';
import { useRef, useState } from 'react';
import type { Experiment } from '@/core/experiment/schema';
import { createSafeFileName } from '@/core/export/names';
import { packExperiment } from '@/core/sharing/packExperiment';
import { useServices } from '@/services/ServicesContext';
import { writeTemporaryFile } from '@/services/writeTemporaryFile';
import { getImportRoute } from '../importFile/redirectSystemPath';

interface FileTask {
  /** Never rejects. A second call during the task does nothing. */
  start(): Promise<void>;
  /** In the user's words. */
  error: string | null;
}

/** Opens the system file picker, then the import screen. `onPicked` runs between the two. */
export function usePickFile(onPicked?: () => void): FileTask {
  const { files } = useServices();
  return useFileTask('The file picker could not be opened. Try again.', async () => {
    const uri = await files.pickFile();
    onPicked?.();
    if (uri !== null) router.navigate(getImportRoute(uri));
  });
}

/** Sends the experiment to the system share sheet, as a zip. */
export function useShareExperiment(experiment: Experiment): FileTask {
  const { files } = useServices();
  const errorMessage = 'The file could not be shared. Check that your phone has free space.';
  return useFileTask(errorMessage, async () => {
    const fileName = createSafeFileName(experiment.title, 'zip');
    const bytes = packExperiment(experiment);
    const file = await writeTemporaryFile(files, fileName, (output) => output.write(bytes));
    await file.share('application/zip');
  });
}

function useFileTask(errorMessage: string, runTask: () => Promise<void>): FileTask {
  const [hasFailed, setHasFailed] = useState(false);
  const isRunning = useRef(false);

  async function start(): Promise<void> {
    if (isRunning.current) return;
    isRunning.current = true;
    const hasSucceeded = await runTask().then(
      () => true,
      () => false,
    );
    isRunning.current = false;
    setHasFailed(!hasSucceeded);
  }

  return { start, error: hasFailed ? errorMessage : null };
}
