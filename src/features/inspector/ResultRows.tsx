import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { appendUnit, formatNumber, formatSignificant, NO_VALUE } from '@/core/display/formatNumber';
import type { Axis } from '@/core/display/graph/axis';
import { Card } from '@/ui/Card';
import { Divider } from '@/ui/Divider';
import { Text } from '@/ui/Text';
import { SPACING } from '@/ui/theme';

const SIGNIFICANT_DIGIT_COUNT = 5;
const MAX_DECIMALS = 9;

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
  return appendUnit(formatSignificant(value, SIGNIFICANT_DIGIT_COUNT), unit);
}

/** Formats with the decimals that suit the span of `axis`, so that values on one axis line up. */
export function formatAxisQuantity(value: number, unit: string, { domain, isLog }: Axis): string {
  const decimals = SIGNIFICANT_DIGIT_COUNT - 1 - Math.floor(Math.log10(domain[1] - domain[0]));
  if (isLog || decimals > MAX_DECIMALS || !Number.isFinite(value))
    return formatQuantity(value, unit);
  return appendUnit(formatNumber(value, Math.max(0, decimals)), unit);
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
