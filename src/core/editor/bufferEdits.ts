import { getBufferName } from '../buffers/DataBuffer';
import { getWrittenBufferIds } from '../experiment/planExperiment';
import type { BufferDefinition } from '../experiment/schema';
import { createId, type Draft, updateItem } from './draft';

const MAX_GENERATED_ID_LENGTH = 60;

export type NewBuffer = Pick<BufferDefinition, 'name'> & Partial<Omit<BufferDefinition, 'id'>>;

/** Adds a buffer under a name and an id that no other buffer has. */
export function addBuffer(draft: Draft, buffer: NewBuffer): [Draft, bufferId: string] {
  const name = makeNameUnique(buffer.name, new Set(draft.buffers.map(({ name }) => name)));
  const baseId = convertToId(name);
  const isTaken = draft.buffers.some(({ id }) => id === baseId);
  const id = isTaken ? createId(baseId, draft.buffers) : baseId;
  const definition = { maxLength: 0, unit: '', initialValue: null, ...buffer, id, name };
  return [{ ...draft, buffers: [...draft.buffers, definition] }, id];
}

export function updateBuffer(draft: Draft, id: string, changes: Partial<BufferDefinition>): Draft {
  return { ...draft, buffers: updateItem(draft.buffers, id, changes) };
}

export function findBuffer(draft: Draft, id: string | null): BufferDefinition | undefined {
  return draft.buffers.find((buffer) => buffer.id === id);
}

/** Returns the buffers that nothing writes: the values of controls, and named constants. */
export function getParameterBuffers(draft: Draft): BufferDefinition[] {
  const writtenIds = getWrittenBufferIds(draft);
  return draft.buffers.filter(({ id }) => !writtenIds.has(id));
}

/** Maps each buffer id to a name that is unique and can be written within `[ ]` in a formula. */
export function getVisibleNames({ buffers }: Pick<Draft, 'buffers'>): Map<string, string> {
  const names = new Map<string, string>();
  for (const definition of buffers) {
    const name = getBufferName({ definition }).replace(/\[/g, '(').replace(/\]/g, ')').trim();
    names.set(definition.id, makeNameUnique(name || definition.id, new Set(names.values())));
  }
  return names;
}

function makeNameUnique(name: string, takenNames: ReadonlySet<string>): string {
  let candidate = name;
  for (let number = 2; takenNames.has(candidate); number++) candidate = `${name} ${number}`;
  return candidate;
}

/** "Rotation rate x" becomes `rotationRateX`. */
function convertToId(name: string): string {
  const words = name.toLowerCase().match(/[a-z0-9]+/g) ?? [];
  const id = words.map((word, i) => (i === 0 ? word : word[0].toUpperCase() + word.slice(1)));
  return id.join('').replace(/^\d+/, '').slice(0, MAX_GENERATED_ID_LENGTH) || 'data';
}
