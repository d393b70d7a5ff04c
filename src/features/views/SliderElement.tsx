import Slider from '@react-native-community/slider';
import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatNumber, parseTypedNumber } from '@/core/display/formatNumber';
import { getBoundValues, getElementLabel, getElementUnit } from '@/core/display/readouts';
import { createSliderScale } from '@/core/display/sliderScale';
import { Card } from '@/ui/Card';
import { ErrorText } from '@/ui/ErrorText';
import { Text } from '@/ui/Text';
import { MIN_TOUCH_SIZE, SPACING, usePalette } from '@/ui/theme';
import { Caption } from './Caption';
import type { ElementProps } from './ElementProps';
import { SliderField } from './SliderField';
import { useElementVersion } from './useElementVersion';
import { useThrottledCallback } from './useThrottledCallback';

export function SliderElement(props: ElementProps): ReactElement {
  const { element, source } = props;
  const { min, max, bindings } = element;
  const palette = usePalette();
  useElementVersion(props);
  /** The field's text while it is being edited or is invalid. */
  const [typedText, setTypedText] = useState<string | null>(null);
  /** The value from before the field got the focus; `null` while it is not being edited. */
  const [valueBeforeEdit, setValueBeforeEdit] = useState<number | null>(null);
  /** The thumb's position at the start of a drag. A `value` that follows a drag makes it jitter. */
  const [dragStartPosition, setDragStartPosition] = useState<number | null>(null);

  const scale = useMemo(() => createSliderScale(element), [element]);
  const [value] = getBoundValues(bindings, source.run);
  const label = getElementLabel(element, source.run);
  const unit = getElementUnit(element, source.run);
  const valueText = formatNumber(value, scale.decimals);
  const isInRange = (candidate: number): boolean => candidate >= min && candidate <= max;
  const isInvalid = typedText !== null && !isInRange(parseTypedNumber(typedText));
  const setValue = (newValue: number): void => source.controls?.setParameter(bindings[0], newValue);
  const setValueThrottled = useThrottledCallback(setValue);

  function changeText(text: string): void {
    setTypedText(text);
    // The iOS number pad has no Return key, so a valid number applies at once.
    if (isInRange(parseTypedNumber(text))) setValue(parseTypedNumber(text));
  }

  function endEditing(): void {
    // A prefix of an invalid number, such as the 2 of 25, must not stay in effect.
    if (isInvalid && valueBeforeEdit !== null) setValue(valueBeforeEdit);
    setValueBeforeEdit(null);
    if (!isInvalid || typedText === '') setTypedText(null);
  }

  function moveThumb(position: number): void {
    setTypedText(null);
    setValueThrottled(scale.toValue(position));
  }

  const thumbColor = palette.isDark ? palette.text : palette.accent;
  const digitCount = Math.max(formatNumber(max, scale.decimals).length, valueText.length);
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Text variant="label" style={styles.label}>
          {label}
        </Text>
        <SliderField
          label={unit ? `${label} in ${unit}` : label}
          value={typedText ?? valueText}
          onChangeText={changeText}
          onFocus={() => setValueBeforeEdit(value)}
          onBlur={endEditing}
          keyboardType={min < 0 ? 'numbers-and-punctuation' : 'decimal-pad'}
          returnKeyType="done"
          selectTextOnFocus
          readOnly={!source.controls}
          isInvalid={isInvalid}
          unit={unit}
          digitCount={digitCount}
          isFocused={valueBeforeEdit !== null}
        />
      </View>
      <Slider
        accessibilityLabel={label}
        aria-valuetext={`${valueText} ${unit}`}
        aria-valuenow={value}
        aria-valuemin={min}
        aria-valuemax={max}
        value={dragStartPosition ?? scale.toPosition(value)}
        onSlidingStart={() => setDragStartPosition(scale.toPosition(value))}
        onValueChange={moveThumb}
        onSlidingComplete={(position) => {
          setValueThrottled(scale.toValue(position));
          setValue(scale.toValue(position));
          setDragStartPosition(null);
        }}
        disabled={!source.controls}
        minimumTrackTintColor={source.controls ? palette.accent : palette.secondaryText}
        maximumTrackTintColor={palette.fill}
        thumbTintColor={source.controls ? thumbColor : palette.secondaryText}
        thumbSize={24}
        style={styles.slider}
      />
      {isInvalid && valueBeforeEdit === null ? (
        <ErrorText>
          {`Enter a number from ${formatNumber(min, scale.decimals)} to ${formatNumber(max, scale.decimals)}. Still using ${valueText}.`}
        </ErrorText>
      ) : (
        <Caption>{element.caption}</Caption>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: 6, paddingBottom: SPACING.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  label: { flex: 1 },
  slider: { height: MIN_TOUCH_SIZE, marginVertical: -SPACING.xs },
});
