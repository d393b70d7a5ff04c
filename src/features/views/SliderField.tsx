import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Input, type InputProps } from '@/ui/Input';
import { Text } from '@/ui/Text';
import { FONTS, SPACING, usePalette } from '@/ui/theme';
import { useWidth } from '@/ui/useWidth';

const DIGIT_WIDTH = 10.5;
const PADDING = 10;

interface SliderFieldProps extends InputProps {
  unit: string;
  /** The length of the longest value, which sets the width. */
  digitCount: number;
  isFocused: boolean;
}

/** A slider's value and unit in one box. The touch target is taller than the visible box. */
export function SliderField({
  unit,
  digitCount,
  isFocused,
  ...props
}: SliderFieldProps): ReactElement {
  const palette = usePalette();
  const { fontScale } = useWindowDimensions();
  const [unitWidth, onUnitLayout] = useWidth();
  const unitGap = unit === '' || unit === '°' ? 0 : SPACING.xs;
  const paddingRight = PADDING + unitWidth + unitGap;
  const width = PADDING + digitCount * DIGIT_WIDTH * Math.min(fontScale, 2) + paddingRight;
  const focusColor = isFocused ? palette.accent : palette.fill;
  const borderColor = props.isInvalid ? palette.danger : focusColor;
  return (
    <View style={styles.field}>
      {!props.readOnly && (
        <View style={[styles.box, { backgroundColor: palette.fill, borderColor }]} />
      )}
      <Input {...props} style={[styles.input, { width, paddingRight }]} />
      <View aria-hidden onLayout={onUnitLayout} style={styles.unit}>
        <Text variant="row" tone="secondaryText" numberOfLines={1}>
          {unit}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { justifyContent: 'center' },
  box: {
    position: 'absolute',
    left: 0,
    right: 0,
    top: 5,
    bottom: 5,
    borderRadius: 10,
    borderWidth: 2,
  },
  input: {
    position: 'relative',
    paddingLeft: 0,
    borderWidth: 0,
    backgroundColor: 'transparent',
    fontFamily: FONTS.semibold,
    fontVariant: ['tabular-nums'],
    textAlign: 'right',
  },
  unit: { position: 'absolute', right: PADDING, pointerEvents: 'none' },
});
