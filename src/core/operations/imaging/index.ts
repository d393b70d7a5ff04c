import type { OperationDescriptor } from '../types';
import { edgeTime } from './edgeTime';

export const IMAGING_OPERATIONS: OperationDescriptor[] = [edgeTime];
