import { createContext } from 'react';
import type { Range } from '@/core/display/graph/decimateTrace';

/** Analyses a time range of the run on screen again. `null` where that is not offered. */
export const RangeAnalysisContext = createContext<((range: Range) => void) | null>(null);
