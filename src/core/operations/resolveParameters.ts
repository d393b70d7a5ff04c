import type { ParameterDescriptor, StepParameters } from './types';

export interface ResolvedParameters {
  params: StepParameters;
  problems: { key: string; message: string }[];
}

/** Checks a step's `params` against the operation's descriptors. Unknown keys are ignored. */
export function resolveParameters(
  descriptors: readonly ParameterDescriptor[],
  source: Record<string, unknown>,
): ResolvedParameters {
  const values = new Map(
    descriptors.map(({ key, defaultValue }) => [key, source[key] ?? defaultValue]),
  );
  const problems = descriptors.flatMap((descriptor) => {
    const requirement = findUnmetRequirement(descriptor, values.get(descriptor.key));
    if (!requirement) return [];
    return [{ key: descriptor.key, message: `"${descriptor.name}" must be ${requirement}.` }];
  });

  function getValue(key: string): unknown {
    if (!values.has(key)) throw new Error(`key must name a declared parameter, received "${key}"`);
    return values.get(key);
  }

  return {
    params: {
      getNumber: (key) => Number(getValue(key)),
      getString: (key) => String(getValue(key)),
      getBoolean: (key) => Boolean(getValue(key)),
    },
    problems,
  };
}

function findUnmetRequirement(descriptor: ParameterDescriptor, value: unknown): string | null {
  switch (descriptor.type) {
    case 'number': {
      const { min, max, isInteger } = descriptor;
      const isInRange = typeof value === 'number' && value >= min && value <= max;
      if (isInRange && (!isInteger || Number.isInteger(value))) return null;
      return `a ${isInteger ? 'whole ' : ''}number from ${min} to ${max}`;
    }
    case 'choice': {
      const choices = descriptor.choices.map((choice) => choice.value);
      return choices.some((choice) => choice === value) ? null : `one of: ${choices.join(', ')}`;
    }
    case 'boolean':
      return typeof value === 'boolean' ? null : 'true or false';
    case 'formula':
      return typeof value === 'string' ? null : 'text';
  }
}
