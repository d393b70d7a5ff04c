import { useEffect, useState } from 'react';
import { INPUT_KINDS, type InputKind } from '@/core/experiment/inputKinds';
import { isInputAvailable } from '@/core/session/checkRequirements';
import { useServices } from '@/services/ServicesContext';

/** Returns the input kinds that this phone lacks; empty until the check has finished. */
export function useMissingInputKinds(): readonly InputKind[] {
  const { inputs, appState } = useServices();
  const [missingKinds, setMissingKinds] = useState<readonly InputKind[]>([]);

  useEffect(() => {
    async function checkInputs(): Promise<void> {
      const flags = await Promise.all(INPUT_KINDS.map((kind) => isInputAvailable(inputs, kind)));
      setMissingKinds(INPUT_KINDS.filter((_, index) => !flags[index]));
    }
    void checkInputs();
    return appState.subscribe((isInBackground) => {
      if (!isInBackground) void checkInputs();
    });
  }, [inputs, appState]);

  return missingKinds;
}
