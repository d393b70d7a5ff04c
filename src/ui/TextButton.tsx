import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button, type ButtonProps } from './Button';
import { Text } from './Text';
import { RADIUS, SPACING, usePalette } from './theme';

const VARIANT_COLORS = {
  primary: { background: 'accent', tone: 'onAccent' },
  secondary: { background: 'fill', tone: 'text' },
  destructive: { background: 'danger', tone: 'onAccent' },
  plain: { background: null, tone: 'accent' },
} as const;

interface TextButtonProps extends Omit<ButtonProps, 'children'> {
  variant?: keyof typeof VARIANT_COLORS;
  icon?: LucideIcon;
}

export function TextButton({
  variant = 'primary',
  icon: Icon,
  style,
  ...props
}: TextButtonProps): ReactElement {
  const palette = usePalette();
  const { background, tone } = VARIANT_COLORS[variant];
  const variantStyle = background && [styles.filled, { backgroundColor: palette[background] }];
  return (
    <Button style={[styles.button, variantStyle, style]} {...props}>
      {Icon && <Icon size={18} color={palette[tone]} />}
      <Text variant="row" tone={tone} style={styles.label}>
        {props.label}
      </Text>
    </Button>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    padding: SPACING.sm,
    borderRadius: RADIUS.md,
  },
  filled: { minHeight: 48, paddingHorizontal: SPACING.lg },
  label: { flexShrink: 1, textAlign: 'center' },
});
