import { useEffect, useMemo, useState } from 'react';
import { runInSlices } from '@/core/common/slices';
import type { Range } from '@/core/display/graph/decimateTrace';
import { planExperiment } from '@/core/experiment/planExperiment';
import { copyRunForCorrection } from '@/core/reanalysis/copyRunForCorrection';
import { getRetainedRange, reanalyzeRun } from '@/core/reanalysis/reanalyzeRun';
import { EngineController } from '@/core/session/EngineController';
import type { RunSource } from '@/core/session/RunSource';
import { useServices } from '@/services/ServicesContext';
import { useCancellation } from '@/ui/useCancellation';

/** A range may start this much before the first retained sample and still count as retained. */
const RANGE_TOLERANCE_SECONDS = 1e-6;

export interface Reanalysis {
  /** The re-analysed run if there is one, else the saved run. */
  source: RunSource;
  /** The re-analysed run, with its range in the saved run's time. */
  outcome: { controller: EngineController; range: Range } | null;
  /** The fraction that is done while an analysis runs. */
  progress: number | null;
  /** Set when a requested range is no longer stored: the range that is. */
  retainedRange: Range | null;
  /**
   * `range` is in the time of `source`, and defaults to the whole run. `null` if this version of
   * the app cannot compute the run's experiment.
   */
  analyzeRange: ((range?: Range) => void) | null;
  /** Stops an analysis, or dismisses `retainedRange`. */
  cancel(): void;
  showOriginal(): void;
}

/** Recomputes a saved run in memory. The stored run is never changed. */
export function useReanalysis(savedSource: RunSource): Reanalysis {
  const { clock } = useServices();
  const [outcome, setOutcome] = useState<Reanalysis['outcome']>(null);
  const [progress, setProgress] = useState<number | null>(null);
  const [retainedRange, setRetainedRange] = useState<Range | null>(null);
  const cancellation = useCancellation();
  const source = outcome?.controller ?? savedSource;
  const { experiment } = savedSource.run;
  const isComputable = useMemo(() => planExperiment(experiment).issues.length === 0, [experiment]);

  useEffect(() => () => outcome?.controller.dispose(), [outcome]);

  function cancel(): void {
    cancellation.abort();
    setProgress(null);
    setRetainedRange(null);
  }

  async function analyzeRange(range?: Range): Promise<void> {
    cancel();
    const retained = getRetainedRange(source.run);
    const requested = range ?? [Math.min(0, retained[0]), retained[1]];
    const isRetained = requested[0] >= retained[0] - RANGE_TOLERANCE_SECONDS;
    // Without its raw samples, a whole run may still be corrected from its intermediate values.
    const copy = isRetained || range ? null : copyRunForCorrection(source.run);
    if (!isRetained && !copy) return setRetainedRange(retained);

    const signal = cancellation.renewSignal();
    const engine =
      copy ?? (await runInSlices(reanalyzeRun(source.run, requested), clock, signal, setProgress));
    if (!engine) return;
    const offsetSeconds = outcome?.range[0] ?? 0;
    setProgress(null);
    setOutcome({
      controller: new EngineController(engine, clock),
      range: [requested[0] + offsetSeconds, requested[1] + offsetSeconds],
    });
  }

  return {
    source,
    outcome,
    progress,
    retainedRange,
    analyzeRange: isComputable ? (range) => void analyzeRange(range) : null,
    cancel,
    showOriginal: () => setOutcome(null),
  };
}
