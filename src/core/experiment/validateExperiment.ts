import { z } from 'zod';
import { findOperation } from '../operations/registry';
import { checkResources } from './checkResources';
import { describeSchemaIssue } from './describeSchemaIssue';
import type { ValidationIssue } from './plan';
import { planExperiment, type PlanResult } from './planExperiment';
import {
  type Experiment,
  experimentSchema,
  SCHEMA_VERSION,
  type StepDefinition,
  type UncheckedExperiment,
  uncheckedExperimentSchema,
} from './schema';

export type ValidationResult =
  | { status: 'valid'; experiment: Experiment }
  | { status: 'invalid' | 'newerVersion'; issues: ValidationIssue[] };

type Path = ValidationIssue['path'];

/** Bounds the work of the schema check, which visits every entry of an overlong list. */
const MAX_JSON_VALUE_COUNT = 100_000;
const MAX_JSON_DEPTH = 32;
const TOP_LEVEL_LISTS = ['inputs', 'buffers', 'steps', 'views'];
const REQUIRED_TEXT_FIELDS = ['title', 'op', 'kind', 'type', 'id'];

const newerVersionSchema = z.object({ schemaVersion: z.number().gt(SCHEMA_VERSION) });

/** Checks the parsed JSON of an experiment file and fills in the defaults. */
export function validateExperiment(json: unknown): ValidationResult {
  if (newerVersionSchema.safeParse(json).success) {
    const message = 'Update the app. This experiment was made with a newer version of Physics Lab.';
    return { status: 'newerVersion', issues: [{ path: ['schemaVersion'], message }] };
  }
  if (exceedsSizeLimits(json)) {
    const message = 'This file has far more parts, or parts within parts, than an experiment can.';
    return { status: 'invalid', issues: [{ path: [], message }] };
  }
  const parsed = uncheckedExperimentSchema.safeParse(json, { reportInput: true });
  if (!parsed.success) {
    const schemaIssues = parsed.error.issues.map(describeSchemaIssue);
    return {
      status: 'invalid',
      issues: [...schemaIssues, ...findHiddenIssues(json, schemaIssues)],
    };
  }
  const { issues } = checkExperiment(parsed.data);
  if (issues.length > 0) return { status: 'invalid', issues };
  const steps = parsed.data.steps.map(removeUnknownParams);
  return { status: 'valid', experiment: experimentSchema.parse({ ...parsed.data, steps }) };
}

/** Plans a structurally valid experiment, and lists its semantic errors and exceeded limits. */
export function checkExperiment(experiment: UncheckedExperiment): PlanResult {
  const { plan, issues } = planExperiment(experiment);
  return { plan, issues: [...issues, ...checkResources(experiment, plan)] };
}

function exceedsSizeLimits(json: unknown): boolean {
  let valueCount = 0;
  function visitValue(value: unknown, depth: number): boolean {
    valueCount += 1;
    if (valueCount > MAX_JSON_VALUE_COUNT || depth > MAX_JSON_DEPTH) return true;
    if (typeof value !== 'object' || value === null) return false;
    const children = Array.isArray(value) ? value : Object.values(value);
    return children.some((child) => visitValue(child, depth + 1));
  }
  return visitValue(json, 0);
}

/** Replaces each malformed field, so that the semantic errors elsewhere can be listed as well. */
function findHiddenIssues(json: unknown, schemaIssues: ValidationIssue[]): ValidationIssue[] {
  const fieldPaths = schemaIssues.map(({ path }) =>
    typeof path[path.length - 1] === 'number' ? path.slice(0, -1) : path,
  );
  const isListBroken = ([key, index]: Path): boolean =>
    key === undefined || (index === undefined && TOP_LEVEL_LISTS.includes(String(key)));
  if (fieldPaths.some(isListBroken)) return [];

  const repairedJson: unknown = JSON.parse(JSON.stringify(json));
  for (const path of fieldPaths) replaceField(repairedJson, path);
  const repaired = uncheckedExperimentSchema.safeParse(repairedJson);
  if (!repaired.success) return [];
  return checkExperiment(repaired.data).issues.filter(
    (issue) => !fieldPaths.some((path) => arePathsNested(path, issue.path)),
  );
}

/** Sets a required text to a unique placeholder, and any other field to its default. */
function replaceField(json: unknown, path: Path): void {
  const key = path[path.length - 1];
  const parent = path.slice(0, -1).reduce((value, parentKey) => Object(value)[parentKey], json);
  Object(parent)[key] = REQUIRED_TEXT_FIELDS.includes(String(key)) ? path.join('.') : null;
}

function arePathsNested(first: Path, second: Path): boolean {
  return first.slice(0, second.length).every((key, index) => key === second[index]);
}

function removeUnknownParams(step: StepDefinition): StepDefinition {
  const knownKeys = findOperation(step.op)?.parameters.map(({ key }) => key) ?? [];
  const entries = Object.entries(step.params).filter(([key]) => knownKeys.includes(key));
  return { ...step, params: Object.fromEntries(entries) };
}
