import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getTint } from './palette';
import { Text } from './Text';
import { FONTS, RADIUS, SPACING, usePalette } from './theme';

interface BadgeProps {
  label: string;
  tone?: 'secondaryText' | 'accent' | 'success' | 'warning' | 'danger';
  /** Makes the badge a larger status pill. */
  icon?: LucideIcon;
}

export function Badge({ label, tone = 'secondaryText', icon: Icon }: BadgeProps): ReactElement {
  const palette = usePalette();
  const backgroundColor = tone === 'secondaryText' ? palette.fill : getTint(palette[tone]);
  return (
    <View style={[styles.badge, Icon && styles.pill, { backgroundColor }]}>
      {Icon && <Icon size={14} color={palette[tone]} />}
      <Text variant={Icon ? 'caption' : 'tiny'} tone={tone} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    maxWidth: '100%',
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.sm,
  },
  pill: { paddingVertical: 3, paddingRight: 10, borderRadius: RADIUS.md },
  label: { flexShrink: 1, fontFamily: FONTS.semibold },
});
