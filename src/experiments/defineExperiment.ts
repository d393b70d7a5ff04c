import { elementSchema, type ViewElement } from '@/core/experiment/elementSchema';
import { type Experiment, experimentSchema, type ExperimentSource } from '@/core/experiment/schema';
import { parseFormula } from '@/core/formula/parseFormula';

export const CATEGORIES = ['Raw sensors', 'Mechanics', 'Acoustics', 'Light', 'Location'] as const;

const ELEMENT_DEFAULTS = elementSchema.parse({ id: 'element', type: 'info' });

export type ElementSource = Pick<ViewElement, 'type'> & Partial<Omit<ViewElement, 'id'>>;
export type StepSource = Omit<NonNullable<ExperimentSource['steps']>[number], 'id'>;
export type BufferSource = ExperimentSource['buffers'][number];

/** An experiment file without the ids of its steps, views and elements. */
export interface BuiltInSource extends Omit<ExperimentSource, 'steps' | 'views'> {
  id: string;
  category: (typeof CATEGORIES)[number];
  steps?: StepSource[];
  views: { title: string; elements: ElementSource[] }[];
}

/**
 * Numbers the steps, views and elements, and fills in the defaults of the experiment file. The
 * elements bypass the schema, which would be most of the start-up work; a test validates them.
 */
export function defineExperiment({ steps = [], views, ...source }: BuiltInSource): Experiment {
  const experiment = experimentSchema.parse({
    ...source,
    builtIn: true,
    steps: steps.map((step, index) => ({ id: `step${index + 1}`, ...step })),
    views: [],
  });
  return {
    ...experiment,
    views: views.map(({ title, elements }, viewIndex) => ({
      id: `view${viewIndex + 1}`,
      title,
      elements: elements.map((element, index) => ({
        ...ELEMENT_DEFAULTS,
        ...element,
        id: `element${viewIndex + 1}-${index + 1}`,
      })),
    })),
  };
}

/** The first stream or array in `expression` sets the step's clock. */
export function defineFormula(outputId: string, expression: string): StepSource {
  const parsed = parseFormula(expression);
  if (parsed.status === 'invalid') {
    throw new Error(`expression must be valid (output id "${outputId}"): ${parsed.message}`);
  }
  return {
    op: 'formula',
    inputs: parsed.variableNames,
    outputs: [outputId],
    params: { expression },
  };
}
