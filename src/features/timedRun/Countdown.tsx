import { type ReactElement, useSyncExternalStore } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import type { RunSession } from '@/core/session/RunSession';
import { useBottomPadding } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { TextButton } from '@/ui/TextButton';
import { SPACING, usePalette } from '@/ui/theme';
import { useRunState } from '../run/useRunSession';

const MAX_RING_SIZE = 260;
/** In the units of a 100 × 100 view box. */
const RING_RADIUS = 47;
const RING_LENGTH = 2 * Math.PI * RING_RADIUS;
/** Keeps a rounding error in the remaining time from showing a second too many. */
const TOLERANCE_SECONDS = 1e-6;

/** Covers the views while the run counts down. */
export function Countdown({ session }: { session: RunSession }): ReactElement | null {
  return useRunState(session).status === 'countdown' ? <CountdownDial session={session} /> : null;
}

function CountdownDial({ session }: { session: RunSession }): ReactElement {
  const palette = usePalette();
  const size = Math.min(MAX_RING_SIZE, useWindowDimensions().height * 0.38);
  const secondsLeft = useSyncExternalStore(session.subscribe, () =>
    Math.max(1, Math.ceil(session.getCountdownSeconds() - TOLERANCE_SECONDS)),
  );
  const { delaySeconds, durationSeconds } = useSyncExternalStore(
    session.subscribe,
    () => session.timedRun,
  );
  const fraction = Math.min(1, secondsLeft / delaySeconds);
  const ring = { cx: 50, cy: 50, r: RING_RADIUS, fill: 'none', strokeWidth: 4 };

  return (
    <View
      aria-modal
      role="dialog"
      aria-label="Countdown"
      style={[
        styles.cover,
        { backgroundColor: palette.background, paddingBottom: useBottomPadding() },
      ]}
    >
      <View
        accessible
        role="timer"
        aria-live="assertive"
        aria-label={`Starts in ${secondsLeft}`}
        style={[styles.dial, { width: size, height: size }]}
      >
        <Svg viewBox="0 0 100 100" style={styles.ring}>
          <Circle {...ring} stroke={palette.fill} />
          <Circle
            {...ring}
            stroke={palette.accent}
            strokeLinecap="round"
            strokeDasharray={[fraction * RING_LENGTH, RING_LENGTH]}
          />
        </Svg>
        <Text
          variant="result"
          isNumeric
          allowFontScaling={false}
          style={{ fontSize: size * 0.5, lineHeight: size * 0.6 }}
        >
          {secondsLeft}
        </Text>
      </View>
      <Text tone="secondaryText" style={styles.caption}>
        Get ready. Recording{' '}
        {durationSeconds > 0 ? `lasts ${durationSeconds} s.` : 'lasts until you pause.'}
      </Text>
      <TextButton
        label="Cancel"
        variant="secondary"
        onPress={() => session.pause()}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  cover: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xl,
    paddingHorizontal: SPACING.lg,
  },
  dial: { alignItems: 'center', justifyContent: 'center' },
  ring: { position: 'absolute', width: '100%', height: '100%', transform: [{ rotate: '-90deg' }] },
  caption: { textAlign: 'center' },
  button: { minWidth: 160 },
});
