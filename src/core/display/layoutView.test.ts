import { elementSchema } from '../experiment/elementSchema';
import { getWideLayout, layoutView } from './layoutView';

const createBlocks = (types) =>
  layoutView(types.map((type) => elementSchema.parse({ id: 'element', type })));

it('puts figures to the right of the other blocks', () => {
  const [graph, slider] = createBlocks(['graph', 'slider']);

  expect(getWideLayout([graph, slider], 600)).toMatchObject({ left: [slider], right: [graph] });
});

it('narrows a left column that holds only tiles', () => {
  const actual = getWideLayout(createBlocks(['value', 'value', 'graph']), 600);

  expect(actual).toMatchObject({ isLeftNarrow: true });
});

it('keeps graphs in one column if all fit the height', () => {
  expect(getWideLayout(createBlocks(['graph', 'graph']), 600)).toEqual({ type: 'column' });
});

it('pairs graphs that do not fit the height', () => {
  const [x, y, z] = createBlocks(['graph', 'graph', 'graph']);

  expect(getWideLayout([x, y, z], 230)).toEqual({ type: 'grid', rows: [[x, y], [z]] });
});
