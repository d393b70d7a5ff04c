import type { ViewElement } from '@/core/experiment/elementSchema';
import type { RunSource } from '@/core/session/RunSource';

export interface ElementProps {
  element: ViewElement;
  source: RunSource;
}
