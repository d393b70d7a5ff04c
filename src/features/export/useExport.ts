import { useState } from 'react';
import { yieldToEventLoop } from '@/core/common/Clock';
import { SLICE_BUDGET_SECONDS } from '@/core/common/slices';
import { EXPORT_MIME_TYPES, type ExportOptions, exportRun } from '@/core/export/exportRun';
import { createSafeFileName } from '@/core/export/names';
import { WorkbookSizeError } from '@/core/export/workbook';
import { EngineController } from '@/core/session/EngineController';
import { RunSession } from '@/core/session/RunSession';
import type { RunSource } from '@/core/session/RunSource';
import type { TemporaryFile } from '@/services/files';
import { useServices } from '@/services/ServicesContext';
import { writeTemporaryFile } from '@/services/writeTemporaryFile';
import { useCancellation } from '@/ui/useCancellation';

export type ExportFailure = 'write' | 'share' | 'workbookSize';

export type ExportState =
  | { status: 'idle' | 'sharing' }
  | { status: 'writing'; percent: number }
  | { status: 'failed'; failure: ExportFailure };

interface ExportTask {
  state: ExportState;
  start(options: ExportOptions): Promise<void>;
  cancel(): void;
}

/** Writes an export in slices and opens the share sheet. Unmounting cancels it. */
export function useExport(source: RunSource, runName: string): ExportTask {
  const { clock, files } = useServices();
  const [state, setState] = useState<ExportState>({ status: 'idle' });
  const cancellation = useCancellation();

  async function writeFile(options: ExportOptions, signal: AbortSignal): Promise<TemporaryFile> {
    if (source instanceof EngineController) await source.waitForAnalysis();
    let percent = 0;
    const chunks = exportRun(source.run, {
      ...options,
      onProgress(fraction) {
        if (Math.floor(fraction * 100) === percent || signal.aborted) return;
        percent = Math.floor(fraction * 100);
        setState({ status: 'writing', percent });
      },
    });
    // All unsaved runs of an experiment have its title, so their files would replace each other.
    const stem =
      source instanceof RunSession ? `${runName} ${formatTimestamp(clock.getDate())}` : runName;
    const fileName = createSafeFileName(stem, options.format);
    return writeTemporaryFile(files, fileName, async (file) => {
      let deadline = clock.getSeconds() + SLICE_BUDGET_SECONDS;
      for (const bytes of chunks) {
        await file.write(bytes);
        if (clock.getSeconds() > deadline) {
          await yieldToEventLoop(clock);
          deadline = clock.getSeconds() + SLICE_BUDGET_SECONDS;
        }
        if (signal.aborted) throw new Error('export was cancelled through signal');
      }
    });
  }

  async function start(options: ExportOptions): Promise<void> {
    const signal = cancellation.renewSignal();
    let failure: ExportFailure = 'write';
    try {
      setState({ status: 'writing', percent: 0 });
      const file = await writeFile(options, signal);
      failure = 'share';
      setState({ status: 'sharing' });
      // The sheet stays open afterwards too. On iOS, `share` can resolve while the share sheet is
      // still shown, and unmounting its presenter then leaves a modal that blocks all touches.
      await file.share(EXPORT_MIME_TYPES[options.format]);
      if (!signal.aborted) setState({ status: 'idle' });
    } catch (error) {
      if (error instanceof WorkbookSizeError) failure = 'workbookSize';
      if (!signal.aborted) setState({ status: 'failed', failure });
    }
  }

  function cancel(): void {
    cancellation.abort();
    setState({ status: 'idle' });
  }

  return { state, start, cancel };
}

/** Formats local time as `2027-01-31 14-05-09`, which sorts by name. */
function formatTimestamp(date: Date): string {
  const localDate = new Date(date.getTime() - date.getTimezoneOffset() * 60_000);
  return localDate.toISOString().slice(0, 19).replace('T', ' ').replace(/:/g, '-');
}
