import { type CoordinateFormat, formatCoordinates } from '@/core/display/formatCoordinates';
import { NO_VALUE } from '@/core/display/formatNumber';
import { isCoordinateElement, isStatusElement, type Readout } from '@/core/display/readouts';
import { createElement, setText } from '../dom';
import { createIcon } from '../icons';
import { SegmentedControl } from '../SegmentedControl';
import { createCaption, createExpandableCard } from './card';
import { getValues, type Widget, type WidgetContext } from './Widget';

const COORDINATE_FORMATS: CoordinateFormat[] = ['decimal', 'dms'];
const TONE_ICONS = {
  neutral: 'circleDashed',
  good: 'circleCheck',
  warning: 'triangleAlert',
} as const;

export function createValue({ element }: WidgetContext): Widget {
  const number = createElement('span', { class: 'number' });
  const suffix = createElement('span', { class: 'suffix' });
  const readout = createElement('p', { class: 'readout' }, number, ' ', suffix);
  const node = createExpandableCard(element, { className: 'value' }, readout);
  if (element.colorIndex !== null) {
    node.classList.add('has-color');
    node.style.setProperty('--dot', `var(--series${element.colorIndex})`);
  }
  let maxLength = 0;

  function showReadout(text: Readout): void {
    setText(number, text.value);
    number.classList.toggle('is-empty', text.value === NO_VALUE);
    setText(suffix, text.suffix);
    // The font fits the longest text so far, so that its size does not follow each sign change.
    maxLength = Math.max(maxLength, text.value.length);
    readout.style.setProperty('--length', String(maxLength));
  }

  if (!isCoordinateElement(element)) {
    return { node, update: (data) => data.type === 'readout' && showReadout(data.readout) };
  }

  let format = element.coordFormat ?? 'decimal';
  let [latitude, longitude] = [NaN, NaN];
  const showCoordinates = (): void =>
    showReadout({ value: formatCoordinates(latitude, longitude, format), suffix: '' });
  const formats = new SegmentedControl('Coordinate format', ['Decimal', 'DMS'], (index) => {
    format = COORDINATE_FORMATS[index];
    showCoordinates();
  });
  formats.showSelection(COORDINATE_FORMATS.indexOf(format));
  node.append(formats.node);
  return {
    node,
    update(data) {
      [latitude, longitude] = getValues(data);
      showCoordinates();
    },
  };
}

/** The badge and sentence of a bound `info` element. */
export function createStatus(): Widget {
  const badge = createElement('span', { class: 'badge', hidden: '' });
  const detail = createElement('p', { class: 'caption' });
  return {
    node: createElement('div', { class: 'status' }, badge, detail),
    update(data) {
      if (data.type !== 'status') return;
      const { text, tone } = data.status;
      badge.hidden = text === '';
      badge.dataset.tone = tone;
      badge.replaceChildren(createIcon(TONE_ICONS[tone]), text);
      setText(detail, data.status.detail);
    },
  };
}

export function createInfo({ element }: WidgetContext): Widget {
  if (!isStatusElement(element)) {
    const text = createElement('p', {}, element.label);
    return { node: createElement('div', { class: 'note' }, text, createCaption(element)) };
  }
  const status = createStatus();
  const title = createElement('h2', {}, element.label || 'Status');
  return {
    node: createElement('div', { class: 'card' }, title, status.node, createCaption(element)),
    update: status.update,
  };
}
