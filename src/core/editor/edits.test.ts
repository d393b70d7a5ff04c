import * as fc from 'fast-check';
import { BUILT_IN_EXPERIMENTS } from '@/experiments';
import { Engine } from '../engine/Engine';
import { ELEMENT_TYPES } from '../experiment/elementSchema';
import { INPUT_KINDS } from '../experiment/inputKinds';
import { validateExperiment } from '../experiment/validateExperiment';
import { listElements } from '../experiment/views';
import { findOperation, OPERATIONS } from '../operations/registry';
import { filterByKind, listBufferIds } from './bufferChoices';
import { addBuffer, findBuffer, getVisibleNames, updateBuffer } from './bufferEdits';
import { checkDraft, getPartMessages } from './checkDraft';
import {
  createDraft,
  draftSchema,
  duplicateExperiment,
  makeElementIdsUnique,
  moveItem,
} from './draft';
import { convertToStoredFormula } from './formulaText';
import { getRunnablePart } from './getRunnablePart';
import { createHistory, recordEdit, undoEdit } from './history';
import { addInput, setCameraMeasure } from './inputEdits';
import { removePart } from './removal';
import {
  addStep,
  getFormulaText,
  linkUnknownVariables,
  setFormulaText,
  updateStep,
} from './stepEdits';
import { addElement, setGraphSeries } from './viewEdits';

const createDraftWith = (kind) => addInput({ ...createDraft('id'), title: 'Test' }, kind);
const appendStep = (draft, op) => addStep(draft, findOperation(op)!);
const appendElement = (draft, type) => addElement(draft, 'view1', type)[0];
const getStepMessages = (draft, id) =>
  getPartMessages(checkDraft(draft).issues, { type: 'step', id });

const spectrumDraft = appendStep(createDraftWith('microphone'), 'fft');
const createFormulaDraft = (text) =>
  setFormulaText(appendStep(spectrumDraft, 'formula'), 'step2', text);

describe('defaults', () => {
  it('creates a named buffer with a unit for each channel', () => {
    expect(createDraftWith('pressure').buffers).toMatchObject([
      { name: 'Time', unit: 's', maxLength: 0 },
      { name: 'Pressure', unit: 'hPa', maxLength: 0 },
    ]);
  });

  it('makes every stream at audio rate a rolling buffer', () => {
    const { buffers } = appendStep(createDraftWith('microphone'), 'abs');

    expect(buffers.map(({ maxLength }) => maxLength)).toEqual([4096, 4096, 4096]);
  });

  it('binds a new graph to the spectrum against its frequencies', () => {
    const [graph] = listElements(appendElement(spectrumDraft, 'graph'));

    expect(graph.bindings).toEqual(['frequency', 'spectrum']);
  });

  it('moves the x axis of a graph along with its series', () => {
    const draft = appendElement(spectrumDraft, 'graph');

    const [graph] = listElements(setGraphSeries(draft, listElements(draft)[0], ['sound']));

    expect(graph.bindings).toEqual(['sound']);
  });

  it('turns kept values into a table with a new button', () => {
    const draft = appendElement(appendStep(createDraftWith('pressure'), 'append'), 'button');

    expect(checkDraft(draft).plan.buffers.get(draft.steps[0].outputs[0])?.kind).toBe('table');
  });

  it('adds a column for an added operand', () => {
    const draft = appendStep(createDraftWith('pressure'), 'append');

    const actual = updateStep(draft, 'step1', { inputs: ['pressure', 'time'] });

    expect(actual.steps[0].outputs.map((id) => findBuffer(actual, id)?.unit)).toEqual(['hPa', 's']);
  });

  it('keeps a unit that the user has set when the operand changes', () => {
    const draft = appendStep(createDraftWith('pressure'), 'abs');
    const withUnit = updateBuffer(draft, 'absoluteValue', { unit: 'mbar' });

    const actual = updateStep(withUnit, 'step1', { inputs: ['time'] });

    expect(findBuffer(actual, 'absoluteValue')?.unit).toBe('mbar');
  });

  it('renames the camera buffer after the measure', () => {
    const actual = setCameraMeasure(createDraftWith('camera'), 'input1', 'hue');

    expect(actual.buffers[1]).toMatchObject({ name: 'Hue', unit: '°' });
  });

  it('offers a step only earlier buffers of a fitting kind', () => {
    const draft = appendStep(spectrumDraft, 'abs');

    const actual = filterByKind(listBufferIds(draft, 1), checkDraft(draft).plan, ['array']);

    expect(actual).toEqual(['spectrum', 'frequency']);
  });
});

