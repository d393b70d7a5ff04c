import { router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Fragment, type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatNounCount } from '@/core/display/formatNumber';
import type { Experiment } from '@/core/experiment/schema';
import { getViewName } from '@/core/experiment/views';
import { useServices } from '@/services/ServicesContext';
import { describeWriteError } from '@/storage/describeWriteError';
import { createExperimentId, saveExperiment } from '@/storage/experiments';
import { Banner } from '@/ui/Banner';
import { Card } from '@/ui/Card';
import { Divider } from '@/ui/Divider';
import { ErrorText } from '@/ui/ErrorText';
import { getExperimentIcon } from '@/ui/experimentIcons';
import { goBack } from '@/ui/ScreenHeader';
import { Text } from '@/ui/Text';
import { TextButton } from '@/ui/TextButton';
import { SPACING, usePalette } from '@/ui/theme';
import { getCategoryColor, getSensorNames } from '../home/ExperimentRow';
import { useMissingInputKinds } from '../home/useMissingInputKinds';
import { useDatabase } from '../settings/SettingsProvider';
import { ImportLayout } from './ImportLayout';

export function ImportPreview({ experiment }: { experiment: Experiment }): ReactElement {
  const palette = usePalette();
  const { clock } = useServices();
  const database = useDatabase();
  const missingKinds = useMissingInputKinds();
  // Chosen once, so that a double tap on Import stores one experiment.
  const [id] = useState(() => createExperimentId(clock.getDate()));
  const [isImported, setIsImported] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const missingInputs = experiment.inputs.filter(({ kind }) => missingKinds.includes(kind));
  const missingNames = getSensorNames({ ...experiment, inputs: missingInputs });

  function importExperiment(): void {
    saveExperiment(database, { ...experiment, id }, clock.getDate()).then(
      () => setIsImported(true),
      (error: unknown) => setErrorMessage(describeWriteError(error)),
    );
  }

  const footer = isImported ? (
    <>
      {missingNames.length === 0 && (
        <TextButton label="Open experiment" onPress={() => router.replace(`/experiment/${id}`)} />
      )}
      <TextButton label="Done" variant="secondary" onPress={goBack} />
    </>
  ) : (
    <>
      {errorMessage && <ErrorText>{errorMessage}</ErrorText>}
      <TextButton label="Import" onPress={importExperiment} />
      <TextButton label="Cancel" variant="secondary" onPress={goBack} />
    </>
  );
  return (
    <ImportLayout
      icon={getExperimentIcon(experiment.icon)}
      color={getCategoryColor(palette, experiment.category)}
      title={experiment.title}
      subtitle={experiment.description}
      footer={footer}
    >
      {isImported && <Banner icon={CircleCheck} tone="success" title="Added to My experiments" />}
      <Card style={styles.card}>
        {listFacts(experiment).map(([name, value], index) => (
          <Fragment key={name}>
            {index > 0 && <Divider />}
            <View style={styles.fact}>
              <Text tone="secondaryText">{name}</Text>
              <Text variant="row" style={styles.value}>
                {value}
              </Text>
            </View>
          </Fragment>
        ))}
      </Card>
      {missingNames.length > 0 && (
        <Banner
          icon={TriangleAlert}
          title="Sensor not available"
          message={`This phone lacks: ${missingNames.join(', ')}. You can keep, edit and share the experiment, but not run it.`}
        />
      )}
    </ImportLayout>
  );
}

function listFacts(experiment: Experiment): [name: string, value: string][] {
  const { steps, views, audioOutput } = experiment;
  const facts: [string, string][] = [
    ['Sensors', getSensorNames(experiment).join(', ') || 'None'],
    ['Analysis', formatNounCount(steps.length, 'step')],
    ['Views', views.map((view) => getViewName(experiment, view)).join(', ')],
  ];
  return audioOutput ? [...facts, ['Sound', `Plays a ${audioOutput.kind}`]] : facts;
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  fact: { flexDirection: 'row', gap: SPACING.lg },
  value: { flex: 1, textAlign: 'right' },
});
