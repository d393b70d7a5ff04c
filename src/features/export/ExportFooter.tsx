import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { Banner } from '@/ui/Banner';
import { ProgressBar } from '@/ui/ProgressBar';
import { TextButton } from '@/ui/TextButton';
import { formatQuantity } from './ColumnChecklist';
import type { ExportFailure, ExportState } from './useExport';

const FAILURE_TEXTS: Record<ExportFailure, { title: string; message: string }> = {
  write: {
    title: "The file couldn't be written",
    message:
      'Your phone may be out of storage. Free some space, then try again. Your data is safe.',
  },
  share: {
    title: "The share sheet didn't open",
    message: 'Try again. Your data is safe.',
  },
  workbookSize: {
    title: 'Too large for an Excel file',
    message: 'Choose fewer columns, or export as CSV.',
  },
};

interface ExportFooterProps {
  state: ExportState;
  rowCount: number;
  onExport(): void;
  onCancel(): void;
}

export function ExportFooter({
  state,
  rowCount,
  onExport,
  onCancel,
}: ExportFooterProps): ReactElement {
  if (state.status === 'writing') {
    return (
      <>
        <ProgressBar label="Writing the file" fraction={state.percent / 100} />
        <TextButton variant="secondary" label="Cancel" onPress={onCancel} />
      </>
    );
  }
  return (
    <>
      {state.status === 'failed' && (
        <Banner icon={TriangleAlert} tone="danger" {...FAILURE_TEXTS[state.failure]} />
      )}
      <TextButton
        label={rowCount > 0 ? `Export ${formatQuantity(rowCount, 'row')}` : 'Select a column'}
        disabled={rowCount === 0 || state.status === 'sharing'}
        onPress={onExport}
      />
    </>
  );
}