describe('formulas', () => {
  it('shows the new name of a renamed buffer', () => {
    const draft = createFormulaDraft('343 / Peak frequency');

    const renamed = updateBuffer(draft, 'peakFrequency', { name: 'Pitch' });

    expect(getFormulaText(renamed, renamed.steps[1])).toBe('343 / Pitch');
    expect(getStepMessages(renamed, 'step2')).toEqual([]);
  });

  it('suggests the closest name for a misspelt one', () => {
    expect(getStepMessages(createFormulaDraft('2 * Sond'), 'step2')).toEqual([
      'There is no "Sond". Did you mean "Sound"?',
    ]);
  });

  it('links a name once a buffer has it', () => {
    const [draft] = addBuffer(createFormulaDraft('2 * Length'), { name: 'Length' });

    expect(linkUnknownVariables(draft).steps[1].inputs).toEqual(['length']);
  });

  it('reports a step that was moved before its operand', () => {
    const draft = createFormulaDraft('2 * Spectrum');

    const actual = getStepMessages(
      { ...draft, steps: moveItem(draft.steps, 'step2', -1) },
      'step2',
    );

    expect(actual).toEqual(['This step uses "Spectrum" before it has been calculated.']);
  });
});

describe('removal', () => {
  const draft = appendElement(createFormulaDraft('343 / Peak frequency'), 'value');

  it('names the parts that use the removed buffers', () => {
    expect(removePart(draft, { type: 'step', id: 'step1' }).dependentNames).toEqual([
      'Step 2: Formula',
    ]);
  });

  it('leaves the name of a removed buffer in a formula as an error', () => {
    const actual = removePart(draft, { type: 'step', id: 'step1' }).draft;

    expect(getStepMessages(actual, 'step2')).toEqual(['There is no "Peak frequency".']);
  });

  it('removes the parameter of a removed slider', () => {
    const withSlider = appendElement(draft, 'slider');

    expect(removePart(withSlider, { type: 'element', id: 'element2' }).draft).toEqual(draft);
  });
});

it('reports a slider that starts outside its range', () => {
  const draft = updateBuffer(appendElement(spectrumDraft, 'slider'), 'slider', {
    initialValue: 11,
  });

  expect(checkDraft(draft).issues).toMatchObject([
    { message: '"Starts at" must be from 0 to 10.' },
  ]);
});

it('previews the steps that precede an error', () => {
  const draft = appendElement(appendStep(createFormulaDraft('2 *'), 'abs'), 'value');

  expect(getRunnablePart(draft)).toEqual(spectrumDraft);
});

it('undoes consecutive edits of one field together', () => {
  const first = createDraft('id');
  const history = ['a', 'ab'].reduce(
    (current, title) => recordEdit(current, { ...first, title }, 'title'),
    createHistory(first),
  );

  expect(undoEdit(history)).toEqual(createHistory(first));
});

it('keeps any sequence of edits well-formed, with a part that runs', () => {
  const removeAt = (index) => (draft) => {
    const parts = [
      ...draft.inputs.map(({ id }) => ({ type: 'input', id })),
      ...draft.steps.map(({ id }) => ({ type: 'step', id })),
      ...listElements(draft).map(({ id }) => ({ type: 'element', id })),
    ];
    return parts.length === 0 ? draft : removePart(draft, parts[index % parts.length]).draft;
  };
  const editArbitrary = fc.oneof(
    fc.constantFrom(...INPUT_KINDS).map((kind) => (draft) => addInput(draft, kind)),
    fc.constantFrom(...OPERATIONS).map((operation) => (draft) => addStep(draft, operation)),
    fc.constantFrom(...ELEMENT_TYPES).map((type) => (draft) => appendElement(draft, type)),
    fc.nat().map(removeAt),
  );
  fc.assert(
    fc.property(fc.array(editArbitrary, { minLength: 4, maxLength: 12 }), (edits) => {
      const draft = edits.reduce((current, edit) => edit(current), createDraft('id'));

      expect(draftSchema.parse(draft)).toEqual(draft);
      expect(() => new Engine(getRunnablePart(draft)!)).not.toThrow();
    }),
    { numRuns: 200 },
  );
});

describe.each(BUILT_IN_EXPERIMENTS)('a duplicate of $id', (original) => {
  const draft = linkUnknownVariables(makeElementIdsUnique(duplicateExperiment(original, 'copy')));

  it('saves unchanged', () => {
    const title = `${original.title} (copy)`;

    expect(checkDraft(draft).issues).toEqual([]);
    expect(validateExperiment(draft)).toEqual({
      status: 'valid',
      experiment: { ...original, id: 'copy', title, builtIn: false },
    });
  });

  it('keeps its formulas when they are typed again as shown', () => {
    const steps = draft.steps.filter(({ op }) => op === 'formula');
    const names = getVisibleNames(draft);

    const actual = steps.map((step) => convertToStoredFormula(getFormulaText(draft, step), names));

    expect(actual).toEqual(steps.map(({ params }) => params.expression));
  });
});

it('does not split an emoji when it shortens the title of a duplicate', () => {
  const original = { ...createDraft('id'), title: '🧪'.repeat(40) };

  expect(duplicateExperiment(original, 'copy').title).toBe(`${'🧪'.repeat(36)} (copy)`);
});
