import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from './Button';
import { Text } from './Text';
import { FONTS, RADIUS, SPACING, usePalette } from './theme';

interface CheckboxRowProps {
  label: string;
  /** Secondary text on the right. */
  detail?: string;
  isChecked: boolean;
  onChange(isChecked: boolean): void;
  /** `radio` marks one choice among several. */
  role?: 'checkbox' | 'radio';
}

export function CheckboxRow({
  label,
  detail,
  isChecked,
  onChange,
  role = 'checkbox',
}: CheckboxRowProps): ReactElement {
  const palette = usePalette();
  const boxColors = isChecked
    ? { backgroundColor: palette.accent, borderColor: palette.accent }
    : { borderColor: palette.secondaryText };
  return (
    <Button
      role={role}
      label={label}
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      style={styles.row}
    >
      <View style={[styles.box, role === 'radio' && styles.round, boxColors]}>
        {isChecked && <Check size={15} strokeWidth={3} color={palette.onAccent} />}
      </View>
      <Text variant="row" style={styles.label}>
        {label}
      </Text>
      {detail ? (
        <Text tone="secondaryText" isNumeric>
          {detail}
        </Text>
      ) : null}
    </Button>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, minHeight: 48 },
  box: {
    width: 22,
    height: 22,
    borderWidth: 2,
    borderRadius: 6,
    alignItems: 'center',
    justifyContent: 'center',
  },
  round: { borderRadius: RADIUS.full },
  label: { flex: 1, fontFamily: FONTS.medium, paddingVertical: SPACING.sm },
});
