import { isFigureBlock, layoutView, type ViewBlock } from '@/core/display/layoutView';
import type { ElementType, ViewElement } from '@/core/experiment/elementSchema';
import type { ViewDefinition } from '@/core/experiment/schema';
import type { ElementData, RemoteStatus } from '@/core/remote/protocol';
import { createElement } from './dom';
import { collapseCards } from './elements/card';
import { createButtonWidget, createDropdown, createToggle } from './elements/choices';
import { createCameraNote, createDrawing, createTable } from './elements/figures';
import { createInfo, createStatus, createValue } from './elements/readouts';
import { createSlider } from './elements/slider';
import { createSpectrogram } from './elements/spectrogram';
import type { ViewActions, Widget, WidgetContext } from './elements/Widget';
import { GraphWidget } from './graph/GraphWidget';

/** More cards than this are drawn smaller, so that they fit a projector without scrolling. */
const MAX_LARGE_CARD_COUNT = 3;

const WIDGET_FACTORIES: Record<ElementType, (context: WidgetContext) => Widget> = {
  graph: (context) => new GraphWidget(context),
  value: createValue,
  slider: createSlider,
  dropdown: createDropdown,
  toggle: createToggle,
  button: createButtonWidget,
  info: createInfo,
  spectrogram: createSpectrogram,
  vector: createDrawing,
  dial: createDrawing,
  table: createTable,
  camera: createCameraNote,
};

/** The elements of one view. On a wide screen, figures get a column of their own. */
export class ViewPanel {
  readonly node = createElement('section', { class: 'view' });
  /** By element index. */
  private readonly widgets: Widget[] = [];
  private readonly handleKeyDown = ({ key }: KeyboardEvent): void => {
    if (key === 'Escape') collapseCards();
  };

  constructor(
    private readonly view: ViewDefinition,
    private readonly actions: ViewActions,
  ) {
    const values = createElement('div', { class: 'column values' });
    const figures = createElement('div', { class: 'column figures' });
    layoutView(view.elements).forEach((block, index) => {
      const node = this.createBlock(block);
      // On a narrow screen the columns merge, and the blocks return to the view's order.
      node.style.order = String(index);
      const isCamera = block.type === 'element' && block.element.type === 'camera';
      (isFigureBlock(block) && !isCamera ? figures : values).append(node);
    });
    values.classList.toggle(
      'is-dense',
      values.querySelectorAll('.card').length > MAX_LARGE_CARD_COUNT,
    );
    this.node.append(...[values, figures].filter((column) => column.childElementCount > 0));
    if (view.elements.length === 0) {
      this.node.append(createElement('p', { class: 'secondary' }, 'This view is empty.'));
    }
    document.addEventListener('keydown', this.handleKeyDown);
  }

  update(elements: ElementData[], status: RemoteStatus): void {
    elements.forEach((data, index) => this.widgets[index].update?.(data, status));
  }

  dispose(): void {
    document.removeEventListener('keydown', this.handleKeyDown);
    this.widgets.forEach((widget) => widget.dispose?.());
    this.node.remove();
  }

  private createBlock(block: ViewBlock): HTMLElement {
    if (block.type === 'element') return this.addWidget(block.element);
    if (block.type === 'tiles') {
      const tiles = block.elements.map((element) => this.addWidget(element));
      return createElement('div', { class: 'tiles' }, ...tiles);
    }
    const card = this.addWidget(block.element);
    card.classList.add('result');
    if (block.status) card.append(this.addWidget(block.status, createStatus));
    return card;
  }

  private addWidget(
    element: ViewElement,
    createWidget = WIDGET_FACTORIES[element.type],
  ): HTMLElement {
    const index = this.view.elements.indexOf(element);
    this.widgets[index] = createWidget({ ...this.actions, element, index });
    return this.widgets[index].node;
  }
}
