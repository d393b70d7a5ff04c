import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Info from 'lucide-react-native/icons/info';
import ListX from 'lucide-react-native/icons/list-x';
import { Fragment, type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { getBaseName } from '@/core/common/text';
import { extractSeries } from '@/core/recordings/extractSeries';
import { getSensorLabel } from '@/core/recordings/matchInputs';
import { findSettingColumns } from '@/core/recordings/exportedSettings';
import type { ColumnReference } from '@/core/recordings/types';
import { Banner } from '@/ui/Banner';
import { Card } from '@/ui/Card';
import { Divider } from '@/ui/Divider';
import { Text } from '@/ui/Text';
import { TextButton } from '@/ui/TextButton';
import { SPACING, usePalette } from '@/ui/theme';
import { ImportLayout } from '../importFile/ImportLayout';
import { useSlicedResult } from '../inspector/useSlicedResult';
import { ColumnList } from './ColumnList';
import { ColumnSheet } from './ColumnSheet';
import { describeSeries, describeSkippedRows } from './describeRecording';
import { ExperimentSheet } from './ExperimentSheet';
import type { OpenedRecording } from './useOpenedRecording';

const NO_SENSOR_MESSAGE =
  'No column names a sensor or its unit. Tap each column below and say what it holds.';

/** Shows how the file is read, and lets the user correct that before choosing an experiment. */
export function RecordingPreview(opened: OpenedRecording): ReactElement {
  const { fileName, recording, detection } = opened;
  const palette = usePalette();
  const [{ mapping, editCount }, setEdits] = useState({ mapping: detection.mapping, editCount: 0 });
  const [editedColumn, setEditedColumn] = useState<ColumnReference | null>(null);
  const [isChoosing, setIsChoosing] = useState(false);
  const { result, isPending } = useSlicedResult(editCount > 0 ? String(editCount) : null, () =>
    extractSeries(recording, mapping),
  );
  const mapped = result ?? opened.mapped;

  const { series } = mapped;
  const hasSeveralTables = recording.tables.length > 1;
  const skippedRows = describeSkippedRows(series, hasSeveralTables);
  const [question] = mapped.problems.values();
  const { sourceExperiment } = detection;
  const settingColumns = sourceExperiment ? findSettingColumns(recording, sourceExperiment) : [];

  return (
    <ImportLayout
      icon={FileSpreadsheet}
      color={palette.accent}
      title={fileName}
      subtitle="Check the columns, then choose an experiment."
      footer={
        <TextButton
          label="Choose experiment"
          disabled={isPending || series.length === 0}
          onPress={() => setIsChoosing(true)}
        />
      }
    >
      {(question || series.length === 0) && (
        <Banner
          icon={CircleQuestionMark}
          title="Your answer is needed"
          message={question?.message ?? NO_SENSOR_MESSAGE}
        >
          {question && <TextButton label="Answer" onPress={() => setEditedColumn(question)} />}
        </Banner>
      )}
      {series.length > 0 && (
        <Card style={{ gap: SPACING.md }}>
          {series.map((sensorSeries, index) => (
            <Fragment key={index}>
              {index > 0 && <Divider />}
              <View>
                <Text variant="row">{getSensorLabel(sensorSeries.kind)}</Text>
                <Text tone="secondaryText">{describeSeries(sensorSeries)}</Text>
              </View>
            </Fragment>
          ))}
        </Card>
      )}
      {skippedRows.length > 0 && (
        <Banner icon={ListX} title="Some values were skipped" message={skippedRows.join('\n')} />
      )}
      {detection.notes.length > 0 && (
        <Banner
          icon={Info}
          tone="accent"
          title="Please check"
          message={detection.notes.join('\n')}
        />
      )}
      {recording.tables.map((table, index) => (
        <ColumnList
          key={index}
          title={hasSeveralTables ? getBaseName(table.fileName) : 'Columns'}
          table={table}
          mapping={mapping}
          settingColumns={settingColumns}
          onSelect={(column) => setEditedColumn({ table, column })}
        />
      ))}
      {editedColumn && (
        <ColumnSheet
          reference={editedColumn}
          mapping={mapping}
          onChange={(editedMapping) =>
            setEdits({ mapping: editedMapping, editCount: editCount + 1 })
          }
          onClose={() => setEditedColumn(null)}
        />
      )}
      {isChoosing && (
        <ExperimentSheet opened={opened} mapped={mapped} onClose={() => setIsChoosing(false)} />
      )}
    </ImportLayout>
  );
}
