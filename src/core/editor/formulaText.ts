import { CONSTANTS } from '../formula/columnFunctions';

/** Maps buffer ids to visible names. */
type VisibleNames = ReadonlyMap<string, string>;

/** jsep treats every character from U+0080 on as a letter. */
const WORD = '[\\w$\\u0080-\\uffff]+';
/** Two words in a row are never valid arithmetic, so together they are one name. */
const PHRASE = `(?!\\d)${WORD}(?: ${WORD})*`;
const NUMBER = '(?:\\d+\\.?\\d*|\\.\\d+)(?:[eE][+-]?\\d+)?';
const PHRASE_PATTERN = new RegExp(`^${PHRASE}$`);
const TOKEN_PATTERN = new RegExp(`\\[([^\\]]*)\\]|${NUMBER}|(${PHRASE})(\\s*\\()?`, 'g');
const LITERAL_NAMES = ['true', 'false', 'null', 'this'];
const TYPOGRAPHIC_OPERATORS: Record<string, string> = {
  '×': '*',
  '·': '*',
  '÷': '/',
  '−': '-',
  '²': '^2',
  '³': '^3',
};

/** Returns how a visible name is typed in a formula: bare if possible, and otherwise in `[ ]`. */
export function quoteName(name: string): string {
  const isReserved = CONSTANTS.has(name) || LITERAL_NAMES.includes(name);
  const hasOperator = [...name].some((character) => character in TYPOGRAPHIC_OPERATORS);
  return PHRASE_PATTERN.test(name) && !isReserved && !hasOperator ? name : `[${name}]`;
}

/** Replaces the buffer ids in a stored formula with their visible names. */
export function convertToVisibleFormula(expression: string, names: VisibleNames): string {
  return replaceVariables(expression, (id) => quoteName(names.get(id) ?? id));
}

/**
 * Replaces the visible names in a typed formula with buffer ids. Letter case matters only between
 * otherwise equal names. Unknown names stay.
 */
export function convertToStoredFormula(text: string, names: VisibleNames): string {
  const entries = [...names];
  const plainText = text.replace(/\[[^\]]*\]|[×·÷−²³]/g, (t) => TYPOGRAPHIC_OPERATORS[t] ?? t);
  return replaceVariables(plainText, (typedName) => {
    const entry =
      entries.find(([, name]) => name === typedName) ??
      entries.find(([, name]) => name.toLowerCase() === typedName.toLowerCase());
    return quoteId(entry?.[0] ?? typedName);
  });
}

/** Replaces the variables of a stored formula that are keys of `newIds`. */
export function renameVariables(expression: string, newIds: ReadonlyMap<string, string>): string {
  return replaceVariables(expression, (id) => quoteId(newIds.get(id) ?? id));
}

/** Lists the variables in order of appearance, also if the formula has a syntax error. */
export function listVariables(expression: string): string[] {
  const variables = new Set<string>();
  replaceVariables(expression, (name) => {
    variables.add(name);
    return name;
  });
  return [...variables];
}

/** Returns the candidate that `name` most likely misspells or abbreviates, if any. */
export function findSimilarName(name: string, candidates: readonly string[]): string | undefined {
  const typedName = name.toLowerCase();
  const distances = candidates.map((c) => getEditDistance(typedName, c.toLowerCase()));
  const minDistance = Math.min(...distances);
  if (minDistance <= Math.min(2, name.length / 2))
    return candidates[distances.indexOf(minDistance)];
  return candidates.find((c) => name.length >= 3 && c.toLowerCase().includes(typedName));
}

/** The parser needs brackets around a name of several words. */
function quoteId(id: string): string {
  return id.includes(' ') ? `[${id}]` : quoteName(id);
}

function replaceVariables(text: string, getReplacement: (name: string) => string): string {
  return text.replace(TOKEN_PATTERN, (token, quoted?: string, bare?: string, call?: string) => {
    const isVariable = bare !== undefined && !call && !CONSTANTS.has(bare);
    const name = isVariable ? bare : quoted;
    return name === undefined ? token : getReplacement(name);
  });
}

/** Levenshtein distance. */
function getEditDistance(first: string, second: string): number {
  let row = Array.from({ length: second.length + 1 }, (_, index) => index);
  for (let i = 0; i < first.length; i++) {
    const nextRow = [i + 1];
    for (let j = 0; j < second.length; j++) {
      const substitutionCost = first[i] === second[j] ? 0 : 1;
      nextRow.push(Math.min(row[j] + substitutionCost, row[j + 1] + 1, nextRow[j] + 1));
    }
    row = nextRow;
  }
  return row[second.length];
}
