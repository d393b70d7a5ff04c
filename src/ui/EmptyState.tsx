import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { SPACING, usePalette } from './theme';

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  message: string;
  /** Actions, side by side. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, children }: EmptyStateProps): ReactElement {
  const palette = usePalette();
  return (
    <View style={styles.container}>
      <IconTile icon={icon} color={palette.secondaryText} />
      <Text variant="row" style={styles.text}>
        {title}
      </Text>
      <Text variant="caption" tone="secondaryText" style={styles.text}>
        {message}
      </Text>
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: SPACING.sm, padding: SPACING.sm },
  text: { textAlign: 'center', maxWidth: 320 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: SPACING.sm,
    marginTop: SPACING.sm,
  },
});
