import type { ReactElement } from 'react';
import { getOptionValues } from '@/core/display/readouts';
import { updateElement } from '@/core/editor/viewEdits';
import type { ViewElement } from '@/core/experiment/elementSchema';
import { SegmentedControl } from '@/ui/SegmentedControl';
import { TextField } from '@/ui/TextField';
import { useEditor } from '../EditorContext';
import { FieldGroup, FieldRow } from '../fields/FieldGroup';
import { AddEntryButton, RemovableRow, removeEntry, replaceEntry } from '../fields/ListField';
import { NumberField } from '../fields/NumberField';

const TONE_OPTIONS = [
  { value: 'neutral', label: 'Neutral' },
  { value: 'good', label: 'Good' },
  { value: 'warning', label: 'Warning' },
] as const;

interface OptionFieldsProps {
  element: ViewElement;
  title: string;
}

/** A dropdown's choices, or the words that a status or a value shows for 0, 1, 2 and so on. */
export function OptionFields({ element, title }: OptionFieldsProps): ReactElement | null {
  const { draft, edit } = useEditor();
  const { id, type, options } = element;
  if (type === 'info' && element.bindings.length === 0) return null;
  const optionValues = getOptionValues(element);
  const optionTones = options.map((_, index) => element.optionTones[index] ?? 'neutral');
  const optionDetails = options.map((_, index) => element.optionDetails[index] ?? '');

  function changeEntry<Entry>(key: string, entries: Entry[], index: number, entry: Entry): void {
    const changes = { [key]: replaceEntry(entries, index, entry) };
    edit(updateElement(draft, id, changes), `${id}:${key}:${index}`);
  }

  function removeOption(index: number): void {
    const changes = {
      options: removeEntry(options, index),
      optionValues: type === 'dropdown' ? removeEntry(optionValues, index) : [],
      optionTones: removeEntry(element.optionTones, index),
      optionDetails: removeEntry(element.optionDetails, index),
    };
    edit(updateElement(draft, id, changes));
  }

  function addOption(): void {
    const nextValue = Math.max(-1, ...optionValues) + 1;
    const changes = {
      options: [...options, ''],
      optionValues: type === 'dropdown' ? [...optionValues, nextValue] : [],
    };
    edit(updateElement(draft, id, changes));
  }

  return (
    <FieldGroup title={title}>
      {options.map((option, index) => {
        const name = type === 'dropdown' ? `Choice ${index + 1}` : `Words for ${index}`;
        return (
          <RemovableRow key={index} name={name} onRemove={() => removeOption(index)}>
            <FieldRow>
              <TextField
                label={name}
                value={option}
                onChangeText={(text) => changeEntry('options', options, index, text)}
              />
              {type === 'dropdown' && (
                <NumberField
                  label={`Number ${index + 1}`}
                  value={optionValues[index]}
                  onChange={(value) => changeEntry('optionValues', optionValues, index, value)}
                />
              )}
            </FieldRow>
            {type === 'info' && (
              <>
                <TextField
                  label={`Explanation for ${index}`}
                  value={optionDetails[index]}
                  onChangeText={(text) => changeEntry('optionDetails', optionDetails, index, text)}
                />
                <SegmentedControl
                  label={`Colour for ${index}`}
                  options={TONE_OPTIONS}
                  value={optionTones[index]}
                  onChange={(tone) => changeEntry('optionTones', optionTones, index, tone)}
                />
              </>
            )}
          </RemovableRow>
        );
      })}
      <AddEntryButton
        label={type === 'dropdown' ? 'Add choice' : 'Add words'}
        onPress={addOption}
      />
    </FieldGroup>
  );
}
