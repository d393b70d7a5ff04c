import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { isStatusElement } from '@/core/display/readouts';
import { Card } from '@/ui/Card';
import { Text } from '@/ui/Text';
import { SPACING } from '@/ui/theme';
import { Caption } from './Caption';
import type { ElementProps } from './ElementProps';
import { StatusBadge, StatusDetail } from './StatusElement';

export function InfoElement(props: ElementProps): ReactElement {
  const { label, caption } = props.element;
  if (!isStatusElement(props.element)) {
    return (
      <View style={styles.note}>
        <Text tone="secondaryText">{label}</Text>
        <Caption>{caption}</Caption>
      </View>
    );
  }
  return (
    <Card>
      <View style={styles.header}>
        <Text variant="label">{label || 'Status'}</Text>
        <StatusBadge {...props} />
      </View>
      <StatusDetail {...props} />
      <Caption>{caption}</Caption>
    </Card>
  );
}

const styles = StyleSheet.create({
  note: { gap: SPACING.xs, paddingHorizontal: SPACING.xs },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
});
