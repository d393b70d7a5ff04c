import Table2 from 'lucide-react-native/icons/table-2';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { DecimalSeparator } from '@/core/common/text';
import type { ExportFormat } from '@/core/export/exportRun';
import { countRows } from '@/core/export/table';
import type { RunSource } from '@/core/session/RunSource';
import { EmptyState } from '@/ui/EmptyState';
import { type Option, SegmentedControl } from '@/ui/SegmentedControl';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { MIN_TOUCH_SIZE, SPACING } from '@/ui/theme';
import { useSettings } from '../settings/SettingsProvider';
import { ColumnChecklist } from './ColumnChecklist';
import { ExportFooter } from './ExportFooter';
import { useColumns } from './useColumns';
import { useExport } from './useExport';

const FORMAT_OPTIONS: Option<ExportFormat>[] = [
  { value: 'csv', label: 'CSV' },
  { value: 'tsv', label: 'TSV' },
  { value: 'xlsx', label: 'Excel (XLSX)' },
];

const SEPARATOR_OPTIONS: Option<DecimalSeparator>[] = [
  { value: '.', label: '9.81' },
  { value: ',', label: '9,81' },
];

interface ExportSheetProps {
  source: RunSource;
  /** Becomes the file name. */
  runName: string;
  onClose(): void;
  /** The columns that are checked at first, instead of the default selection. */
  initialColumnIds?: readonly string[];
}

export function ExportSheet({
  source,
  runName,
  onClose,
  initialColumnIds,
}: ExportSheetProps): ReactElement {
  const columns = useColumns(source);
  const [format, setFormat] = useState<ExportFormat>('csv');
  const [decimalSeparator, setDecimalSeparator] = useState(useSettings().decimalSeparator);
  const [chosenIds, setChosenIds] = useState(initialColumnIds);
  const { state, start, cancel } = useExport(source, runName);

  const hasMeasurements = columns.some(({ groupId, length }) => groupId !== null && length > 0);
  if (!hasMeasurements && state.status === 'idle') {
    return (
      <Sheet title="Export" onClose={onClose}>
        <EmptyState
          icon={Table2}
          title="Nothing to export yet"
          message="Press Play to measure. Then you can send the values as a CSV, TSV or Excel file."
        />
      </Sheet>
    );
  }

  const selectedColumns = columns.filter(
    (column) => chosenIds?.includes(column.id) ?? column.isSelectedByDefault,
  );
  const bufferIds = selectedColumns.map((column) => column.id);
  const isWriting = state.status === 'writing';
  const footer = (
    <ExportFooter
      state={state}
      rowCount={countRows(selectedColumns)}
      onExport={() => void start({ format, bufferIds, decimalSeparator })}
      onCancel={cancel}
    />
  );
  return (
    <Sheet title="Export" onClose={onClose} footer={footer}>
      <View style={[styles.form, isWriting && styles.lockedForm]}>
        <SegmentedControl
          label="Format"
          options={FORMAT_OPTIONS}
          value={format}
          onChange={setFormat}
        />
        <View style={styles.optionRow}>
          {format === 'xlsx' ? (
            <Text tone="secondaryText">One sheet per tab of this experiment.</Text>
          ) : (
            <>
              <Text variant="row">Decimal separator</Text>
              <SegmentedControl
                label="Decimal separator"
                options={SEPARATOR_OPTIONS}
                value={decimalSeparator}
                onChange={setDecimalSeparator}
                style={styles.separatorControl}
              />
            </>
          )}
        </View>
        <ColumnChecklist columns={columns} selectedIds={bufferIds} onChange={setChosenIds} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  form: { gap: SPACING.lg },
  lockedForm: { opacity: 0.45, pointerEvents: 'none' },
  optionRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
    minHeight: MIN_TOUCH_SIZE,
  },
  separatorControl: { minWidth: 128 },
});
