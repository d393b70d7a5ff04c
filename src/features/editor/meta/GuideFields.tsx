import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Experiment } from '@/core/experiment/schema';
import { findBuiltInExperiment } from '@/experiments';
import { Select } from '@/ui/Select';
import { Text } from '@/ui/Text';
import { TextField } from '@/ui/TextField';
import { DRAWINGS } from '../../guide/drawings';
import { useEditor } from '../EditorContext';
import { AddEntryButton, RemovableRow, removeEntry, replaceEntry } from '../fields/ListField';

type Guide = NonNullable<Experiment['guide']>;

const EMPTY_GUIDE: Guide = { drawing: '', setup: '', steps: [], physics: '' };

/** The contents of the experiment's info sheet. */
export function GuideFields(): ReactElement {
  const { draft, edit } = useEditor();
  const guide = draft.guide ?? EMPTY_GUIDE;
  const { steps } = guide;
  const drawingOptions = [...DRAWINGS.keys()].map((value) => ({
    value,
    label: findBuiltInExperiment(value)?.title ?? value,
  }));
  const changeGuide = (changes: Partial<Guide>, mergeKey?: string): void =>
    void edit({ ...draft, guide: { ...guide, ...changes } }, mergeKey);
  return (
    <>
      <View>
        <Text role="heading" variant="row">
          Guide
        </Text>
        <Text variant="caption" tone="secondaryText">
          Optional. Your class finds it behind the info button.
        </Text>
      </View>
      <TextField
        label="Set-up"
        multiline
        value={guide.setup}
        onChangeText={(setup) => changeGuide({ setup }, 'guide:setup')}
      />
      <Select
        label="Drawing"
        options={[{ value: '', label: 'None' }, ...drawingOptions]}
        value={guide.drawing}
        onChange={(drawing) => changeGuide({ drawing })}
      />
      {steps.map((step, index) => (
        <RemovableRow
          key={index}
          name={`instruction ${index + 1}`}
          onRemove={() => changeGuide({ steps: removeEntry(steps, index) })}
        >
          <TextField
            label={`Instruction ${index + 1}`}
            multiline
            value={step}
            onChangeText={(text) =>
              changeGuide({ steps: replaceEntry(steps, index, text) }, `guide:step:${index}`)
            }
          />
        </RemovableRow>
      ))}
      <AddEntryButton
        label="Add instruction"
        onPress={() => changeGuide({ steps: [...steps, ''] })}
      />
      <TextField
        label="The physics"
        multiline
        value={guide.physics}
        onChangeText={(physics) => changeGuide({ physics }, 'guide:physics')}
      />
    </>
  );
}
