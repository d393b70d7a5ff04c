import CircleCheck from 'lucide-react-native/icons/circle-check';
import { type ReactElement, useSyncExternalStore } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  describeKeptPoints,
  getBoundValues,
  getElementLabel,
  getOptionValues,
} from '@/core/display/readouts';
import { Badge } from '@/ui/Badge';
import { Card } from '@/ui/Card';
import { Select } from '@/ui/Select';
import { SwitchRow } from '@/ui/SwitchRow';
import { TextButton } from '@/ui/TextButton';
import { SPACING } from '@/ui/theme';
import { Caption } from './Caption';
import type { ElementProps } from './ElementProps';
import { useElementVersion } from './useElementVersion';

export function DropdownElement(props: ElementProps): ReactElement {
  const { element, source } = props;
  useElementVersion(props);
  const [value] = getBoundValues(element.bindings, source.run);
  const optionValues = getOptionValues(element);
  return (
    <Card style={styles.card}>
      <Select
        label={getElementLabel(element, source.run)}
        options={element.options.map((label, index) => ({ label, value: index }))}
        value={optionValues.indexOf(value)}
        onChange={(index) =>
          source.controls?.setParameter(element.bindings[0], optionValues[index])
        }
        disabled={!source.controls}
      />
      <Caption>{element.caption}</Caption>
    </Card>
  );
}

export function ToggleElement(props: ElementProps): ReactElement {
  const { element, source } = props;
  useElementVersion(props);
  const [value] = getBoundValues(element.bindings, source.run);
  return (
    <Card style={styles.card}>
      <SwitchRow
        label={getElementLabel(element, source.run)}
        labelVariant="label"
        caption={element.caption}
        value={Boolean(value)}
        onChange={(isOn) => source.controls?.setParameter(element.bindings[0], isOn ? 1 : 0)}
        disabled={!source.controls}
      />
    </Card>
  );
}

export function ButtonElement({ element, source }: ElementProps): ReactElement {
  const isEnabled = useSyncExternalStore(
    source.subscribe,
    () => source.controls?.canPressButton(element.bindings) ?? false,
  );
  const keptText = useSyncExternalStore(source.subscribe, () =>
    describeKeptPoints(element, source.run),
  );
  return (
    <View style={styles.button}>
      <View style={styles.buttonRow}>
        <TextButton
          label={getElementLabel(element, source.run)}
          variant="secondary"
          onPress={() => source.controls?.pressButton(element.bindings)}
          disabled={!isEnabled}
          style={styles.textButton}
        />
        {keptText !== '' && (
          <View aria-live="polite">
            <Badge label={keptText} tone="success" icon={CircleCheck} />
          </View>
        )}
      </View>
      <Caption>{element.caption}</Caption>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: SPACING.sm },
  buttonRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
  textButton: { flexGrow: 1, flexShrink: 1 },
  button: { gap: SPACING.sm },
});
