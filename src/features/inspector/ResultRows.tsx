import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatSignificant, NO_VALUE } from '@/core/display/formatNumber';
import { Card } from '@/ui/Card';
import { Divider } from '@/ui/Divider';
import { Text } from '@/ui/Text';
import { SPACING } from '@/ui/theme';

const SIGNIFICANT_DIGIT_COUNT = 5;

interface ResultRowsProps {
  rows: readonly (readonly [label: string, value: string])[];
  /** Dims values that are being recomputed. */
  isOutdated?: boolean;
}

export function ResultRows({ rows, isOutdated = false }: ResultRowsProps): ReactElement {
  return (
    <Card style={styles.card}>
      {rows.map(([label, value], index) => (
        <Fragment key={label}>
          {index > 0 && <Divider />}
          <View accessible role="img" aria-label={`${label}: ${value}`} style={styles.row}>
            <Text tone="secondaryText">{label}</Text>
            <Text variant="row" tone={isOutdated ? 'secondaryText' : 'text'} isNumeric>
              {value}
            </Text>
          </View>
        </Fragment>
      ))}
    </Card>
  );
}

export function formatQuantity(value: number, unit: string): string {
  if (!Number.isFinite(value)) return NO_VALUE;
  return `${formatSignificant(value, SIGNIFICANT_DIGIT_COUNT)} ${unit}`.trim();
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: SPACING.xs },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
    paddingVertical: 10,
  },
});
