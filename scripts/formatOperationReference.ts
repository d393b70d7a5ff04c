import { format, resolveConfig } from 'prettier';
import { OPERATIONS } from '@/core/operations/registry';
import type { OperationDescriptor, ParameterDescriptor } from '@/core/operations/types';

export const REFERENCE_PATH = 'docs/operations.md';

const INTRODUCTION = `# Operations

Every analysis step of an experiment runs one of these operations. \`npm run docs\` writes this page
from the descriptors in \`src/core/operations\`, so edit those instead.

- \`inputs\` and \`outputs\` are positional. An input is a buffer id or a number written as a string,
  which counts as a parameter. An empty string skips an output.
- A **stream** has one value per time, an **array** is replaced whole and has an x axis, a
  **parameter** is one number, and a **table** column has one value per kept row.
- The first stream or array input sets the clock. Inputs on other clocks hold their latest value.
- A result that is not finite is NaN.`;

/** Returns the Markdown of the operation reference, formatted by Prettier. */
export async function formatOperationReference(): Promise<string> {
  const groups = [...new Set(OPERATIONS.map(({ group }) => group))].map((name) => ({
    name,
    operations: OPERATIONS.filter(({ group }) => group === name),
  }));
  const index = formatTable(
    ['Group', 'Operations'],
    groups.map(({ name, operations }) => [
      name,
      operations.map(({ id }) => `[\`${id}\`](#${id.toLowerCase()})`).join(', '),
    ]),
  );
  const sections = groups.flatMap(({ name, operations }) => [
    `## ${name}`,
    ...operations.map(formatOperation),
  ]);
  const config = await resolveConfig(REFERENCE_PATH);
  return format([INTRODUCTION, index, ...sections].join('\n\n'), { ...config, parser: 'markdown' });
}

function formatOperation(operation: OperationDescriptor): string {
  const { id, name, help, details, inputs, outputs, parameters } = operation;
  const inputTexts = inputs.map(
    (port) => `${port.name} (${port.kinds.join(', ')}${port.isOptional ? '; optional' : ''})`,
  );
  const outputTexts = outputs.map((port) => port.name);
  const parameterTable = formatTable(
    ['Parameter', 'Values', 'Default', 'Meaning'],
    parameters.map((parameter) => [
      `\`${parameter.key}\``,
      describeValues(parameter),
      `\`${JSON.stringify(parameter.defaultValue)}\``,
      parameter.help,
    ]),
  );
  return [
    `### ${id}`,
    `**${name}.** ${help}`,
    details,
    `- Inputs: ${formatPorts(inputTexts)}\n- Outputs: ${formatPorts(outputTexts)}`,
    parameters.length > 0 && parameterTable,
  ]
    .filter(Boolean)
    .join('\n\n');
}

/** Lists identical ports once, with their count. */
function formatPorts(texts: readonly string[]): string {
  const entries = [...new Set(texts)].map((text) => {
    const count = texts.filter((other) => other === text).length;
    return count > 1 ? `${count} × ${text}` : text;
  });
  return entries.join(', ') || 'none';
}

function describeValues(parameter: ParameterDescriptor): string {
  switch (parameter.type) {
    case 'number': {
      const { min, max, unit, isInteger } = parameter;
      return [isInteger && 'integer,', min, 'to', max, unit].filter((p) => p || p === 0).join(' ');
    }
    case 'choice':
      return parameter.choices.map(({ value }) => `\`${value}\``).join(', ');
    case 'boolean':
      return 'boolean';
    case 'formula':
      return 'text';
  }
}

function formatTable(headers: string[], rows: string[][]): string {
  return [headers, headers.map(() => '---'), ...rows]
    .map((cells) => `| ${cells.map((cell) => cell.replaceAll('|', '\\|')).join(' | ')} |`)
    .join('\n');
}
