import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { ErrorText } from '@/ui/ErrorText';
import { Text } from '@/ui/Text';
import { RADIUS, SPACING, usePalette } from '@/ui/theme';
import { RunBanners } from '../../run/RunBanners';
import { useEditor } from '../EditorContext';
import type { LivePreview } from './useLivePreview';

const CAPTIONS = {
  Inputs: 'See what each sensor reads right now',
  Analysis: 'Each step shows its result as you build',
  Views: 'Try the screen with real measurements',
};

interface LiveCardProps extends LivePreview {
  tab: keyof typeof CAPTIONS;
}

export function LiveCard({ session, isLive, setIsLive, tab }: LiveCardProps): ReactElement {
  const palette = usePalette();
  const { issues } = useEditor();
  const Icon = isLive ? Pause : Play;
  return (
    <>
      <Card style={styles.card}>
        <Button
          role="switch"
          label="Live"
          aria-checked={isLive}
          onPress={() => setIsLive(!isLive)}
          style={[styles.button, { backgroundColor: isLive ? palette.danger : palette.accent }]}
        >
          <Icon size={16} color={palette.onAccent} fill={palette.onAccent} />
          <Text variant="row" tone="onAccent">
            Live
          </Text>
        </Button>
        <Text variant="caption" tone="secondaryText" style={styles.caption}>
          {session ? CAPTIONS[tab] : 'Fix the marked problems to see live values'}
        </Text>
      </Card>
      {issues.map(({ part, message }) => !part && <ErrorText key={message}>{message}</ErrorText>)}
      {session && <RunBanners session={session} />}
    </>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.full,
  },
  caption: { flex: 1 },
});
