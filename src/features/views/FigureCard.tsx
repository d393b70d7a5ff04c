import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/ui/Card';
import { Text } from '@/ui/Text';
import { FONTS, SPACING } from '@/ui/theme';
import { Caption } from './Caption';

interface FigureCardProps {
  title: string;
  unit?: string;
  caption?: string;
  /** An icon button at the end of the title row. */
  action?: ReactNode;
  children: ReactNode;
}

/** The frame that graphs, tables and other large elements share. */
export function FigureCard({
  title,
  unit = '',
  caption = '',
  action,
  children,
}: FigureCardProps): ReactElement {
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Text variant="label" style={styles.title}>
          {title}
          <Text variant="label" tone="secondaryText" style={styles.unit}>
            {unit && ` ${unit}`}
          </Text>
        </Text>
        {action && <View style={styles.action}>{action}</View>}
      </View>
      {children}
      <Caption>{caption}</Caption>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 14 },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  title: { flex: 1 },
  unit: { fontFamily: FONTS.regular },
  action: { margin: -SPACING.md },
});
