import type { ReactElement } from 'react';
import { Select } from '@/ui/Select';
import { useEditor } from '../EditorContext';

interface BufferSelectProps {
  label: string;
  bufferIds: readonly string[];
  /** The chosen buffer id, or `null` for `noneLabel`. */
  value: string | null;
  /** Offers a choice that stands for no buffer. */
  noneLabel?: string;
  onChange(bufferId: string | null): void;
}

export function BufferSelect(props: BufferSelectProps): ReactElement {
  const { label, bufferIds, value, noneLabel, onChange } = props;
  const options = useBufferOptions(bufferIds, value);
  return (
    <Select
      label={label}
      options={noneLabel ? [{ value: '', label: noneLabel }, ...options] : options}
      value={value ?? ''}
      onChange={(bufferId) => onChange(bufferId || null)}
      disabled={options.length === 0 && !noneLabel}
    />
  );
}

/** Includes `chosenId` even if it no longer fits, so that the user sees what is wrong. */
export function useBufferOptions(
  bufferIds: readonly string[],
  chosenId: string | null,
): { value: string; label: string }[] {
  const { names } = useEditor();
  return [...new Set([...bufferIds, chosenId ?? ''])].flatMap((value) => {
    const label = names.get(value);
    return label === undefined ? [] : [{ value, label }];
  });
}
