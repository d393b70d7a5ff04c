import type { OperationDescriptor } from '../types';

export const IMAGING_OPERATIONS: OperationDescriptor[] = [];
