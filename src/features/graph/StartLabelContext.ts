import { createContext } from 'react';

/** The label of the button that starts the run on this screen. */
export const StartLabelContext = createContext('Play');
