import type { BufferSource } from './defineExperiment';

export const TIME_BUFFER: BufferSource = { id: 'time', name: 'Time', unit: 's' };
export const STATUS_BUFFER: BufferSource = { id: 'status', name: 'Status' };
