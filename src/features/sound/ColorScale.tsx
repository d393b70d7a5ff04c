import { type ReactElement, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import { Defs, LinearGradient, Rect, Stop, Svg } from 'react-native-svg';
import { COLOR_STOPS } from '@/core/audio/spectrogram/SpectrogramImage';
import { formatSignificant } from '@/core/display/formatNumber';
import type { Range } from '@/core/display/graph/decimateTrace';
import { Text } from '@/ui/Text';
import { SPACING } from '@/ui/theme';

const BAR_SIZE = { width: 96, height: 6 };

/** The legend of a spectrogram's colors. */
export function ColorScale({ range, unit }: { range: Range; unit: string }): ReactElement {
  const gradientId = useId();
  const [minText, maxText] = range.map((value) => formatSignificant(value, 2));
  return (
    <View aria-hidden style={styles.row}>
      <Text variant="tiny" tone="secondaryText" isNumeric>
        {minText}
      </Text>
      <Svg {...BAR_SIZE}>
        <Defs>
          <LinearGradient id={gradientId}>
            {COLOR_STOPS.map((color, index) => (
              <Stop
                key={index}
                offset={index / (COLOR_STOPS.length - 1)}
                stopColor={`rgb(${color.join(',')})`}
              />
            ))}
          </LinearGradient>
        </Defs>
        <Rect {...BAR_SIZE} rx={BAR_SIZE.height / 2} fill={`url(#${gradientId})`} />
      </Svg>
      <Text variant="tiny" tone="secondaryText" isNumeric>
        {`${maxText} ${unit}`.trim()}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end', gap: SPACING.sm },
});
