import { getOptionValues } from '@/core/display/readouts';
import { createButton, createElement } from '../dom';
import { createCaption } from './card';
import { createStatus } from './readouts';
import { RemoteParameter } from './RemoteParameter';
import { getValues, type Widget, type WidgetContext } from './Widget';

export function createDropdown(context: WidgetContext): Widget {
  const parameter = new RemoteParameter(context);
  const optionValues = getOptionValues(context.element);
  const options = context.element.options.map((option) => createElement('option', {}, option));
  const select = createElement('select', {}, ...options);
  select.addEventListener('change', () => {
    void parameter.setValue(optionValues[select.selectedIndex]);
  });
  return {
    node: createControlCard(context, select),
    update(data) {
      const selectedIndex = optionValues.indexOf(getValues(data)[0]);
      // Assigning an unchanged index would reset the highlight of an open list.
      if (!parameter.isSending && select.selectedIndex !== selectedIndex) {
        select.selectedIndex = selectedIndex;
      }
    },
  };
}

export function createToggle(context: WidgetContext): Widget {
  const parameter = new RemoteParameter(context);
  const input = createElement('input', { type: 'checkbox', role: 'switch' });
  input.addEventListener('change', () => void parameter.setValue(input.checked ? 1 : 0));
  return {
    node: createControlCard(context, input),
    update(data) {
      if (!parameter.isSending) input.checked = Boolean(getValues(data)[0]);
    },
  };
}

export function createButtonWidget({ element, canControl, sendCommand }: WidgetContext): Widget {
  const button = createButton(
    { class: 'button' },
    () => void sendCommand({ cmd: 'trigger', element: element.id }),
    element.label || 'Button',
  );
  button.disabled = !canControl;
  const confirmation = createStatus();
  confirmation.node.setAttribute('aria-live', 'polite');
  const parts = [button, confirmation.node, createCaption(element)];
  return {
    node: createElement('div', { class: 'button-block' }, ...parts),
    update: confirmation.update,
  };
}

function createControlCard(
  { element, canControl }: WidgetContext,
  control: HTMLInputElement | HTMLSelectElement,
): HTMLElement {
  control.disabled = !canControl;
  const label = createElement('span', { class: 'control-label' }, element.label);
  const row = createElement('label', { class: 'control-row' }, label, control);
  return createElement('div', { class: 'card control' }, row, createCaption(element));
}
