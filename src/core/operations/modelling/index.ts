import type { OperationDescriptor } from '../types';
import { append } from './append';
import { fit } from './fit';
import { periodicity } from './periodicity';

export const MODELLING_OPERATIONS: OperationDescriptor[] = [periodicity, append, fit];
