import { useIsFocused, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Experiment } from '@/core/experiment/schema';
import { isActive } from '@/core/session/runState';
import { LoadingScreen } from '@/ui/MessageScreen';
import { Screen } from '@/ui/Screen';
import { ExportAction } from '../export/ExportAction';
import { InfoButton } from '../guide/InfoButton';
import { useExperiment } from '../myExperiments/useExperiment';
import { RemoteAction } from '../remote/RemoteAction';
import { RunKeeper } from '../savedRuns/RunKeeper';
import { SaveRunAction } from '../savedRuns/SaveRunAction';
import { NotFoundScreen } from '../shell/NotFoundScreen';
import { Countdown } from '../timedRun/Countdown';
import { TimedRunAction } from '../timedRun/TimedRunAction';
import { ViewTabs } from '../views/ViewTabs';
import { ClearAction } from './ClearAction';
import { PlayButton } from './PlayButton';
import { RunBanners } from './RunBanners';
import { Toolbar } from './Toolbar';
import { useRunSession } from './useRunSession';

export function ExperimentScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const experiment = useExperiment(id);
  if (experiment === undefined) return <LoadingScreen />;
  if (experiment === null) return <NotFoundScreen />;
  return <LiveRun key={id} experiment={experiment} />;
}

function LiveRun({ experiment }: { experiment: Experiment }): ReactElement {
  const session = useRunSession(experiment);
  const isFocused = useIsFocused();

  // A screen on top of this one keeps the data, but must not keep the hardware.
  useEffect(() => {
    if (!isFocused && isActive(session.state.status)) session.pause();
  }, [isFocused, session]);

  return (
    <Screen>
      <Toolbar title={experiment.title} trailing={<InfoButton source={session} />}>
        <PlayButton session={session} />
        <ClearAction session={session} />
        <TimedRunAction session={session} />
        <RemoteAction session={session} />
        <SaveRunAction session={session} />
        <ExportAction source={session} runName={experiment.title} />
      </Toolbar>
      <View style={styles.body}>
        <ViewTabs source={session}>
          <RunKeeper session={session} />
          <RunBanners session={session} />
        </ViewTabs>
        <Countdown session={session} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({ body: { flex: 1 } });
