import type { OperationDescriptor } from '../types';
import { BASIC_ARITHMETIC } from './arithmetic';
import { formula } from './formula';

export const ARITHMETIC_OPERATIONS: OperationDescriptor[] = [formula, ...BASIC_ARITHMETIC];
