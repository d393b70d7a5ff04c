import { createButton, createElement } from './dom';

/** A row of toggle buttons of which one is pressed. */
export class SegmentedControl {
  readonly node: HTMLElement;
  private readonly buttons: HTMLButtonElement[];

  constructor(label: string, options: readonly string[], onSelect: (index: number) => void) {
    this.buttons = options.map((option, index) =>
      createButton(
        {},
        () => {
          this.showSelection(index);
          onSelect(index);
        },
        option,
      ),
    );
    const attributes = { class: 'segments', role: 'group', 'aria-label': label };
    this.node = createElement('div', attributes, ...this.buttons);
    this.showSelection(0);
  }

  showSelection(selectedIndex: number): void {
    this.buttons.forEach((button, index) =>
      button.setAttribute('aria-pressed', String(index === selectedIndex)),
    );
  }
}
