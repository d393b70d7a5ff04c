import { EXPERIMENT_ENTRY_NAME } from './packExperiment';

/** Limits both the file and what it expands to. */
export const MAX_EXPERIMENT_FILE_BYTES = 5 * 1024 * 1024;

/** Why a file holds no experiment, in the user's words. */
export const REFUSALS = {
  tooLarge: 'This file is larger than 5 MB, the limit for an experiment.',
  expandsTooFar: 'This zip unpacks to more than 5 MB, the limit for an experiment.',
  unreadable: 'This file could not be opened. Save it to your phone, then use Import file.',
  empty: 'This file is empty. It may not have finished downloading.',
  damagedZip: 'This zip is damaged or locked with a password. Ask for it to be sent again.',
  noEntry: `This zip doesn't hold an experiment: there is no ${EXPERIMENT_ENTRY_NAME} in it.`,
  severalEntries: 'This zip holds several experiments. Unpack it and open them one at a time.',
  phyphox:
    "This is a phyphox experiment. Physics Lab can't run those, but you can build it again with New experiment.",
  notUtf8: "This file isn't saved as UTF-8 text. Save it again with the encoding UTF-8.",
  notExperiment: "This file isn't an experiment. Choose a zip or JSON file made by Physics Lab.",
} as const;

/** Thrown within this module only; `message` is in the user's words. */
export class RefusalError extends Error {}
