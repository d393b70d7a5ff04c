import Check from 'lucide-react-native/icons/check';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { type ReactElement, useSyncExternalStore } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { formatDuration } from '@/core/display/formatNumber';
import type { RunSession } from '@/core/session/RunSession';
import { Button } from '@/ui/Button';
import { Text } from '@/ui/Text';
import { RADIUS, usePalette } from '@/ui/theme';
import { useRunState } from './useRunSession';

const APPEARANCES = {
  idle: { label: 'Play', icon: Play, background: 'accent', tone: 'onAccent' },
  paused: { label: 'Play', icon: Play, background: 'accent', tone: 'onAccent' },
  starting: { label: 'Cancel', icon: null, background: 'accent', tone: 'onAccent' },
  countdown: { label: 'Pause', icon: Pause, background: 'danger', tone: 'onAccent' },
  running: { label: 'Pause', icon: Pause, background: 'danger', tone: 'onAccent' },
  finished: { label: 'Finished', icon: Check, background: 'fill', tone: 'text' },
} as const;

export function PlayButton({ session }: { session: RunSession }): ReactElement {
  const palette = usePalette();
  const { status } = useRunState(session);
  const durationText = useSyncExternalStore(session.subscribe, () =>
    formatDuration(session.run.durationSeconds),
  );
  const isStarting = useSyncExternalStore(session.subscribe, () => session.isStarting);
  const { label, icon: Icon, background, tone } = APPEARANCES[isStarting ? 'starting' : status];
  const isFinished = status === 'finished';
  return (
    <Button
      label={label}
      onPress={() => (label === 'Play' ? void session.play() : session.pause())}
      disabled={isFinished}
      style={[styles.button, { backgroundColor: palette[background] }]}
    >
      {Icon ? (
        <Icon size={18} color={palette[tone]} fill={isFinished ? 'none' : palette[tone]} />
      ) : (
        <ActivityIndicator aria-label="Starting" color={palette[tone]} />
      )}
      <Text
        variant="row"
        tone={tone}
        isNumeric
        numberOfLines={1}
        adjustsFontSizeToFit
        style={styles.text}
        maxFontSizeMultiplier={1.2}
      >
        {status === 'idle' ? label : durationText}
      </Text>
    </Button>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 5,
    paddingHorizontal: 4,
    flexBasis: 112,
    flexShrink: 1,
    minWidth: 84,
    minHeight: 46,
    borderRadius: RADIUS.full,
    opacity: 1,
  },
  text: { flexShrink: 1 },
});
