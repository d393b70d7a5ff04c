import type { ProblemText } from '@/core/session/describeProblem';
import { createElement, setText } from './dom';
import { createIcon, createIconButton, type IconName } from './icons';

export class Banner {
  readonly node = createElement('div', { class: 'banner', role: 'alert', hidden: '' });
  private readonly title = createElement('strong');
  private readonly message = createElement('span');

  constructor(icon: IconName, { isDismissible = false } = {}) {
    this.node.append(createIcon(icon), createElement('p', {}, this.title, ' ', this.message));
    if (isDismissible) this.node.append(createIconButton('Dismiss', 'x', () => this.hide()));
  }

  show({ title, message }: ProblemText): void {
    setText(this.title, title);
    setText(this.message, message);
    this.node.hidden = false;
  }

  hide(): void {
    this.node.hidden = true;
  }
}
