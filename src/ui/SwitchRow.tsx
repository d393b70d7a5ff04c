import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from './Button';
import { Text } from './Text';
import { RADIUS, SPACING, usePalette } from './theme';

interface SwitchRowProps {
  label: string;
  caption?: string;
  value: boolean;
  onChange(value: boolean): void;
  disabled?: boolean;
  /** `label` matches the sliders and dropdowns of a view. */
  labelVariant?: 'row' | 'label';
}

export function SwitchRow({
  label,
  caption,
  value,
  onChange,
  disabled,
  labelVariant = 'row',
}: SwitchRowProps): ReactElement {
  const palette = usePalette();
  const offColor = `${palette.secondaryText}66`;
  return (
    <Button
      role="switch"
      label={label}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <View style={styles.texts}>
        <Text variant={labelVariant}>{label}</Text>
        {caption ? (
          <Text variant="caption" tone="secondaryText">
            {caption}
          </Text>
        ) : null}
      </View>
      <View style={[styles.track, { backgroundColor: value ? palette.series[2] : offColor }]}>
        <View style={[styles.thumb, { alignSelf: value ? 'flex-end' : 'flex-start' }]} />
      </View>
    </Button>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    marginHorizontal: -SPACING.sm,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.sm,
  },
  texts: { flex: 1, gap: 2 },
  track: { width: 50, padding: 2, borderRadius: RADIUS.full },
  thumb: { width: 26, height: 26, borderRadius: RADIUS.full, backgroundColor: '#FFFFFF' },
});
