import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/ui/IconButton';
import { TextButton } from '@/ui/TextButton';
import { SPACING } from '@/ui/theme';

interface RemovableRowProps {
  /** Names the entry for the remove button. */
  name: string;
  /** `null` hides the remove button. */
  onRemove: (() => void) | null;
  children: ReactNode;
}

/** One entry of a list in a form. */
export function RemovableRow({ name, onRemove, children }: RemovableRowProps): ReactElement {
  return (
    <View style={styles.row}>
      <View style={styles.content}>{children}</View>
      {onRemove && (
        <IconButton
          label={`Remove ${name}`}
          icon={X}
          variant="quiet"
          onPress={onRemove}
          style={styles.removeButton}
        />
      )}
    </View>
  );
}

export function AddEntryButton({
  label,
  onPress,
}: {
  label: string;
  onPress(): void;
}): ReactElement {
  return (
    <TextButton
      label={label}
      variant="plain"
      icon={Plus}
      onPress={onPress}
      style={styles.addButton}
    />
  );
}

export function replaceEntry<Entry>(
  entries: readonly Entry[],
  index: number,
  entry: Entry,
): Entry[] {
  return [...entries.slice(0, index), entry, ...entries.slice(index + 1)];
}

export function removeEntry<Entry>(entries: readonly Entry[], index: number): Entry[] {
  return entries.filter((_, entryIndex) => entryIndex !== index);
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  content: { flex: 1, gap: SPACING.sm },
  removeButton: { marginRight: -SPACING.md },
  addButton: {
    alignSelf: 'flex-start',
    marginHorizontal: -SPACING.sm,
    marginVertical: -SPACING.xs,
  },
});
