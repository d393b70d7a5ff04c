import type { OperationDescriptor } from '../types';
import { heading } from './heading';
import { pulseWidth } from './pulseWidth';
import { track } from './track';

export const MOTION_OPERATIONS: OperationDescriptor[] = [pulseWidth, heading, track];
