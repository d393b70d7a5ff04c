import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button, type ButtonProps } from './Button';
import { Text } from './Text';
import { RADIUS, usePalette } from './theme';

interface ToolbarButtonProps extends Omit<ButtonProps, 'children' | 'style'> {
  icon: LucideIcon;
  /** Shows that the button's feature is switched on. */
  isActive?: boolean;
}

export function ToolbarButton({
  icon: Icon,
  isActive,
  ...props
}: ToolbarButtonProps): ReactElement {
  const palette = usePalette();
  const tone = isActive ? 'accent' : 'text';
  return (
    <Button style={styles.button} {...props}>
      <Icon size={21} color={palette[tone]} />
      <Text
        variant="tiny"
        tone={tone}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.15}
      >
        {props.label}
      </Text>
    </Button>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    maxWidth: 72,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 3,
    borderRadius: RADIUS.md,
  },
});
