import { type ReactElement, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { FONTS, MIN_TOUCH_SIZE, RADIUS, SPACING, usePalette } from './theme';

export interface InputProps extends TextInputProps {
  /** The accessible name. */
  label: string;
  isInvalid?: boolean;
}

/** A themed text box without a visible label; forms use `TextField`. */
export function Input({
  label,
  isInvalid,
  style,
  onFocus,
  onBlur,
  ...props
}: InputProps): ReactElement {
  const palette = usePalette();
  const [isFocused, setIsFocused] = useState(false);
  const focusColor = isFocused ? palette.accent : palette.fill;
  return (
    <TextInput
      aria-label={label}
      placeholderTextColor={palette.secondaryText}
      keyboardAppearance={palette.isDark ? 'dark' : 'light'}
      maxFontSizeMultiplier={2}
      onFocus={(event) => {
        setIsFocused(true);
        onFocus?.(event);
      }}
      onBlur={(event) => {
        setIsFocused(false);
        onBlur?.(event);
      }}
      style={[
        styles.input,
        props.multiline && styles.multiline,
        { color: palette.text, backgroundColor: palette.fill },
        { borderColor: isInvalid ? palette.danger : focusColor },
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.md,
    borderWidth: 2,
    outlineStyle: 'solid',
    outlineWidth: 0,
    fontFamily: FONTS.regular,
    fontSize: 16,
  },
  multiline: { minHeight: 88, textAlignVertical: 'top' },
});
