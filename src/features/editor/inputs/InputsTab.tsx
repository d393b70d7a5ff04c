import Hash from 'lucide-react-native/icons/hash';
import Speaker from 'lucide-react-native/icons/speaker';
import type { ReactElement } from 'react';
import { getParameterBuffers } from '@/core/editor/bufferEdits';
import type { Draft, DraftPart } from '@/core/editor/draft';
import { addAudioOutput, addConstant, addInput } from '@/core/editor/inputEdits';
import { INPUT_KIND_DESCRIPTORS, INPUT_KINDS } from '@/core/experiment/inputKinds';
import { getExperimentIcon } from '@/ui/experimentIcons';
import { usePalette } from '@/ui/theme';
import { useMissingInputKinds } from '../../home/useMissingInputKinds';
import { AddSection } from '../AddSection';
import { ChoiceRow } from '../ChoiceRow';
import { useEditor } from '../EditorContext';
import { INPUT_APPEARANCES } from './inputAppearances';
import { AudioOutputCard, InputCard, ParameterCard } from './InputCards';

const EMPTY_STATE = {
  question: 'What do you want to measure?',
  hint: 'Pick a sensor to start. You can add more later.',
};

export function InputsTab(): ReactElement {
  const { draft } = useEditor();
  const parameters = getParameterBuffers(draft);
  const isEmpty = draft.inputs.length === 0 && !draft.audioOutput && parameters.length === 0;
  return (
    <>
      {draft.inputs.map((input) => (
        <InputCard key={input.id} input={input} />
      ))}
      {draft.audioOutput && <AudioOutputCard audioOutput={draft.audioOutput} />}
      {parameters.map((buffer) => (
        <ParameterCard key={buffer.id} buffer={buffer} />
      ))}
      <AddSection
        label="Add input"
        emptyState={isEmpty ? EMPTY_STATE : null}
        renderChoices={(closeSheet) => <InputChoices onChoose={closeSheet} />}
      />
    </>
  );
}

function InputChoices({ onChoose }: { onChoose(): void }): ReactElement {
  const palette = usePalette();
  const { draft, edit, openPart } = useEditor();
  const missingKinds = useMissingInputKinds();

  function applyChoice(editedDraft: Draft, partToOpen: DraftPart | null): void {
    onChoose();
    if (edit(editedDraft)) openPart(partToOpen);
  }

  function chooseConstant(): void {
    const [editedDraft, id] = addConstant(draft);
    applyChoice(editedDraft, { type: 'parameter', id });
  }

  return (
    <>
      {INPUT_KINDS.map((kind) => {
        const { icon, help } = INPUT_APPEARANCES[kind];
        const isMissing = missingKinds.includes(kind);
        return (
          <ChoiceRow
            key={kind}
            icon={getExperimentIcon(icon)}
            color={isMissing ? palette.secondaryText : palette.accent}
            title={INPUT_KIND_DESCRIPTORS[kind].sensorName}
            caption={isMissing ? `${help}. Not on this phone.` : help}
            onPress={() => applyChoice(addInput(draft, kind), null)}
          />
        );
      })}
      {!draft.audioOutput && (
        <ChoiceRow
          icon={Speaker}
          color={palette.series[3]}
          title="Sound output"
          caption="Plays a tone or a chirp while you measure"
          onPress={() => applyChoice(addAudioOutput(draft), { type: 'audioOutput' })}
        />
      )}
      <ChoiceRow
        icon={Hash}
        color={palette.series[2]}
        title="Constant"
        caption="A named number for your formulas"
        onPress={chooseConstant}
      />
    </>
  );
}
