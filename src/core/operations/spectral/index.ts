import type { OperationDescriptor } from '../types';

export const SPECTRAL_OPERATIONS: OperationDescriptor[] = [];
