import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { GraphModel } from '@/core/display/graph/GraphModel';
import * as readouts from '@/core/display/readouts';
import { EngineController } from '@/core/session/EngineController';
import { ServicesContext } from '@/services/ServicesContext';
import { createTestEngine, feedValues, getLastValue, getValues } from '@test/engineHelpers';
import { createTestPhone, enterText, press } from '@test/renderApp';
import { ViewTabs } from './ViewTabs';

const METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 0, left: 0, right: 0, bottom: 0 },
};
const SLIDER = {
  type: 'slider',
  label: 'Length',
  unit: 'm',
  bindings: ['control'],
  min: 0,
  max: 2,
  step: 0.01,
};
const KEEP_BUTTON = { type: 'button', label: 'Keep', bindings: ['kept'] };
const APPEND_STEP = { op: 'append', inputs: ['a'], outputs: ['kept'] };

async function renderElements(elements, steps = [], hiddenElements = []) {
  const { services, clock } = await createTestPhone();
  const engine = createTestEngine(steps, {
    parameters: { control: 1 },
    elements: [...elements, ...hiddenElements],
  });
  const [view] = engine.experiment.views;
  engine.experiment.views.push({
    id: 'hidden',
    title: 'Hidden',
    elements: view.elements.splice(elements.length),
  });
  const source = new EngineController(engine, clock);
  await render(
    <ServicesContext value={services}>
      <SafeAreaProvider initialMetrics={METRICS}>
        <ViewTabs source={source} />
      </SafeAreaProvider>
    </ServicesContext>,
  );
  const feedSample = (inputId, value) =>
    act(async () => {
      feedValues(engine, inputId, [engine.durationSeconds + 1], [value]);
      source.refresh();
    });
  return { engine, feedSample };
}

afterEach(() => jest.restoreAllMocks());

it('applies a typed slider value with a decimal comma', async () => {
  const { engine } = await renderElements([SLIDER]);
  await enterText('Length in m', '0,412');

  expect(getLastValue(engine, 'control')).toBe(0.412);
});

it('restores the value and explains when a typed value is out of range', async () => {
  const { engine } = await renderElements([SLIDER]);
  const field = screen.getByLabelText('Length in m');
  await fireEvent(field, 'focus');
  await fireEvent.changeText(field, '2');
  await fireEvent.changeText(field, '25');
  await fireEvent(field, 'blur');

  expect(getLastValue(engine, 'control')).toBe(1);
  expect(screen.getByText(/Enter a number from 0.00 to 2.00/)).toBeOnTheScreen();
});

it('sets the value of the chosen dropdown option', async () => {
  const dropdown = {
    type: 'dropdown',
    label: 'Range',
    bindings: ['control'],
    options: ['Low', 'High'],
    optionValues: [1, 50],
  };
  const { engine } = await renderElements([dropdown]);
  await press('Range: Low');
  await press('High', 'radio');

  expect(getLastValue(engine, 'control')).toBe(50);
});

it('sets a toggle to 0 when it is switched off', async () => {
  const { engine } = await renderElements([
    { type: 'toggle', label: 'Correct', bindings: ['control'] },
  ]);
  await press('Correct', 'switch');

  expect(getLastValue(engine, 'control')).toBe(0);
});

it('adds table rows with a button and deletes one', async () => {
  const { engine, feedSample } = await renderElements(
    [KEEP_BUTTON, { type: 'table', bindings: ['kept'] }],
    [APPEND_STEP],
  );
  for (const value of [5, 7]) {
    await feedSample('a', value);
    await press('Keep');
  }
  await press('Delete row 1');

  expect(getValues(engine, 'kept')).toEqual([7]);
});

it('disables a table button until there is a value to keep', async () => {
  const { feedSample } = await renderElements([KEEP_BUTTON], [APPEND_STEP]);
  expect(screen.getByRole('button', { name: 'Keep' })).toBeDisabled();

  await feedSample('a', 5);

  expect(screen.getByRole('button', { name: 'Keep' })).toBeEnabled();
});

it('counts the kept points of a table button', async () => {
  const { feedSample } = await renderElements([KEEP_BUTTON], [APPEND_STEP]);
  await feedSample('a', 5);
  await press('Keep');
  await press('Keep');

  expect(screen.getByText('2 points kept')).toBeOnTheScreen();
});

it('asks for a kept point in an empty graph of table columns', async () => {
  await renderElements([KEEP_BUTTON, { type: 'graph', bindings: ['kept'] }], [APPEND_STEP]);

  expect(screen.getByText('Keep a point to see it here')).toBeOnTheScreen();
});

it('shows the option of a bound info element as its status', async () => {
  const { feedSample } = await renderElements([
    { type: 'info', bindings: ['a'], options: ['Waiting', 'Steady'] },
  ]);
  await feedSample('a', 1);

  expect(screen.getByText('Steady')).toBeOnTheScreen();
});

it('re-renders only the elements whose buffers changed', async () => {
  const { feedSample } = await renderElements([
    { type: 'value', bindings: ['a'] },
    { type: 'value', bindings: ['b'] },
  ]);
  const getReadout = jest.spyOn(readouts, 'getReadout');
  await feedSample('b', 1);

  expect(getReadout.mock.calls.map(([element]) => element.bindings)).toEqual([['b']]);
});

it('prepares no graph of a hidden tab', async () => {
  const getData = jest.spyOn(GraphModel.prototype, 'getData');
  const { feedSample } = await renderElements([], [], [{ type: 'graph', bindings: ['a'] }]);
  await feedSample('a', 1);

  expect(getData).not.toHaveBeenCalled();
});
