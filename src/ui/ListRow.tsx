import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Badge } from './Badge';
import { Button } from './Button';
import { ICON_TILE_SIZE, IconTile } from './IconTile';
import { Text } from './Text';
import { RADIUS, SPACING, usePalette } from './theme';

/** Below this window width, in units of the text size, the badge moves under the title. */
const INLINE_BADGE_MIN_WIDTH = 360;

/** A row's position within its card. */
export interface RowPosition {
  isFirst: boolean;
  isLast: boolean;
}

interface ListRowProps extends RowPosition {
  icon: LucideIcon;
  color: string;
  title: string;
  subtitle: string;
  badge?: string;
  disabled?: boolean;
  onPress(): void;
  /** A separate control at the end of the row. */
  accessory?: ReactNode;
}

/** One row of a card in a virtualised list: the first and last row draw the card's corners. */
export function ListRow(props: ListRowProps): ReactElement {
  const { icon, color, title, subtitle, badge, disabled, isFirst, isLast, accessory } = props;
  const palette = usePalette();
  const { width, fontScale } = useWindowDimensions();
  const isBadgeInline = width / fontScale >= INLINE_BADGE_MIN_WIDTH && !accessory;
  const badgeElement = badge ? <Badge label={badge} /> : null;
  return (
    <View
      style={[
        styles.row,
        { backgroundColor: palette.card },
        isFirst && styles.first,
        isLast && styles.last,
      ]}
    >
      <Button
        label={[title, subtitle, badge].filter(Boolean).join(', ')}
        disabled={disabled}
        onPress={props.onPress}
        style={styles.button}
      >
        <IconTile icon={icon} color={disabled ? palette.secondaryText : color} />
        <View style={styles.texts}>
          <Text variant="row" tone={disabled ? 'secondaryText' : 'text'} numberOfLines={2}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="caption" tone="secondaryText" numberOfLines={2}>
              {subtitle}
            </Text>
          ) : null}
          {!isBadgeInline && badgeElement}
        </View>
        {isBadgeInline && badgeElement}
      </Button>
      {accessory}
      {!isLast && <View style={[styles.divider, { backgroundColor: palette.line }]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', overflow: 'hidden' },
  first: { borderTopLeftRadius: RADIUS.lg, borderTopRightRadius: RADIUS.lg },
  last: { borderBottomLeftRadius: RADIUS.lg, borderBottomRightRadius: RADIUS.lg },
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingVertical: 11,
    // A disabled row is greyed by its colors, so that the reason stays readable.
    opacity: 1,
  },
  texts: { flex: 1, alignItems: 'flex-start', gap: 2 },
  divider: {
    position: 'absolute',
    left: ICON_TILE_SIZE + 2 * SPACING.md,
    right: 0,
    bottom: 0,
    height: 1,
  },
});
