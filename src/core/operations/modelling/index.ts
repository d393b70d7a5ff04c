import type { OperationDescriptor } from '../types';
import { append } from './append';
import { fit } from './fit';

export const MODELLING_OPERATIONS: OperationDescriptor[] = [append, fit];
