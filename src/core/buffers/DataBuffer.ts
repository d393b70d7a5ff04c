import type { FrameBuffer } from './FrameBuffer';
import type { StaticBuffer } from './StaticBuffer';
import type { StreamBuffer } from './StreamBuffer';

export type TimedBuffer = StreamBuffer | FrameBuffer;
export type DataBuffer = TimedBuffer | StaticBuffer;
export type BufferKind = DataBuffer['kind'];

export function isTimedBuffer(buffer: DataBuffer): buffer is TimedBuffer {
  return buffer.kind === 'stream' || buffer.kind === 'array';
}

export function getBufferName({ definition }: Pick<DataBuffer, 'definition'>): string {
  return definition.name || definition.id;
}
