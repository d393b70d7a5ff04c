import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from './Button';
import type { Option } from './SegmentedControl';
import { Text } from './Text';
import { RADIUS, SPACING, usePalette } from './theme';

interface ChipsProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value | null;
  onChange(value: NoInfer<Value>): void;
}

/** One choice among more options than fit a segmented control. */
export function Chips<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: ChipsProps<Value>): ReactElement {
  const palette = usePalette();
  return (
    <View role="radiogroup" aria-label={label} style={styles.chips}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Button
            key={option.value}
            role="radio"
            label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.chip, { backgroundColor: isSelected ? palette.text : palette.fill }]}
          >
            <Text variant="label" tone={isSelected ? 'onAccent' : 'text'}>
              {option.label}
            </Text>
          </Button>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  chip: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 14,
    borderRadius: RADIUS.full,
  },
});
