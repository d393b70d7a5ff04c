import type { OperationDescriptor } from '../types';

export const MOTION_OPERATIONS: OperationDescriptor[] = [];
