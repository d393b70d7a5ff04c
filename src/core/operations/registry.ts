import { ARITHMETIC_OPERATIONS } from './arithmetic';
import { IMAGING_OPERATIONS } from './imaging';
import { MODELLING_OPERATIONS } from './modelling';
import { MOTION_OPERATIONS } from './motion';
import { SPECTRAL_OPERATIONS } from './spectral';
import { TIME_SERIES_OPERATIONS } from './timeSeries';
import type { OperationDescriptor } from './types';

export const OPERATIONS: readonly OperationDescriptor[] = [
  ...ARITHMETIC_OPERATIONS,
  ...TIME_SERIES_OPERATIONS,
  ...SPECTRAL_OPERATIONS,
  ...MODELLING_OPERATIONS,
  ...MOTION_OPERATIONS,
  ...IMAGING_OPERATIONS,
];

export function findOperation(id: string): OperationDescriptor | undefined {
  return OPERATIONS.find((operation) => operation.id === id);
}
