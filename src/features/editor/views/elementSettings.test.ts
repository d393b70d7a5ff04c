import { elementSchema } from '@/core/experiment/elementSchema';
import { BUILT_IN_EXPERIMENTS } from '@/experiments';
import { ELEMENT_SETTINGS } from './elementSettings';

const OPTION_KEYS = ['options', 'optionValues', 'optionTones', 'optionDetails'];

function listEditableKeys(type): string[] {
  const { main, more } = ELEMENT_SETTINGS[type];
  const keys = [...main, ...more].flatMap((setting) => setting.keys ?? setting.key ?? OPTION_KEYS);
  return ['id', 'type', 'bindings', ...keys];
}

it('has a form field for each field of the element schema', () => {
  const actual = new Set(Object.keys(ELEMENT_SETTINGS).flatMap(listEditableKeys));

  expect(actual).toEqual(new Set(Object.keys(elementSchema.shape)));
});

it('has a form field for everything that a built-in sets on an element of that type', () => {
  const elements = BUILT_IN_EXPERIMENTS.flatMap(({ views }) => views.flatMap((v) => v.elements));

  const uneditableFields = elements.flatMap((element) => {
    const defaults = elementSchema.parse({ id: element.id, type: element.type });
    return Object.keys(element)
      .filter((key) => JSON.stringify(element[key]) !== JSON.stringify(defaults[key]))
      .filter((key) => !listEditableKeys(element.type).includes(key))
      .map((key) => `${element.type}.${key}`);
  });

  expect(uneditableFields).toEqual([]);
});
