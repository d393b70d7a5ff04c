import type { InputKind } from '@/core/experiment/inputKinds';
import type { HomeItem } from '../home/homeItems';

/** Home's "My experiments" section. With a query and no match it is empty. */
export function useMyExperimentItems(
  query: string,
  missingKinds: readonly InputKind[],
): HomeItem[] {
  return [];
}
