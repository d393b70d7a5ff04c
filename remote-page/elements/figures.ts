import { formatCount } from '@/core/display/formatNumber';
import type { Shape } from '@/core/motion/drawing';
import type { TableRows } from '@/core/remote/protocol';
import { createElement, createSvgElement, setText } from '../dom';
import { createIcon } from '../icons';
import { createExpandableCard } from './card';
import { getPlotHint, type Widget, type WidgetContext } from './Widget';

/** A `vector` or a `dial`, which the phone has drawn as shapes. */
export function createDrawing({ element }: WidgetContext): Widget {
  const svg = createSvgElement('svg', { role: 'img' });
  const stage = createElement('div', { class: 'stage' }, svg);
  return {
    node: createExpandableCard(element, { className: 'figure drawing' }, stage),
    update(data) {
      if (data.type !== 'drawing') return;
      const { width, height, shapes, description } = data.drawing;
      svg.setAttribute('viewBox', `0 0 ${width} ${height}`);
      svg.setAttribute('aria-label', `${element.label}: ${description}`);
      svg.replaceChildren(...shapes.map(createShape));
    },
  };
}

export function createTable({ element, canControl }: WidgetContext): Widget {
  const table = createElement('table');
  const note = createElement('p', { class: 'caption' });
  const attributes = { class: 'scroller', tabindex: 0, role: 'group', 'aria-label': 'Rows' };
  const stage = createElement('div', { class: 'stage' }, createElement('div', attributes, table));
  return {
    node: createExpandableCard(element, { className: 'figure' }, stage, note),
    update(data, status) {
      if (data.type !== 'table') return;
      const { rows, endIndex } = data.table;
      table.replaceChildren(...createTableSections(data.table));
      const truncationNote = `The latest ${rows.length} of ${formatCount(endIndex)} rows. Export to get more.`;
      if (rows.length === 0) setText(note, getPlotHint('sensor', status, canControl));
      else setText(note, rows.length < endIndex ? truncationNote : '');
    },
  };
}

export function createCameraNote(): Widget {
  const text = createElement('p', {}, 'The camera picture stays on the phone.');
  return { node: createElement('div', { class: 'card camera-note' }, createIcon('camera'), text) };
}

function createShape(shape: Shape): SVGElement {
  const toColor = (token?: string): string => (token ? `var(--${token})` : 'none');
  if (shape.type === 'text') {
    const { x, y, fontSize, isBold, color } = shape;
    const font = { 'font-size': fontSize, 'font-weight': isBold ? 700 : 500 };
    return createSvgElement('text', { x, y, fill: toColor(color), ...font }, shape.text);
  }
  return createSvgElement('path', {
    d: shape.data,
    fill: toColor(shape.fill),
    stroke: toColor(shape.stroke),
    'stroke-width': shape.strokeWidth,
    'stroke-dasharray': shape.dashArray,
    opacity: shape.opacity,
  });
}

function createTableSections({ columns, rows, endIndex }: TableRows): HTMLElement[] {
  const headings = [{ name: 'Row', unit: '' }, ...columns].map(({ name, unit }) =>
    createElement('th', { scope: 'col' }, name, ' ', createElement('span', {}, unit)),
  );
  const bodyRows = rows.map((cells, index) =>
    createElement(
      'tr',
      {},
      ...[formatCount(endIndex - index), ...cells].map((cell) => createElement('td', {}, cell)),
    ),
  );
  return [
    createElement('thead', {}, createElement('tr', {}, ...headings)),
    createElement('tbody', {}, ...bodyRows),
  ];
}
