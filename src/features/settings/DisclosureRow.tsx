import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/ui/Button';
import { Text } from '@/ui/Text';
import { RADIUS, SPACING, usePalette } from '@/ui/theme';

interface DisclosureRowProps {
  label: string;
  value?: string;
  onPress(): void;
}

/** A row of a card that opens a sheet or a screen. */
export function DisclosureRow({ label, value, onPress }: DisclosureRowProps): ReactElement {
  const palette = usePalette();
  return (
    <Button label={value ? `${label}, ${value}` : label} onPress={onPress} style={styles.row}>
      <Text variant="row" style={styles.label}>
        {label}
      </Text>
      <Text tone="secondaryText" isNumeric style={styles.value}>
        {value}
      </Text>
      <ChevronRight size={18} color={palette.secondaryText} />
    </Button>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    marginHorizontal: -SPACING.sm,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.sm,
  },
  label: { flex: 1 },
  value: { maxWidth: '45%', textAlign: 'right' },
});
