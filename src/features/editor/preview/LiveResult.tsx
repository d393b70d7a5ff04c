import { type ReactElement, useSyncExternalStore } from 'react';
import { StyleSheet, View } from 'react-native';
import { type DataBuffer, getBufferName } from '@/core/buffers/DataBuffer';
import { getCombinedVersion } from '@/core/buffers/RunData';
import { formatSignificant, NO_VALUE } from '@/core/display/formatNumber';
import type { RunSource } from '@/core/session/RunSource';
import { Text } from '@/ui/Text';
import { SPACING } from '@/ui/theme';
import { useEditor } from '../EditorContext';
import { Sparkline } from './Sparkline';

const MAX_VALUE_COUNT = 3;
const DIGIT_COUNT = 4;

interface LiveResultProps {
  /** The buffers that an input or a step writes, the main one first. */
  bufferIds: readonly string[];
  colorIndex: number;
}

/** The current values of an input or a step, and a small graph of the main one. */
export function LiveResult({ bufferIds, colorIndex }: LiveResultProps): ReactElement | null {
  const { preview } = useEditor();
  const runningIds = bufferIds.filter((id) => preview?.run.buffers.has(id));
  if (!preview || runningIds.length === 0) return null;
  return <LiveBuffers source={preview} bufferIds={runningIds} colorIndex={colorIndex} />;
}

function LiveBuffers(props: LiveResultProps & { source: RunSource }): ReactElement | null {
  const { source, bufferIds, colorIndex } = props;
  useSyncExternalStore(source.subscribe, () => getCombinedVersion(source.run, bufferIds));
  const hasRun = useSyncExternalStore(source.subscribe, () => source.run.durationSeconds > 0);
  const buffers = bufferIds.flatMap((id) => source.run.buffers.get(id) ?? []);
  const [{ kind }] = buffers;
  if (!hasRun && kind !== 'parameter') return null;

  const numberBuffers = buffers.filter((b) => b.kind !== 'array').slice(0, MAX_VALUE_COUNT);
  return (
    <View style={styles.result}>
      {(kind === 'array' || kind === 'stream') && (
        <Sparkline source={source} bufferId={bufferIds[0]} colorIndex={colorIndex} />
      )}
      <View style={styles.values}>
        {numberBuffers.map((buffer) => (
          <LiveValue
            key={buffer.definition.id}
            buffer={buffer}
            isSole={numberBuffers.length === 1}
            isNamed={buffers.length > 1}
          />
        ))}
      </View>
    </View>
  );
}

interface LiveValueProps {
  buffer: DataBuffer;
  isSole: boolean;
  isNamed: boolean;
}

function LiveValue({ buffer, isSole, isNamed }: LiveValueProps): ReactElement {
  const name = getBufferName(buffer);
  const { unit } = buffer.definition;
  const value = formatSignificant(buffer.getLastValue(), DIGIT_COUNT);
  const spokenValue = value === NO_VALUE ? 'no value' : `${value} ${unit}`.trim();
  return (
    <View accessible role="img" aria-label={`${name}: ${spokenValue}`} style={styles.value}>
      {isNamed && (
        <Text variant="tiny" tone="secondaryText" numberOfLines={1}>
          {name}
        </Text>
      )}
      <Text variant={isSole ? 'readout' : 'label'} isNumeric numberOfLines={1}>
        {value}
        <Text variant={isSole ? 'body' : 'tiny'} tone="secondaryText">
          {` ${unit}`}
        </Text>
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  result: { gap: SPACING.sm, paddingBottom: SPACING.xs },
  values: { flexDirection: 'row', gap: SPACING.sm },
  value: { flex: 1 },
});
