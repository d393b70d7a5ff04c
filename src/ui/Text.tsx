import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps, StyleSheet } from 'react-native';
import { FONTS, usePalette } from './theme';

export type TextVariant = keyof typeof variantStyles;
export type TextTone =
  'text' | 'secondaryText' | 'accent' | 'danger' | 'success' | 'warning' | 'onAccent';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  tone?: TextTone;
  /** Uses tabular figures, so that changing digits do not move the text. */
  isNumeric?: boolean;
}

/** Text that is already large, or sits in a fixed space, grows less with the system text size. */
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  result: 1.2,
  title: 1.4,
  readout: 1.5,
  sheetTitle: 1.6,
  heading: 1.5,
  tiny: 1.4,
};

export function Text({
  variant = 'body',
  tone = 'text',
  isNumeric = false,
  style,
  ...props
}: TextProps): ReactElement {
  const palette = usePalette();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? 2}
      style={[variantStyles[variant], { color: palette[tone] }, isNumeric && styles.numeric, style]}
      {...props}
    />
  );
}

const variantStyles = StyleSheet.create({
  result: { fontFamily: FONTS.bold, fontSize: 54, lineHeight: 62, letterSpacing: -1.5 },
  title: { fontFamily: FONTS.bold, fontSize: 30, lineHeight: 38, letterSpacing: -0.8 },
  readout: { fontFamily: FONTS.bold, fontSize: 27, lineHeight: 34, letterSpacing: -0.4 },
  sheetTitle: { fontFamily: FONTS.bold, fontSize: 21, lineHeight: 28, letterSpacing: -0.3 },
  heading: { fontFamily: FONTS.semibold, fontSize: 17, lineHeight: 22, letterSpacing: -0.2 },
  row: { fontFamily: FONTS.semibold, fontSize: 16, lineHeight: 21, letterSpacing: -0.1 },
  body: { fontFamily: FONTS.regular, fontSize: 15, lineHeight: 22 },
  label: { fontFamily: FONTS.semibold, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18 },
  tiny: { fontFamily: FONTS.medium, fontSize: 11, lineHeight: 14 },
});

const styles = StyleSheet.create({ numeric: { fontVariant: ['tabular-nums'] } });
