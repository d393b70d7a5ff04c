import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatNounCount } from '@/core/display/formatNumber';
import type { ExportColumn } from '@/core/export/columns';
import { CheckboxRow } from '@/ui/CheckboxRow';
import { Divider } from '@/ui/Divider';
import { Text } from '@/ui/Text';
import { TextButton } from '@/ui/TextButton';
import { SPACING } from '@/ui/theme';

interface ColumnChecklistProps {
  columns: readonly ExportColumn[];
  selectedIds: readonly string[];
  onChange(selectedIds: readonly string[]): void;
}

export function ColumnChecklist({
  columns,
  selectedIds,
  onChange,
}: ColumnChecklistProps): ReactElement {
  const isAllSelected = columns.every(({ id }) => selectedIds.includes(id));
  return (
    <View>
      <View style={styles.header}>
        <Text role="heading" variant="row">
          Columns
        </Text>
        <TextButton
          variant="plain"
          label={isAllSelected ? 'Select none' : 'Select all'}
          onPress={() => onChange(isAllSelected ? [] : columns.map(({ id }) => id))}
          style={styles.selectButton}
        />
      </View>
      {columns.map(({ id, header, length }, index) => (
        <Fragment key={id}>
          {index > 0 && <Divider />}
          <CheckboxRow
            label={header}
            detail={length === 0 ? 'empty' : formatNounCount(length, 'value')}
            isChecked={selectedIds.includes(id)}
            onChange={(isChecked) =>
              onChange(
                isChecked ? [...selectedIds, id] : selectedIds.filter((other) => other !== id),
              )
            }
          />
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginTop: -SPACING.sm,
  },
  selectButton: { marginRight: -SPACING.sm },
});
