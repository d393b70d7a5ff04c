import type { ViewElement } from '@/core/experiment/elementSchema';
import { createElement } from '../dom';
import { createIcon, createIconButton } from '../icons';

const EXPANDED_CLASS = 'is-expanded';

interface CardOptions {
  className: string;
  /** Shown after the label. */
  unit?: string;
  /** Placed before the button that makes the card fill the screen. */
  tools?: Element[];
}

export function createCaption({ caption }: ViewElement): HTMLElement {
  return createElement('p', { class: 'caption' }, caption);
}

/** A titled card that can fill the screen. The header, and so Play, stays in reach. */
export function createExpandableCard(
  element: ViewElement,
  { className, unit = '', tools = [] }: CardOptions,
  ...children: Element[]
): HTMLElement {
  const label = element.label || 'Untitled';
  const expandButton = createIconButton(`Fill the screen with ${label}`, 'maximize', () => {
    const isExpanded = card.classList.toggle(EXPANDED_CLASS);
    expandButton.setAttribute('aria-pressed', String(isExpanded));
    expandButton.replaceChildren(createIcon(isExpanded ? 'minimize' : 'maximize'));
  });
  expandButton.classList.add('expand-button');
  expandButton.setAttribute('aria-pressed', 'false');

  const title = createElement('h2', {}, label, ' ', createElement('span', {}, unit));
  const card = createElement(
    'div',
    { class: `card ${className}` },
    createElement('div', { class: 'card-header' }, title, ...tools, expandButton),
    ...children,
    createCaption(element),
  );
  return card;
}

export function collapseCards(): void {
  document.querySelector<HTMLElement>(`.${EXPANDED_CLASS} .expand-button`)?.click();
}
