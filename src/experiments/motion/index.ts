import type { Experiment } from '@/core/experiment/schema';
import { acceleration } from './acceleration';
import { accelerationSpectrum } from './accelerationSpectrum';
import { centripetal } from './centripetal';
import { elevator } from './elevator';
import { freeFall } from './freeFall';
import { gyroscope } from './gyroscope';
import { inclination } from './inclination';
import { light } from './light';
import { lightStopwatch } from './lightStopwatch';
import { linearAcceleration } from './linearAcceleration';
import { location } from './location';
import { magneticRuler } from './magneticRuler';
import { magneticSpectrum } from './magneticSpectrum';
import { magnetometer } from './magnetometer';
import { motionStopwatch } from './motionStopwatch';
import { pressure } from './pressure';
import { proximity } from './proximity';
import { proximityStopwatch } from './proximityStopwatch';
import { roll } from './roll';

export const MOTION_EXPERIMENTS: Experiment[] = [
  acceleration,
  linearAcceleration,
  gyroscope,
  magnetometer,
  pressure,
  proximity,
  light,
  magneticSpectrum,
  centripetal,
  roll,
  elevator,
  freeFall,
  inclination,
  accelerationSpectrum,
  motionStopwatch,
  proximityStopwatch,
  magneticRuler,
  lightStopwatch,
  location,
];
