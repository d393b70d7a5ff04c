import type { OperationDescriptor } from '../types';
import { autocorrelation } from './autocorrelation';
import { crosscorrelation } from './crosscorrelation';
import { envelope } from './envelope';
import { fft } from './fft';
import { level } from './level';
import { peak } from './peak';
import { pitch } from './pitch';
import { trigger } from './trigger';

export const SPECTRAL_OPERATIONS: OperationDescriptor[] = [
  fft,
  autocorrelation,
  crosscorrelation,
  peak,
  pitch,
  level,
  envelope,
  trigger,
];
