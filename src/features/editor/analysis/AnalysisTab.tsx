import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { moveItem } from '@/core/editor/draft';
import { getFormulaText } from '@/core/editor/stepEdits';
import type { StepDefinition } from '@/core/experiment/schema';
import { findOperation } from '@/core/operations/registry';
import { Text } from '@/ui/Text';
import { RADIUS, usePalette } from '@/ui/theme';
import { AddSection } from '../AddSection';
import { Chip } from '../Chip';
import { useEditor } from '../EditorContext';
import { PartCard } from '../PartCard';
import { LiveResult } from '../preview/LiveResult';
import { Toolbox } from './Toolbox';

const EMPTY_STATE = {
  question: 'What should be calculated?',
  hint: 'Pick a first step. To show only the raw data, go straight to Views.',
};

export function AnalysisTab(): ReactElement {
  const { draft } = useEditor();
  return (
    <>
      {draft.steps.map((step, index) => (
        <StepCard key={step.id} step={step} index={index} />
      ))}
      <AddSection
        label="Add step"
        emptyState={draft.steps.length === 0 ? EMPTY_STATE : null}
        renderChoices={(closeSheet) => <Toolbox onChoose={closeSheet} />}
      />
    </>
  );
}

function StepCard({ step, index }: { step: StepDefinition; index: number }): ReactElement {
  const palette = usePalette();
  const { draft, names } = useEditor();
  const outputIds = step.outputs.filter(Boolean);
  const operandLabels =
    step.op === 'formula'
      ? [getFormulaText(draft, step)]
      : step.inputs.map((operand) => names.get(operand) ?? operand);
  return (
    <PartCard
      part={{ type: 'step', id: step.id }}
      leading={
        <View style={[styles.number, { backgroundColor: palette.fill }]}>
          <Text variant="tiny">{index + 1}</Text>
        </View>
      }
      title={findOperation(step.op)?.name ?? step.op}
      order={{
        index,
        count: draft.steps.length,
        move: (offset) => ({ ...draft, steps: moveItem(draft.steps, step.id, offset) }),
      }}
      chips={
        <>
          {operandLabels.map((label, operandIndex) => (
            <Chip key={operandIndex} label={label || '?'} />
          ))}
          <Text tone="secondaryText">→</Text>
          {outputIds.map((id) => (
            <Chip key={id} isResult label={names.get(id) ?? id} />
          ))}
        </>
      }
    >
      <LiveResult bufferIds={outputIds} colorIndex={3} />
    </PartCard>
  );
}

const styles = StyleSheet.create({
  number: {
    minWidth: 22,
    minHeight: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
  },
});
