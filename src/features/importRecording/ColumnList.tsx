import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColumnMapping, RecordingColumn, RecordingTable } from '@/core/recordings/types';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Divider } from '@/ui/Divider';
import { Text } from '@/ui/Text';
import { SPACING, usePalette } from '@/ui/theme';
import { describeFirstValues, describeRole, isQuestion } from './describeRecording';

interface ColumnListProps {
  title: string;
  table: RecordingTable;
  mapping: ColumnMapping;
  /** Columns whose one value restores a control of the experiment that exported the file. */
  settingColumns: readonly RecordingColumn[];
  onSelect(column: RecordingColumn): void;
}

/** The columns of one table, each with its first values and what it is read as. */
export function ColumnList(props: ColumnListProps): ReactElement {
  const { title, table, mapping, settingColumns, onSelect } = props;
  const palette = usePalette();
  return (
    <>
      <Text role="heading" variant="row" style={styles.title}>
        {title}
      </Text>
      <Card style={styles.card}>
        {table.columns.map((column, index) => {
          const role = mapping.get(column);
          const isSetting = !role && settingColumns.includes(column);
          const isUsed = role !== undefined || isSetting;
          const usageText = isSetting ? 'Saved setting' : describeRole(role);
          const usedTone = isQuestion(role) ? 'warning' : 'accent';
          return (
            <Fragment key={index}>
              {index > 0 && <Divider />}
              <Button
                label={`${column.header}: ${usageText}`}
                onPress={() => onSelect(column)}
                style={styles.row}
              >
                <View style={styles.texts}>
                  <Text variant="row" tone={isUsed ? 'text' : 'secondaryText'} numberOfLines={2}>
                    {column.header}
                  </Text>
                  <Text variant="caption" tone="secondaryText" isNumeric numberOfLines={1}>
                    {describeFirstValues(column)}
                  </Text>
                  <Text variant="label" tone={isUsed ? usedTone : 'secondaryText'}>
                    {usageText}
                  </Text>
                </View>
                <ChevronRight size={18} color={palette.secondaryText} />
              </Button>
            </Fragment>
          );
        })}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  title: { paddingTop: SPACING.sm, paddingHorizontal: SPACING.xs },
  card: { padding: 0, gap: 0, overflow: 'hidden' },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 10,
  },
  texts: { flex: 1, gap: 2 },
});
