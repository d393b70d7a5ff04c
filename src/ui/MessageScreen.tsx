import type { ComponentProps, ReactElement } from 'react';
import { ActivityIndicator, ScrollView, StyleSheet } from 'react-native';
import { EmptyState } from './EmptyState';
import { Screen } from './Screen';
import { SPACING, usePalette } from './theme';

/** A whole screen that only explains a state, such as a missing experiment. */
export function MessageScreen(props: ComponentProps<typeof EmptyState>): ReactElement {
  return (
    <Screen>
      <ScrollView contentContainerStyle={styles.centered}>
        <EmptyState {...props} />
      </ScrollView>
    </Screen>
  );
}

export function LoadingScreen(): ReactElement {
  const palette = usePalette();
  return (
    <Screen>
      <ActivityIndicator aria-label="Loading" color={palette.accent} style={styles.centered} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  centered: { flexGrow: 1, justifyContent: 'center', padding: SPACING.lg },
});
