import type { ReactElement } from 'react';
import {
  type StyleProp,
  StyleSheet,
  useWindowDimensions,
  View,
  type ViewStyle,
} from 'react-native';
import { Button } from './Button';
import { Text } from './Text';
import { RADIUS, SPACING, usePalette } from './theme';

export interface Option<Value> {
  value: Value;
  label: string;
}

interface SegmentedControlProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange(value: NoInfer<Value>): void;
  /** Whether the segments switch the content below, instead of setting a value. */
  isTabList?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  isTabList = false,
  style,
}: SegmentedControlProps<Value>): ReactElement {
  const palette = usePalette();
  // Equal widths would break a long word of large text.
  const { fontScale } = useWindowDimensions();
  const hasEqualWidths = options.length <= 3 && fontScale <= 1.15;
  return (
    <View
      role={isTabList ? 'tablist' : 'radiogroup'}
      aria-label={label}
      style={[styles.track, { backgroundColor: palette.fill }, style]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Button
            key={option.value}
            label={option.label}
            role={isTabList ? 'tab' : 'radio'}
            {...{ [isTabList ? 'aria-selected' : 'aria-checked']: isSelected }}
            onPress={() => onChange(option.value)}
            style={[styles.segment, hasEqualWidths && styles.equalSegment]}
          >
            <View style={[styles.thumb, isSelected && { backgroundColor: palette.raisedFill }]}>
              <Text
                variant="label"
                tone={isSelected ? 'text' : 'secondaryText'}
                maxFontSizeMultiplier={1.5}
                style={styles.text}
              >
                {option.label}
              </Text>
            </View>
          </Button>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: RADIUS.md },
  segment: { flexGrow: 1, padding: 3, borderRadius: RADIUS.md },
  equalSegment: { flexBasis: 0 },
  thumb: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: SPACING.xs, borderRadius: 9 },
  text: { textAlign: 'center' },
});
