import type { ComponentType } from 'react';

/** The set-up drawings that `guide.drawing` can name. */
export const DRAWINGS = new Map<string, ComponentType>([]);
