import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatTitleUnit } from '@/core/display/readouts';
import { Card } from '@/ui/Card';
import { Text } from '@/ui/Text';
import { FONTS, SPACING } from '@/ui/theme';
import { Caption } from './Caption';

interface FigureCardProps {
  title: string;
  unit?: string;
  caption?: string;
  /** Shares the title's line if there is room. */
  legend?: ReactNode;
  /** The card's share of the height that its view leaves unused. */
  growWeight?: number;
  /** An icon button at the end of the title row. */
  action?: ReactNode;
  children: ReactNode;
}

/** The frame that graphs, tables and other large elements share. */
export function FigureCard({
  title,
  unit = '',
  caption = '',
  legend,
  growWeight = 0,
  action,
  children,
}: FigureCardProps): ReactElement {
  return (
    <Card style={[styles.card, { flexGrow: growWeight }]}>
      <View style={styles.header}>
        <View style={styles.heading}>
          <Text variant="label" style={styles.title}>
            {title}
            <Text variant="label" tone="secondaryText" style={styles.unit}>
              {unit && ` ${formatTitleUnit(unit)}`}
            </Text>
          </Text>
          {legend}
        </View>
        {action && <View style={styles.action}>{action}</View>}
      </View>
      {children}
      <Caption>{caption}</Caption>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 14 },
  header: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.lg },
  heading: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
    rowGap: SPACING.xs,
  },
  title: { flexShrink: 1 },
  unit: { fontFamily: FONTS.regular },
  action: { margin: -SPACING.md },
});
