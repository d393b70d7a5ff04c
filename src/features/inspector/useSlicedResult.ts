import { useEffect, useEffectEvent, useState } from 'react';
import { runInSlices, type SlicedTask } from '@/core/common/slices';
import { useServices } from '@/services/ServicesContext';

interface SlicedResult<Result> {
  /** The latest finished result, which is outdated while `isPending`. */
  result: Result | null;
  isPending: boolean;
}

/** Runs `createTask` in slices whenever `key` changes. A `null` key cancels and runs nothing. */
export function useSlicedResult<Result>(
  key: string | null,
  createTask: () => SlicedTask<Result>,
): SlicedResult<Result> {
  const { clock } = useServices();
  const [finished, setFinished] = useState<{ key: string; result: Result } | null>(null);
  const createLatestTask = useEffectEvent(createTask);

  useEffect(() => {
    if (key === null) return;
    const controller = new AbortController();
    void runInSlices(createLatestTask(), clock, controller.signal).then((result) => {
      if (result !== null && !controller.signal.aborted) setFinished({ key, result });
    });
    return () => controller.abort();
  }, [key, clock]);

  if (key === null) return { result: null, isPending: false };
  return { result: finished?.result ?? null, isPending: finished?.key !== key };
}
