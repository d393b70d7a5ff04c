import type { OperationDescriptor } from '../types';
import { differentiate, integrate } from './calculus';
import { filter } from './filter';
import { previous } from './previous';
import { rangefilter } from './rangefilter';
import { average, count, first, max, min } from './reductions';
import { threshold } from './threshold';
import { timer } from './timer';

export const TIME_SERIES_OPERATIONS: OperationDescriptor[] = [
  average,
  max,
  min,
  integrate,
  differentiate,
  filter,
  rangefilter,
  first,
  previous,
  threshold,
  timer,
  count,
];
