import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button, type ButtonProps } from './Button';
import { RADIUS, usePalette } from './theme';

const VARIANT_COLORS = {
  primary: { background: 'accent', color: 'onAccent', size: 22 },
  secondary: { background: 'fill', color: 'text', size: 20 },
  plain: { background: null, color: 'text', size: 24 },
  quiet: { background: null, color: 'secondaryText', size: 18 },
} as const;

interface IconButtonProps extends Omit<ButtonProps, 'children'> {
  icon: LucideIcon;
  variant?: keyof typeof VARIANT_COLORS;
}

export function IconButton({
  icon: Icon,
  variant = 'plain',
  style,
  ...props
}: IconButtonProps): ReactElement {
  const palette = usePalette();
  const { background, color, size } = VARIANT_COLORS[variant];
  return (
    <Button
      style={[styles.button, background && { backgroundColor: palette[background] }, style]}
      {...props}
    >
      <Icon size={size} color={palette[color]} />
    </Button>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.full },
});
