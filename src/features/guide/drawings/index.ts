import type { ComponentType } from 'react';
import {
  BounceDrawing,
  CentripetalDrawing,
  PendulumDrawing,
  RollDrawing,
  SpringDrawing,
} from './mechanicsDrawings';
import { BrightnessSpectrumDrawing, SonarDrawing } from './waveDrawings';

/** The set-up drawings that `guide.drawing` can name. */
export const DRAWINGS = new Map<string, ComponentType>([
  ['pendulum', PendulumDrawing],
  ['spring', SpringDrawing],
  ['centripetal', CentripetalDrawing],
  ['roll', RollDrawing],
  ['bounce', BounceDrawing],
  ['sonar', SonarDrawing],
  ['brightness-spectrum', BrightnessSpectrumDrawing],
]);
