import { z } from 'zod';
import { audioOutputSchema } from './audioOutputSchema';
import { elementSchema } from './elementSchema';
import { CAMERA_MEASURES, INPUT_KINDS } from './inputKinds';
import {
  idSchema,
  longTextSchema,
  operandSchema,
  orNull,
  shortTextSchema,
  withDefault,
} from './schemaDefaults';

export const SCHEMA_VERSION = 1;
export const MAX_BUFFER_LENGTH = 1_000_000;
export const MAX_TITLE_LENGTH = 80;

const inputSchema = z.object({
  id: idSchema,
  kind: z.enum(INPUT_KINDS),
  /** 0 means the default rate of the kind. */
  rateHz: withDefault(z.number().min(0).max(192_000), 0),
  cameraMeasure: orNull(z.enum(CAMERA_MEASURES)),
  /** camera: size of the central region in percent, as a parameter id or a number. */
  cameraRegion: orNull(operandSchema),
  /** Maps a channel key to a buffer id. */
  outputs: z.record(z.string(), orNull(idSchema)),
});

const bufferSchema = z.object({
  id: idSchema,
  name: shortTextSchema,
  maxLength: withDefault(z.int().min(0).max(MAX_BUFFER_LENGTH), 0),
  unit: shortTextSchema,
  initialValue: orNull(z.number()),
});

const stepSchema = z.object({
  id: idSchema,
  op: z.string().max(80),
  inputs: withDefault(z.array(operandSchema).max(16), []),
  /** An empty string skips an optional output. */
  outputs: z.array(withDefault(z.string().max(80), '')).max(16),
  params: withDefault(z.record(z.string(), z.unknown()), {}),
});

const viewSchema = z.object({
  id: idSchema,
  title: shortTextSchema,
  elements: z.array(elementSchema).max(40),
});

/** The contents of the info sheet. */
const guideSchema = z.object({
  /** Name of a bundled set-up drawing. */
  drawing: shortTextSchema,
  setup: longTextSchema,
  steps: withDefault(z.array(z.string().max(1000)).max(20), []),
  physics: longTextSchema,
});

export const experimentSchema = z.object({
  schemaVersion: withDefault(z.int().min(1), SCHEMA_VERSION),
  id: withDefault(z.string().max(200), ''),
  title: z.string().trim().min(1).max(MAX_TITLE_LENGTH),
  category: shortTextSchema,
  description: longTextSchema,
  /** Name of a bundled icon; unknown names show the default icon. */
  icon: shortTextSchema,
  guide: orNull(guideSchema),
  builtIn: withDefault(z.boolean(), false),
  inputs: withDefault(z.array(inputSchema).max(12), []),
  audioOutput: orNull(audioOutputSchema),
  buffers: z.array(bufferSchema).max(120),
  steps: withDefault(z.array(stepSchema).max(60), []),
  views: z.array(viewSchema).max(12),
  createdAt: shortTextSchema,
  updatedAt: shortTextSchema,
});

/**
 * Accepts any input kind and element type, so that an unknown one is reported together with the
 * other semantic errors instead of hiding them.
 */
export const uncheckedExperimentSchema = experimentSchema.extend({
  inputs: withDefault(z.array(inputSchema.extend({ kind: z.string().max(80) })).max(12), []),
  views: z
    .array(
      viewSchema.extend({
        elements: z.array(elementSchema.extend({ type: z.string().max(80) })).max(40),
      }),
    )
    .max(12),
});

export type Experiment = z.output<typeof experimentSchema>;
/** An experiment as written in a file or a built-in, before defaults are filled in. */
export type ExperimentSource = z.input<typeof experimentSchema>;
export type UncheckedExperiment = z.output<typeof uncheckedExperimentSchema>;
export type InputDefinition = z.output<typeof inputSchema>;
export type BufferDefinition = z.output<typeof bufferSchema>;
export type StepDefinition = z.output<typeof stepSchema>;
export type ViewDefinition = z.output<typeof viewSchema>;
