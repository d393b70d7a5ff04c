import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactElement, useMemo, useState, useSyncExternalStore } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { formatCount } from '@/core/display/formatNumber';
import { MAX_BUFFER_LENGTH } from '@/core/experiment/schema';
import type { RunSession, TimedRunSettings } from '@/core/session/RunSession';
import { Banner } from '@/ui/Banner';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { TextButton } from '@/ui/TextButton';
import { TextField } from '@/ui/TextField';
import { SPACING } from '@/ui/theme';
import { useRunState } from '../run/useRunSession';
import { getSecondsUntilFull, parseDelay, parseDuration } from './timedRunRules';

const SUGGESTED_SETTINGS: TimedRunSettings = { delaySeconds: 3, durationSeconds: 10 };
const NO_TIMER: TimedRunSettings = { delaySeconds: 0, durationSeconds: 0 };

const MIN_FIELD_WIDTH = 120;

interface TimedRunSheetProps {
  session: RunSession;
  isTimerSet: boolean;
  onClose(): void;
}

export function TimedRunSheet({ session, isTimerSet, onClose }: TimedRunSheetProps): ReactElement {
  const initialSettings = isTimerSet ? session.timedRun : SUGGESTED_SETTINGS;
  const [delayText, setDelayText] = useState(String(initialSettings.delaySeconds));
  const [durationText, setDurationText] = useState(String(initialSettings.durationSeconds));
  const { status } = useRunState(session);
  const delay = parseDelay(delayText);
  const duration = parseDuration(durationText);
  const isInvalid = delay.error !== null || duration.error !== null;
  const settings = { delaySeconds: delay.seconds, durationSeconds: duration.seconds };
  const fieldStyle = { flexGrow: 1, flexBasis: MIN_FIELD_WIDTH * useWindowDimensions().fontScale };

  function applySettings(newSettings: TimedRunSettings): void {
    session.setTimedRun(newSettings);
    onClose();
  }

  function startRun(): void {
    applySettings(settings);
    void session.play();
  }

  const footer = (
    <>
      {status === 'idle' && (
        <TextButton label="Start timed run" disabled={isInvalid} onPress={startRun} />
      )}
      <View style={styles.buttonRow}>
        {isTimerSet && (
          <TextButton
            label="Turn off"
            variant="secondary"
            onPress={() => applySettings(NO_TIMER)}
            style={styles.button}
          />
        )}
        <TextButton
          label="Set timer"
          variant={status === 'idle' ? 'secondary' : 'primary'}
          disabled={isInvalid}
          onPress={() => applySettings(settings)}
          style={styles.button}
        />
      </View>
    </>
  );
  return (
    <Sheet title="Timed run" onClose={onClose} footer={footer}>
      <Text tone="secondaryText">
        {status === 'idle'
          ? 'Starts and stops by itself, so that you don’t touch the phone while it measures.'
          : 'This run has already started. The delay applies the next time, after Clear.'}
      </Text>
      <View style={styles.fieldRow}>
        <View style={fieldStyle}>
          <TextField
            label="Start delay (s)"
            caption="The last three seconds beep."
            value={delayText}
            onChangeText={setDelayText}
            error={delay.error}
            placeholder="0"
            inputMode="decimal"
            selectTextOnFocus
          />
        </View>
        <View style={fieldStyle}>
          <TextField
            label="Duration (s)"
            caption="0 records until you press Pause."
            value={durationText}
            onChangeText={setDurationText}
            error={duration.error}
            placeholder="0"
            inputMode="decimal"
            selectTextOnFocus
          />
        </View>
      </View>
      {duration.error === null && duration.seconds > 0 && (
        <DurationWarning session={session} durationSeconds={duration.seconds} />
      )}
    </Sheet>
  );
}

interface DurationWarningProps {
  session: RunSession;
  durationSeconds: number;
}

/** Warns if the run would not last `durationSeconds`. */
function DurationWarning({ session, durationSeconds }: DurationWarningProps): ReactElement | null {
  const { run } = session;
  const secondsUntilFull = useMemo(() => getSecondsUntilFull(run.experiment), [run]);
  const isOverdue = useSyncExternalStore(
    session.subscribe,
    () => session.state.status !== 'finished' && run.durationSeconds >= durationSeconds,
  );
  if (isOverdue) {
    return (
      <Banner
        icon={TriangleAlert}
        title="This run is already longer"
        message="With this duration it records nothing more. It keeps what it has."
      />
    );
  }
  if (durationSeconds < secondsUntilFull) return null;
  return (
    <Banner
      icon={TriangleAlert}
      title="The run will stop early"
      message={`It is full after about ${Math.floor(secondsUntilFull)} s, at ${formatCount(MAX_BUFFER_LENGTH)} values, and keeps them all.`}
    />
  );
}

const styles = StyleSheet.create({
  fieldRow: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  buttonRow: { flexDirection: 'row', gap: SPACING.sm },
  button: { flex: 1 },
});
