import { createContext } from 'react';
import type { ViewElement } from '@/core/experiment/elementSchema';

/** Opens the inspector for a graph. `null` where there is no inspector. */
export const InspectGraphContext = createContext<((element: ViewElement) => void) | null>(null);
