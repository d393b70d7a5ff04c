import { getSum } from '../common/numbers';
import { type FormulaNode, parseFormula } from '../formula/parseFormula';
import { findOperation } from '../operations/registry';
import type { BufferInfo, ExperimentPlan, PlannedStep, ValidationIssue } from './plan';
import { MAX_BUFFER_LENGTH, type UncheckedExperiment } from './schema';

const MAX_MEMORY_BYTES = 256e6;
/** One operation is one pass of an interpreted loop over one value. */
const MAX_OPERATIONS_PER_SECOND = 20e6;
/** Memory is estimated for the longest timed run. */
const RUN_SECONDS = 3600;
const BYTES_PER_VALUE = Float64Array.BYTES_PER_ELEMENT;
const DEFAULT_ARRAY_LENGTH = 4096;
const MAX_TRANSFORM_LENGTH = 65_536;

interface StepCost {
  operationsPerSecond: number;
  /** Number of values that the step analyses at a time. */
  windowLength: number;
}

/** Checks the estimates of a run's memory and work against the limits. */
export function checkResources(
  experiment: UncheckedExperiment,
  plan: ExperimentPlan,
): ValidationIssue[] {
  const issues: ValidationIssue[] = [];
  const arrayLengths = new Map<string, number>();
  const costs = plan.steps.map((step) => {
    const cost = estimateStepCost(step, plan, arrayLengths);
    for (const bufferId of step.definition.outputs) arrayLengths.set(bufferId, cost.windowLength);
    return cost;
  });

  const windowValueCount = getSum(
    costs.map(({ windowLength }, i) => windowLength * (plan.steps[i].definition.inputs.length + 1)),
  );
  const memoryBytes = BYTES_PER_VALUE * (countStreamValues(plan) + windowValueCount);
  if (memoryBytes > MAX_MEMORY_BYTES) {
    const message = `The experiment needs about ${Math.ceil(memoryBytes / 1e6)} MB of memory, and the limit is ${MAX_MEMORY_BYTES / 1e6} MB. Keep fewer values, or lower a sensor's rate.`;
    issues.push({ path: ['buffers'], message });
  }

  const workloads = costs.map((cost) => cost.operationsPerSecond);
  if (getSum(workloads) > MAX_OPERATIONS_PER_SECOND) {
    const { definition } = plan.steps[workloads.indexOf(Math.max(...workloads))];
    const index = experiment.steps.indexOf(definition);
    const message = `The analysis is more than a phone can keep up with, and step ${index + 1} does the most work. Use fewer samples, fewer steps or a lower rate.`;
    issues.push({ path: ['steps', index], message });
  }
  return issues;
}

/** Counts values and timestamps. The first unlimited stream to fill up ends the run. */
function countStreamValues(plan: ExperimentPlan): number {
  const streams = [...plan.buffers.values()].filter(({ kind }) => kind === 'stream');
  const unlimitedRatesHz = streams.filter((s) => s.maxLength === 0).map((s) => s.rateHz);
  const runSeconds = Math.min(RUN_SECONDS, MAX_BUFFER_LENGTH / Math.max(1, ...unlimitedRatesHz));
  const timestampCounts = new Map<string | null, number>();
  const valueCounts = streams.map(({ clockId, maxLength, rateHz }) => {
    const valueCount = Math.min(maxLength || MAX_BUFFER_LENGTH, rateHz * runSeconds);
    timestampCounts.set(clockId, Math.max(valueCount, timestampCounts.get(clockId) ?? 0));
    return valueCount;
  });
  return getSum([...valueCounts, ...timestampCounts.values()]);
}

function estimateStepCost(
  step: PlannedStep,
  { buffers }: ExperimentPlan,
  arrayLengths: ReadonlyMap<string, number>,
): StepCost {
  const { definition, plan, clockOperandIndex } = step;
  const clockId = definition.inputs[clockOperandIndex];
  const clock = buffers.get(clockId);
  if (!clock) return { operationsPerSecond: 0, windowLength: 0 };

  const passCount = countPasses(step);
  if (clock.kind === 'array') {
    const windowLength = arrayLengths.get(clockId) ?? DEFAULT_ARRAY_LENGTH;
    return { operationsPerSecond: clock.rateHz * windowLength * passCount, windowLength };
  }
  const windowLength = getWindowLength(step, clock);
  const windowRateHz = plan.mode === 'event' ? (plan.rateHz ?? 0) : 0;
  const transformFactor = hasArrayOutput(step) ? Math.log2(windowLength + 1) : 1;
  const windowOperations = windowRateHz * windowLength * transformFactor;
  return { operationsPerSecond: clock.rateHz * passCount + windowOperations, windowLength };
}

function getWindowLength(step: PlannedStep, clock: BufferInfo): number {
  const sampleCount = getNumberParameter(step, 'sampleCount');
  const windowSeconds = getNumberParameter(step, 'windowSeconds');
  const transformLength = Math.min(clock.maxLength || DEFAULT_ARRAY_LENGTH, MAX_TRANSFORM_LENGTH);
  return (
    sampleCount || windowSeconds * clock.rateHz || (hasArrayOutput(step) ? transformLength : 0)
  );
}

function hasArrayOutput({ plan }: PlannedStep): boolean {
  return plan.mode === 'event' && plan.outputs.some(({ kind }) => kind === 'array');
}

/** Returns 0 if the step's operation has no such parameter. */
function getNumberParameter({ definition }: PlannedStep, key: string): number {
  const descriptor = findOperation(definition.op)?.parameters.find((p) => p.key === key);
  return descriptor ? Number(definition.params[key] ?? descriptor.defaultValue) : 0;
}

/** Returns how often the step loops over its samples: once per operand or formula node. */
function countPasses({ definition }: PlannedStep): number {
  const { op, params, inputs } = definition;
  const parsed = op === 'formula' ? parseFormula(String(params.expression)) : null;
  return inputs.length + (parsed?.status === 'valid' ? countNodes(parsed.root) : 1);
}

function countNodes(node: FormulaNode): number {
  return node.type === 'call' ? 1 + getSum(node.arguments.map(countNodes)) : 1;
}
