import { type ReactElement, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { CoordinateFormat } from '@/core/display/formatCoordinates';
import { getElementLabel, isCoordinateElement } from '@/core/display/readouts';
import type { ViewElement } from '@/core/experiment/elementSchema';
import { Card } from '@/ui/Card';
import { SegmentedControl } from '@/ui/SegmentedControl';
import { Text } from '@/ui/Text';
import { SPACING } from '@/ui/theme';
import { useWidth } from '@/ui/useWidth';
import { Caption } from './Caption';
import type { ElementProps } from './ElementProps';
import { ReadoutText } from './ReadoutText';
import { StatusBadge, StatusDetail } from './StatusElement';

const COORDINATE_FORMATS = [
  { value: 'decimal', label: 'Decimal' },
  { value: 'dms', label: 'DMS' },
] as const;
/** The average over the label and the badge, in points. */
const CHARACTER_WIDTH = 6.4;
/** The badge's icon, padding and margin. */
const BADGE_FRAME_WIDTH = 42;

interface ResultCardProps extends ElementProps {
  status: ViewElement | null;
}

export function ResultCard({ element, source, status }: ResultCardProps): ReactElement {
  const [format, setFormat] = useState<CoordinateFormat>(element.coordFormat ?? 'decimal');
  const { fontScale } = useWindowDimensions();
  const [width, onLayout] = useWidth();
  const label = getElementLabel(element, source.run);
  const badge = status && <StatusBadge element={status} source={source} />;
  // The longest status decides, so that the badge keeps its position when the status changes.
  const statusLength = Math.max(0, ...(status?.options ?? []).map((option) => option.length));
  const textWidth = (label.length + statusLength) * CHARACTER_WIDTH * fontScale;
  const isBadgeInline = badge !== null && (width === 0 || textWidth + BADGE_FRAME_WIDTH <= width);
  return (
    <Card style={styles.card}>
      <View onLayout={onLayout} style={styles.header}>
        <Text
          variant="label"
          numberOfLines={isBadgeInline ? 1 : undefined}
          adjustsFontSizeToFit={isBadgeInline}
          style={styles.label}
        >
          {label}
        </Text>
        {isBadgeInline && badge}
      </View>
      <ReadoutText element={element} source={source} size="result" coordinateFormat={format} />
      {badge && !isBadgeInline && <View style={styles.badgeRow}>{badge}</View>}
      {status && <StatusDetail element={status} source={source} />}
      <Caption>{element.caption}</Caption>
      {isCoordinateElement(element) && (
        <SegmentedControl
          label="Coordinate format"
          options={COORDINATE_FORMATS}
          value={format}
          onChange={setFormat}
          style={styles.formatControl}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 2, paddingVertical: 14 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
  },
  label: { flex: 1 },
  badgeRow: { alignItems: 'flex-start', marginBottom: SPACING.xs },
  formatControl: { marginTop: SPACING.sm },
});
