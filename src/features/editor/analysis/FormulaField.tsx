import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { type ReactElement, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { listBufferIds } from '@/core/editor/bufferChoices';
import { getPartMessages } from '@/core/editor/checkDraft';
import { quoteName } from '@/core/editor/formulaText';
import { getFormulaText, listUnknownVariables, setFormulaText } from '@/core/editor/stepEdits';
import { addSlider } from '@/core/editor/viewEdits';
import type { StepDefinition } from '@/core/experiment/schema';
import { MAX_FORMULA_LENGTH } from '@/core/formula/parseFormula';
import { Button } from '@/ui/Button';
import { Text } from '@/ui/Text';
import { TextButton } from '@/ui/TextButton';
import { TextField } from '@/ui/TextField';
import { RADIUS, SPACING } from '@/ui/theme';
import { Chip } from '../Chip';
import { useEditor } from '../EditorContext';

const NEW_SLIDER = { initialValue: 1, min: 0, max: 10 };

interface FormulaFieldProps {
  step: StepDefinition;
  label: string;
  caption: string;
}

/** A formula in visible names, with a button for each name that it can use. */
export function FormulaField({ step, label, caption }: FormulaFieldProps): ReactElement {
  const { draft, names, issues, edit } = useEditor();
  /** As typed: converting it on each keystroke would move the cursor. */
  const [typedText, setTypedText] = useState<string | null>(null);
  const selection = useRef<{ start: number; end: number } | null>(null);
  const text = typedText ?? getFormulaText(draft, step);
  const bufferIds = listBufferIds(draft, draft.steps.indexOf(step));
  const errorMessage = getPartMessages(issues, { type: 'step', id: step.id }).join('\n');
  const [unknownName] = listUnknownVariables(step);

  function changeText(changed: string): void {
    if (edit(setFormulaText(draft, step.id, changed), `${step.id}:formula`)) setTypedText(changed);
  }

  function insertName(name: string): void {
    const { start, end } = selection.current ?? { start: text.length, end: text.length };
    const head = text.slice(0, start) + quoteName(name);
    selection.current = { start: head.length, end: head.length };
    changeText(head + text.slice(end));
  }

  return (
    <View style={styles.field}>
      <TextField
        label={label}
        caption={caption}
        error={text === '' ? null : errorMessage}
        value={text}
        onChangeText={changeText}
        onSelectionChange={({ nativeEvent }) => (selection.current = nativeEvent.selection)}
        maxLength={MAX_FORMULA_LENGTH}
        autoCapitalize="none"
        autoCorrect={false}
        multiline
        style={styles.input}
      />
      {bufferIds.length > 0 && <Text variant="label">Tap a name to insert it</Text>}
      <View style={styles.names}>
        {bufferIds.map((id) => {
          const name = names.get(id) ?? id;
          return (
            <Button
              key={id}
              label={`Insert ${name}`}
              onPress={() => insertName(name)}
              style={styles.nameButton}
            >
              <Chip isResult label={name} />
            </Button>
          );
        })}
      </View>
      {unknownName && (
        <TextButton
          label={`Add a slider for “${unknownName}”`}
          icon={SlidersHorizontal}
          variant="secondary"
          onPress={() => edit(addSlider(draft, { ...NEW_SLIDER, name: unknownName })[0])}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.sm },
  input: { minHeight: 64 },
  names: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6, marginTop: -SPACING.sm },
  nameButton: { maxWidth: '100%', justifyContent: 'center', borderRadius: RADIUS.sm },
});
