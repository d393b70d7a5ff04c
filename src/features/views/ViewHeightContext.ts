import { createContext } from 'react';

/** The height in points that a view can fill without scrolling; 0 where it is not known. */
export const ViewHeightContext = createContext(0);
