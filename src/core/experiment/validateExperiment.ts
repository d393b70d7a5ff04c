import { z } from 'zod';
import type { ValidationIssue } from './plan';
import { planExperiment } from './planExperiment';
import {
  type Experiment,
  experimentSchema,
  SCHEMA_VERSION,
  uncheckedExperimentSchema,
} from './schema';

export type ValidationResult =
  | { status: 'valid'; experiment: Experiment }
  | { status: 'invalid' | 'newerVersion'; issues: ValidationIssue[] };

const newerVersionSchema = z.object({ schemaVersion: z.number().gt(SCHEMA_VERSION) });

/** Checks the parsed JSON of an experiment file and fills in the defaults. */
export function validateExperiment(json: unknown): ValidationResult {
  if (newerVersionSchema.safeParse(json).success) {
    const message = 'Update the app. This experiment was made with a newer version of Physics Lab.';
    return { status: 'newerVersion', issues: [{ path: ['schemaVersion'], message }] };
  }
  const parsed = uncheckedExperimentSchema.safeParse(json);
  if (!parsed.success) {
    return { status: 'invalid', issues: parsed.error.issues.map(describeSchemaIssue) };
  }
  const { issues } = planExperiment(parsed.data);
  if (issues.length > 0) return { status: 'invalid', issues };
  return { status: 'valid', experiment: experimentSchema.parse(parsed.data) };
}

function describeSchemaIssue(issue: z.core.$ZodIssue): ValidationIssue {
  const path = issue.path.map((key) => (typeof key === 'number' ? key : String(key)));
  return { path, message: `${z.core.toDotPath(path) || 'The file'}: ${issue.message}` };
}
