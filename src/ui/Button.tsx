import { type ReactElement, type ReactNode, useContext } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';
import { HapticsContext } from './haptics';
import { MIN_TOUCH_SIZE, usePalette } from './theme';

export interface ButtonProps extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  /** The accessible name. */
  label: string;
  onPress(): void;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The only pressable of the app: it gives every press its highlight and haptic tap. */
export function Button({ label, onPress, style, children, ...props }: ButtonProps): ReactElement {
  const palette = usePalette();
  const playHaptic = useContext(HapticsContext);

  function handlePress(): void {
    // The action comes first, so that Pause stops sampling before the tap shakes the sensors.
    onPress();
    playHaptic?.();
  }

  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={handlePress}
      style={[styles.button, props.disabled && styles.disabled, style]}
      {...props}
    >
      {({ pressed }) => (
        <>
          {children}
          {pressed && <View style={[styles.highlight, { backgroundColor: palette.text }]} />}
        </>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE, overflow: 'hidden' },
  disabled: { opacity: 0.45 },
  highlight: { position: 'absolute', inset: 0, opacity: 0.16, pointerEvents: 'none' },
});
