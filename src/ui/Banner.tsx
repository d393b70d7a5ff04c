import type { LucideIcon } from 'lucide-react-native';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from './Card';
import { IconButton } from './IconButton';
import { getTint } from './palette';
import { Text } from './Text';
import { RADIUS, SPACING, usePalette } from './theme';

interface BannerProps {
  icon: LucideIcon;
  title: string;
  message?: string;
  tone?: 'warning' | 'accent' | 'danger' | 'success';
  onDismiss?(): void;
  /** Actions. */
  children?: ReactNode;
}

export function Banner({
  icon: Icon,
  title,
  message,
  tone = 'warning',
  onDismiss,
  children,
}: BannerProps): ReactElement {
  const color = usePalette()[tone];
  return (
    <Card role="alert">
      <View style={[styles.tint, { backgroundColor: getTint(color) }]} />
      <View style={styles.header}>
        <Icon size={20} color={color} />
        <Text variant="row" style={styles.title}>
          {title}
        </Text>
        {onDismiss && (
          <IconButton
            label="Dismiss"
            icon={X}
            variant="quiet"
            onPress={onDismiss}
            style={styles.dismissButton}
          />
        )}
      </View>
      {message ? <Text>{message}</Text> : null}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  tint: { position: 'absolute', inset: 0, borderRadius: RADIUS.lg, pointerEvents: 'none' },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  title: { flex: 1 },
  dismissButton: { margin: -SPACING.md },
});
