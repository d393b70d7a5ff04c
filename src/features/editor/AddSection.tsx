import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/ui/Card';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { TextButton } from '@/ui/TextButton';
import { SPACING } from '@/ui/theme';

interface AddSectionProps {
  /** The label of the button and the title of its sheet. */
  label: string;
  /** While the list is empty, the choices are shown in place under this question. */
  emptyState: { question: string; hint: string } | null;
  renderChoices(closeSheet: () => void): ReactNode;
}

/** The end of a tab's list, where the user adds to it. */
export function AddSection({ label, emptyState, renderChoices }: AddSectionProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = (): void => setIsOpen(false);
  if (emptyState) {
    return (
      <>
        <View style={styles.question}>
          <Text role="heading" variant="sheetTitle">
            {emptyState.question}
          </Text>
          <Text tone="secondaryText">{emptyState.hint}</Text>
        </View>
        <Card style={styles.choices}>{renderChoices(closeSheet)}</Card>
      </>
    );
  }
  return (
    <>
      <TextButton label={label} icon={Plus} variant="secondary" onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title={label} onClose={closeSheet}>
          <View style={[styles.choices, styles.sheetChoices]}>{renderChoices(closeSheet)}</View>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  question: { gap: SPACING.xs, paddingHorizontal: SPACING.xs, paddingTop: SPACING.sm },
  choices: { gap: SPACING.lg },
  sheetChoices: { paddingVertical: SPACING.sm },
});
