import { createContext } from 'react';

/** Plays the haptic tap of a press; `null` if haptics are switched off. */
export const HapticsContext = createContext<(() => void) | null>(null);
