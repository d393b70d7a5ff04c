import { openApp, press } from '../../support/app';
import { addWavelengthSteps, getField, importFile } from '../../support/editor';
import type { Shot } from '../Shot';

const EXPERIMENT_FILE = {
  title: 'Lift ride',
  description: 'Air pressure between floors',
  icon: 'gauge',
  inputs: [{ id: 'input1', kind: 'pressure', outputs: { value: 'pressure' } }],
  buffers: [{ id: 'pressure' }, { id: 'mean' }],
  steps: [{ id: 'step1', op: 'average', inputs: ['pressure'], outputs: ['mean'] }],
  views: [
    { id: 'view1', title: 'Graph', elements: [{ id: 'e', type: 'graph', bindings: ['mean'] }] },
  ],
};

const createFile = (json: object) => ({
  name: 'a.json',
  buffer: Buffer.from(JSON.stringify(json)),
});

export const SHOTS: Shot[] = [
  {
    name: 'editor',
    isMainScreen: true,
    async run({ page, capture }) {
      await openApp(page, '/editor');
      await capture('editor-new');
      await press(page, 'Microphone');
      await press(page, 'Live', 'switch');
      await press(page, 'Analysis', 'tab');
      await capture('editor-toolbox');
      await addWavelengthSteps(page, '343 / Peak frequncy');
      await capture('editor-formula');
      await press(page, 'Done');
      await page.waitForTimeout(1500);
      await capture('editor-analysis');
      await press(page, 'Save');
      await capture('editor-errors');
      await press(page, 'Title');
      await getField(page, 'Title').fill('Tuning fork');
      await capture('editor-meta');
      await press(page, 'Change icon');
      await capture('editor-icon');
      await press(page, 'Close');
      await press(page, 'Cancel');
      await capture('editor-unsaved');
      page.on('dialog', (dialog) => void dialog.accept());
      await openApp(page);
      await capture('recovered-draft');
    },
  },
  {
    name: 'editor-duplicate',
    async run({ page, capture }) {
      await openApp(page, '/editor?duplicate=pendulum');
      await press(page, 'Live', 'switch');
      await page.waitForTimeout(3000);
      await capture('editor-inputs');
      await press(page, 'Edit Gyroscope');
      await capture('editor-input-form');
      await press(page, 'Done');
      await press(page, 'Options for Gyroscope');
      await press(page, 'Delete');
      await capture('editor-delete-in-use');
      await press(page, 'Close');
      await press(page, 'Views', 'tab');
      await capture('editor-views');
      await press(page, /^Edit Graph/);
      await capture('editor-element-form');
    },
  },
  {
    name: 'import',
    async run({ page, capture }) {
      await openApp(page);
      const steps = [{ ...EXPERIMENT_FILE.steps[0], op: 'foo', inputs: ['height'] }];
      await importFile(page, createFile({ ...EXPERIMENT_FILE, title: '', steps }));
      await page.getByText('This file can’t be imported').waitFor();
      await capture('import-refused');
      await press(page, 'Close');
      await importFile(page, createFile(EXPERIMENT_FILE));
      await page.getByText('Lift ride').waitFor();
      await capture('import-preview');
      await press(page, 'Import');
      await press(page, 'Done');
      await page.getByLabel('Search experiments and runs').fill('lift ride');
      await press(page, 'Options for Lift ride');
      await capture('my-experiment-menu');
      await press(page, 'Delete');
      await capture('my-experiment-delete');
    },
  },
];
