import type { OperationDescriptor } from '../types';
import { autocorrelation } from './autocorrelation';
import { crosscorrelation } from './crosscorrelation';
import { fft } from './fft';

export const SPECTRAL_OPERATIONS: OperationDescriptor[] = [fft, autocorrelation, crosscorrelation];
