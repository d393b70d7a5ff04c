import { formatNumber, parseTypedNumber } from '@/core/display/formatNumber';
import { createSliderScale } from '@/core/display/sliderScale';
import { createElement, setText } from '../dom';
import { createCaption } from './card';
import { RemoteParameter } from './RemoteParameter';
import { getValues, type Widget, type WidgetContext } from './Widget';

const LOGARITHMIC_STEP_COUNT = 300;

/** A slider, and a field for typing the exact value. */
export function createSlider(context: WidgetContext): Widget {
  const { element, canControl } = context;
  const { label, unit, min, max } = element;
  const parameter = new RemoteParameter(context);
  const scale = createSliderScale(element);
  const formatValue = (value: number): string => formatNumber(value, scale.decimals);
  const linearStepCount = Math.ceil((max - min) / (element.step || 10 ** -element.decimals) - 1e-9);
  const stepCount = element.logScale ? LOGARITHMIC_STEP_COUNT : linearStepCount;

  const slider = createElement('input', { type: 'range', max: stepCount, 'aria-label': label });
  const field = createElement('input', {
    inputmode: min < 0 ? 'text' : 'decimal',
    autocomplete: 'off',
    'aria-label': unit ? `${label} in ${unit}` : label,
  });
  field.style.width = `${Math.max(formatValue(min).length, formatValue(max).length) + 0.5}ch`;
  slider.disabled = field.disabled = !canControl;
  const error = createElement('p', { class: 'error', role: 'alert' });
  let isTyping = false;

  function showValue(value: number): void {
    const position = scale.toPosition(value);
    // The thumb stays where the user left it if that already stands for the value.
    if (getThumbValue() !== value) slider.valueAsNumber = position * stepCount;
    slider.style.setProperty('--position', String(position));
    slider.setAttribute('aria-valuetext', `${formatValue(value)} ${unit}`);
    if (!isTyping && field.value !== formatValue(value)) field.value = formatValue(value);
  }

  function getThumbValue(): number {
    return scale.toValue(slider.valueAsNumber / stepCount);
  }

  function changeValue(value: number): void {
    isTyping = false;
    setText(error, '');
    showValue(value);
    void parameter.setValue(value);
  }

  slider.addEventListener('input', () => changeValue(getThumbValue()));
  field.addEventListener('input', () => (isTyping = true));
  field.addEventListener('change', () => {
    const value = parseTypedNumber(field.value);
    if (value >= min && value <= max) changeValue(value);
    else setText(error, `Enter a number from ${formatValue(min)} to ${formatValue(max)}.`);
  });

  const header = createElement(
    'div',
    { class: 'control-row' },
    createElement('span', { class: 'control-label' }, label),
    createElement('label', { class: 'field' }, field, unit),
  );
  return {
    node: createElement(
      'div',
      { class: 'card control' },
      header,
      slider,
      error,
      createCaption(element),
    ),
    update(data) {
      if (!parameter.isSending) showValue(getValues(data)[0]);
    },
  };
}
