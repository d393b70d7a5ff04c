import { router } from 'expo-router';
import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Experiment } from '@/core/experiment/schema';
import { ErrorText } from '@/ui/ErrorText';
import { TextButton } from '@/ui/TextButton';
import { SPACING } from '@/ui/theme';
import { getDuplicateRoute, getEditRoute } from './editorRoutes';
import { useExperiment } from './useExperiment';
import { useShareExperiment } from './useFileTask';

interface ExperimentActionsProps {
  experiment: Experiment;
  onNavigate(): void;
}

/** The info sheet's actions. `onNavigate` closes the sheet before another screen opens. */
export function ExperimentActions({
  experiment,
  onNavigate,
}: ExperimentActionsProps): ReactElement | null {
  // A saved run outlives its experiment.
  const current = useExperiment(experiment.id);
  const sharing = useShareExperiment(current ?? experiment);
  if (!current) return null;

  function openCopy(): void {
    onNavigate();
    router.push(getDuplicateRoute(experiment.id));
  }

  // A run screen keeps the definition that it was opened with, so the editor takes its place.
  // The run screen asks first if it holds unsaved data.
  function openEditor(): void {
    onNavigate();
    router.replace(getEditRoute(experiment.id));
  }

  const buttonProps = { variant: 'secondary', style: styles.button } as const;
  return (
    <View style={styles.actions}>
      <View style={styles.row}>
        {!current.builtIn && (
          <>
            <TextButton label="Edit" icon={Pencil} onPress={openEditor} {...buttonProps} />
            <TextButton
              label="Share"
              icon={Share}
              onPress={() => void sharing.start()}
              {...buttonProps}
            />
          </>
        )}
        <TextButton label="Duplicate" icon={Copy} onPress={openCopy} {...buttonProps} />
      </View>
      {sharing.error && <ErrorText>{sharing.error}</ErrorText>}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { gap: SPACING.sm },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: { flexGrow: 1 },
});
