import type { ReactElement } from 'react';
import { getParameterBuffers, updateBuffer } from '@/core/editor/bufferEdits';
import { type BufferDefinition, MAX_BUFFER_LENGTH } from '@/core/experiment/schema';
import { TextField } from '@/ui/TextField';
import { useEditor } from '../EditorContext';
import { FieldRow } from './FieldGroup';
import { NumberField } from './NumberField';

/** A buffer's name and unit, and the retention of a stream or the start value of a parameter. */
export function BufferFields({ buffer }: { buffer: BufferDefinition }): ReactElement {
  const { draft, plan, edit } = useEditor();
  const isStream = plan.buffers.get(buffer.id)?.kind === 'stream';
  const isParameter = getParameterBuffers(draft).includes(buffer);
  const changeBuffer = (changes: Partial<BufferDefinition>): void =>
    void edit(updateBuffer(draft, buffer.id, changes), `${buffer.id}:${Object.keys(changes)}`);
  return (
    <>
      <TextField label="Name" value={buffer.name} onChangeText={(name) => changeBuffer({ name })} />
      <FieldRow>
        <TextField
          label="Unit"
          value={buffer.unit}
          onChangeText={(unit) => changeBuffer({ unit })}
          autoCapitalize="none"
          autoCorrect={false}
        />
        {isStream && (
          <NumberField
            label="Values to keep"
            caption="0 keeps them all."
            isInteger
            min={0}
            max={MAX_BUFFER_LENGTH}
            value={buffer.maxLength}
            onChange={(maxLength) => changeBuffer({ maxLength })}
          />
        )}
        {isParameter && (
          <NumberField
            label="Starts at"
            value={buffer.initialValue}
            onChange={(initialValue) => changeBuffer({ initialValue })}
          />
        )}
      </FieldRow>
    </>
  );
}
