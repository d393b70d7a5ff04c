import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { CoordinateFormat } from '@/core/display/formatCoordinates';
import { NO_VALUE } from '@/core/display/formatNumber';
import { getElementLabel, getReadout, isCoordinateElement } from '@/core/display/readouts';
import { Text } from '@/ui/Text';
import { FONTS } from '@/ui/theme';
import type { ElementProps } from './ElementProps';
import { useElementVersion } from './useElementVersion';

/** Longer values step down a size, so that they fit the narrowest phone. */
const MAX_LARGE_LENGTH = { result: 8, readout: 7 };
/** Of the large text, so that a step down in size does not move what is below. */
const LINE_HEIGHTS = { result: 62, readout: 34 };
const NO_BREAK_SPACE = '\u00A0';

interface ReadoutTextProps extends ElementProps {
  size: 'result' | 'readout';
  coordinateFormat?: CoordinateFormat;
  /** Leaves the unit to the caller, where a tile is too narrow for it. */
  isSuffixHidden?: boolean;
  /** Keeps the suffix on a line of its own, where it would fit beside only some values. */
  isStacked?: boolean;
}

export function ReadoutText(props: ReadoutTextProps): ReactElement {
  const { element, source, size, coordinateFormat, isSuffixHidden, isStacked } = props;
  useElementVersion(props);
  const { value, suffix } = getReadout(element, source.run, coordinateFormat);
  const smallerSize = size === 'result' ? 'readout' : 'sheetTitle';
  const hasValue = value !== NO_VALUE;
  const spokenValue = hasValue ? `${value} ${suffix}`.trim() : 'no value';
  return (
    <View
      accessible
      role="img"
      aria-label={`${getElementLabel(element, source.run)}: ${spokenValue}`}
      style={!isStacked && [styles.row, { minHeight: LINE_HEIGHTS[size] }]}
    >
      <Text
        variant={value.length > MAX_LARGE_LENGTH[size] ? smallerSize : size}
        tone={hasValue ? 'text' : 'secondaryText'}
        isNumeric
        style={styles.value}
      >
        {isCoordinateElement(element) ? value.replace(' ', '\n') : value}
      </Text>
      {(suffix !== '' || isStacked) && !isSuffixHidden && (
        <Text
          variant={size === 'result' ? 'sheetTitle' : 'body'}
          tone="secondaryText"
          isNumeric
          style={styles.suffix}
        >
          {suffix || NO_BREAK_SPACE}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    alignContent: 'center',
    columnGap: 6,
  },
  value: { flexShrink: 1 },
  suffix: { fontFamily: FONTS.medium },
});
