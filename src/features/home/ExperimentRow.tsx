import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { INPUT_KIND_DESCRIPTORS, type InputKind } from '@/core/experiment/inputKinds';
import type { Experiment } from '@/core/experiment/schema';
import { getInputKinds } from '@/core/session/checkRequirements';
import { getExperimentIcon } from '@/ui/experimentIcons';
import { ListRow, type RowPosition } from '@/ui/ListRow';
import type { Palette } from '@/ui/palette';
import { usePalette } from '@/ui/theme';
import { matchesQuery } from './homeItems';

const CATEGORY_COLOR_INDICES = new Map([
  ['Mechanics', 1],
  ['Acoustics', 3],
  ['Light', 2],
]);

interface ExperimentRowProps extends RowPosition {
  experiment: Experiment;
  missingKinds: readonly InputKind[];
  accessory?: ReactNode;
}

export function ExperimentRow({
  experiment,
  missingKinds,
  ...props
}: ExperimentRowProps): ReactElement {
  const palette = usePalette();
  const isAvailable = experiment.inputs.every(({ kind }) => !missingKinds.includes(kind));
  const sensorNames = getSensorNames(experiment);
  const soleDevice = sensorNames[0] ?? (experiment.audioOutput ? 'Speaker' : undefined);
  return (
    <ListRow
      icon={getExperimentIcon(experiment.icon)}
      color={getCategoryColor(palette, experiment.category)}
      title={experiment.title}
      subtitle={isAvailable ? experiment.description : 'Sensor not available'}
      badge={sensorNames.length > 1 ? `${sensorNames.length} sensors` : soleDevice}
      disabled={!isAvailable}
      onPress={() => router.navigate(`/experiment/${encodeURIComponent(experiment.id)}`)}
      {...props}
    />
  );
}

export function getCategoryColor(palette: Palette, category: string): string {
  return palette.series[CATEGORY_COLOR_INDICES.get(category) ?? 0];
}

export function getSensorNames(experiment: Experiment): string[] {
  return getInputKinds(experiment).map((kind) => INPUT_KIND_DESCRIPTORS[kind].sensorName);
}

export function isExperimentMatch(experiment: Experiment, query: string): boolean {
  const { title, description, category } = experiment;
  return matchesQuery(query, [title, description, category, ...getSensorNames(experiment)]);
}
