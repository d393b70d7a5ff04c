import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Button } from './Button';
import { Text } from './Text';
import { FONTS, LARGE_FONT_SCALE, RADIUS, SPACING, usePalette } from './theme';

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
  const isStacked = useWindowDimensions().fontScale >= LARGE_FONT_SCALE;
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
      <View style={[styles.texts, !isStacked && styles.inlineTexts]}>
        <Text variant="row" style={styles.label}>
          {label}
        </Text>
        {detail ? (
          <Text tone="secondaryText" isNumeric style={styles.detail}>
            {detail}
          </Text>
        ) : null}
      </View>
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
  texts: { flex: 1, paddingVertical: SPACING.sm },
  inlineTexts: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.md,
  },
  detail: { flexShrink: 0 },
  label: { flexShrink: 1, fontFamily: FONTS.medium },
});
