import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from './Button';
import { CheckboxRow } from './CheckboxRow';
import type { Option } from './SegmentedControl';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { RADIUS, SPACING, usePalette } from './theme';

interface SelectProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value | null;
  onChange(value: NoInfer<Value>): void;
  disabled?: boolean;
}

/** A labelled row that shows the current choice and opens the choices in a sheet. */
export function Select<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  disabled,
}: SelectProps<Value>): ReactElement {
  const palette = usePalette();
  const [isOpen, setIsOpen] = useState(false);
  const selectedLabel = options.find((option) => option.value === value)?.label ?? 'Choose';
  return (
    <View style={styles.row}>
      <Text variant="label" style={styles.label}>
        {label}
      </Text>
      <Button
        label={`${label}: ${selectedLabel}`}
        disabled={disabled}
        onPress={() => setIsOpen(true)}
        style={[styles.button, { backgroundColor: palette.fill }]}
      >
        <Text variant="row" numberOfLines={2} style={styles.label}>
          {selectedLabel}
        </Text>
        <ChevronDown size={18} color={palette.secondaryText} />
      </Button>
      {isOpen && (
        <Sheet title={label} onClose={() => setIsOpen(false)}>
          <View role="radiogroup" aria-label={label}>
            {options.map((option) => (
              <CheckboxRow
                key={option.value}
                role="radio"
                label={option.label}
                isChecked={option.value === value}
                onChange={() => {
                  setIsOpen(false);
                  onChange(option.value);
                }}
              />
            ))}
          </View>
        </Sheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.md,
  },
  label: { flexShrink: 1 },
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    maxWidth: '66%',
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.md,
  },
});
