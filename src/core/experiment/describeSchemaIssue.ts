import type { z } from 'zod';
import type { ValidationIssue } from './plan';

type Path = ValidationIssue['path'];

const ITEM_NAMES = new Map([
  ['inputs', 'Input'],
  ['buffers', 'Buffer'],
  ['steps', 'Step'],
  ['views', 'View'],
]);

const TYPE_NAMES = new Map([
  ['string', 'text in quotes'],
  ['number', 'a number'],
  ['int', 'a whole number'],
  ['boolean', 'true or false'],
  ['array', 'a list in [ ]'],
]);

/** Rewords a zod issue for the user. The issue must come from a parse with `reportInput`. */
export function describeSchemaIssue(issue: z.core.$ZodIssue): ValidationIssue {
  const path = issue.path.map((key) => (typeof key === 'number' ? key : String(key)));
  const { owner, fieldPath } = splitPath(path);
  const [field, ...entryPath] = fieldPath;
  if (field === undefined) return { path, message: `${owner} ${describeRequirement(issue)}.` };

  const isBlank = typeof issue.input === 'string' && issue.input.trim() === '';
  const isMissing = issue.input == null || (isBlank && issue.code === 'too_small');
  if (isMissing && entryPath.length === 0) return { path, message: `${owner} has no ${field}.` };
  const entry = entryPath.map((key) => (typeof key === 'number' ? `entry ${key + 1}` : `"${key}"`));
  const subject = [...entry.reverse(), `"${field}"`].join(' of ');
  return { path, message: `${owner}: ${subject} ${describeRequirement(issue)}.` };
}

/** Splits `path` into the name of the innermost numbered item and the path within that item. */
function splitPath(path: Path): { owner: string; fieldPath: Path } {
  const [listName, index, innerListName, innerIndex] = path;
  if (listName === 'audioOutput') return { owner: 'The sound output', fieldPath: path.slice(1) };
  const itemName = ITEM_NAMES.get(String(listName));
  if (!itemName || typeof index !== 'number') return { owner: 'The experiment', fieldPath: path };
  if (innerListName === 'elements' && typeof innerIndex === 'number') {
    return { owner: `Item ${innerIndex + 1} of view ${index + 1}`, fieldPath: path.slice(4) };
  }
  return { owner: `${itemName} ${index + 1}`, fieldPath: path.slice(2) };
}

function describeRequirement(issue: z.core.$ZodIssue): string {
  switch (issue.code) {
    case 'invalid_type':
      return `must be ${TYPE_NAMES.get(issue.expected) ?? 'a set of fields in { }'}`;
    case 'too_big':
      if (issue.origin === 'array') return `can have at most ${issue.maximum} entries`;
      if (issue.origin === 'string') return `can have at most ${issue.maximum} characters`;
      return `can be at most ${issue.maximum}`;
    case 'too_small':
      return issue.origin === 'string' ? "can't be empty" : `must be at least ${issue.minimum}`;
    case 'invalid_value':
      return `must be one of: ${issue.values.join(', ')}`;
    case 'invalid_union':
      return 'must be a buffer id or a number';
    default:
      return 'is not valid';
  }
}
