import type { HomeItem } from '../home/homeItems';

/** Home's "Saved runs" section. With a query and no match it is empty. */
export function useSavedRunItems(query: string): HomeItem[] {
  return [];
}

/** Home's offers to recover runs that were interrupted. */
export function useRecoveredRunItems(query: string): HomeItem[] {
  return [];
}
