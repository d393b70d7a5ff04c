import Info from 'lucide-react-native/icons/info';
import { createElement, type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { RunSource } from '@/core/session/RunSource';
import { IconButton } from '@/ui/IconButton';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { RADIUS, SPACING, usePalette } from '@/ui/theme';
import { ExperimentActions } from '../myExperiments/ExperimentActions';
import { DRAWINGS } from './drawings';
import { SensorRates } from './SensorRates';

/** The header's info button, and the sheet with the experiment's guide and delivered rates. */
export function InfoButton({ source }: { source: RunSource }): ReactElement {
  const palette = usePalette();
  const [isOpen, setIsOpen] = useState(false);
  const { experiment } = source.run;
  const { guide, title, description, inputs } = experiment;
  const drawing = DRAWINGS.get(guide?.drawing ?? '');
  const closeSheet = (): void => setIsOpen(false);
  return (
    <>
      <IconButton label="About this experiment" icon={Info} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title={title} onClose={closeSheet}>
          {description !== '' && <Text tone="secondaryText">{description}</Text>}
          {drawing && createElement(drawing)}
          {guide?.setup ? (
            <Section title="Set-up">
              <Text>{guide.setup}</Text>
            </Section>
          ) : null}
          {guide?.steps.length ? (
            <Section title="What to do">
              {guide.steps.map((step, index) => (
                <View key={index} style={styles.step}>
                  <View style={[styles.stepNumber, { backgroundColor: palette.fill }]}>
                    <Text variant="tiny">{index + 1}</Text>
                  </View>
                  <Text style={styles.stepText}>{step}</Text>
                </View>
              ))}
            </Section>
          ) : null}
          {guide?.physics ? (
            <Section title="The physics">
              <Text>{preventFormulaBreaks(guide.physics)}</Text>
            </Section>
          ) : null}
          {inputs.length > 0 && (
            <Section title="Delivered rate">
              <SensorRates source={source} />
            </Section>
          )}
          <ExperimentActions experiment={experiment} onNavigate={closeSheet} />
        </Sheet>
      )}
    </>
  );
}

/** Replaces the spaces around `·` and `/` with no-break spaces. */
function preventFormulaBreaks(text: string): string {
  return text.replace(/ ([·/]) /g, '\u00A0$1\u00A0');
}

function Section({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <View style={styles.section}>
      <Text role="heading" variant="row">
        {title}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm },
  step: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.md },
  stepNumber: {
    minWidth: 22,
    minHeight: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
  },
  stepText: { flex: 1 },
});
