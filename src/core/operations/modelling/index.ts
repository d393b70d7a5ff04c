import type { OperationDescriptor } from '../types';
import { append } from './append';

export const MODELLING_OPERATIONS: OperationDescriptor[] = [append];
