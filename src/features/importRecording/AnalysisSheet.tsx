import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Engine } from '@/core/engine/Engine';
import { isControlType } from '@/core/experiment/elementSchema';
import type { Experiment, ViewDefinition } from '@/core/experiment/schema';
import { listElements } from '@/core/experiment/views';
import type { ExperimentFit } from '@/core/recordings/listFittingExperiments';
import { readControlValues, readKeptValues } from '@/core/recordings/exportedSettings';
import type { Recording } from '@/core/recordings/types';
import { EngineController } from '@/core/session/EngineController';
import { useServices } from '@/services/ServicesContext';
import { Banner } from '@/ui/Banner';
import { ProgressFooter } from '@/ui/ProgressFooter';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { SPACING } from '@/ui/theme';
import { ViewBlocks } from '../views/ViewBlocks';
import { useRecordingImport } from './useRecordingImport';

interface AnalysisSheetProps {
  fit: ExperimentFit;
  fileName: string;
  recording: Recording;
  pauseTimes: readonly number[];
  onClose(): void;
}

/** Asks for the values that a recording lacks, such as a pendulum's length, and imports it. */
export function AnalysisSheet(props: AnalysisSheetProps): ReactElement {
  const { fit, fileName, recording, pauseTimes, onClose } = props;
  const { experiment, feeds, limitations } = fit;
  const { clock } = useServices();
  const [controls] = useState(
    () => new EngineController(createEngine(experiment, recording), clock),
  );
  const [controlsView] = useState(() => createControlsView(experiment));
  const { progress, errorMessage, start, cancel } = useRecordingImport();
  const hasControls = controlsView.elements.length > 0;

  const footer = (
    <ProgressFooter
      startLabel="Import"
      progress={progress}
      errorMessage={errorMessage}
      onStart={() => void start({ settings: controls.run, feeds, pauseTimes, fileName })}
      onCancel={cancel}
    />
  );
  return (
    <Sheet title={experiment.title} onClose={onClose} footer={footer}>
      <Text tone="secondaryText">
        {hasControls && !progress
          ? 'Check that these are as they were for the recording. You can still correct them in the saved run.'
          : 'The recording is analysed and added to your saved runs.'}
      </Text>
      {limitations.length > 0 && (
        <Banner icon={TriangleAlert} title="Partly fits" message={limitations.join('\n')} />
      )}
      {hasControls && !progress && (
        <View style={styles.controls}>
          <ViewBlocks view={controlsView} source={controls} />
        </View>
      )}
    </Sheet>
  );
}

function createEngine(experiment: Experiment, recording: Recording): Engine {
  const engine = new Engine(experiment);
  for (const [bufferId, value] of readControlValues(recording, experiment)) {
    engine.setParameter(bufferId, value);
  }
  engine.setTableColumns(readKeptValues(recording, experiment));
  return engine;
}

/** Collects the controls of all views, one for each parameter. */
function createControlsView(experiment: Experiment): ViewDefinition {
  const controls = listElements(experiment).filter(({ type }) => isControlType(type));
  const elements = controls.filter(
    (control) => control === controls.find((other) => other.bindings[0] === control.bindings[0]),
  );
  return { id: 'controls', title: '', elements };
}

// The controls bring their own cards, whose padding would double the sheet's.
const styles = StyleSheet.create({ controls: { margin: -SPACING.lg } });
