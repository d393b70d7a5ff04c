import type { OperationDescriptor } from '../types';

export const TIME_SERIES_OPERATIONS: OperationDescriptor[] = [];
