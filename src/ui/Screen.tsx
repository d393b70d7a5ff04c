import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING, usePalette } from './theme';

/** The root of a route. Scrolling content adds `useBottomPadding` to clear the home indicator. */
export function Screen({ children }: { children: ReactNode }): ReactElement {
  const palette = usePalette();
  const { top, left, right } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[
        styles.screen,
        { backgroundColor: palette.background },
        { paddingTop: top, paddingLeft: left, paddingRight: right },
      ]}
    >
      {children}
    </KeyboardAvoidingView>
  );
}

export function useBottomPadding(): number {
  return useSafeAreaInsets().bottom + SPACING.lg;
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
