import type { ReactElement } from 'react';
import { ErrorText } from '@/ui/ErrorText';
import { ProgressBar } from '@/ui/ProgressBar';
import { TextButton } from '@/ui/TextButton';
import { formatQuantity } from './ColumnChecklist';
import type { ExportFailure, ExportState } from './useExport';

const FAILURE_MESSAGES: Record<ExportFailure, string> = {
  write: "The file couldn't be written. Free some storage and try again. Your data is safe.",
  share: "The share sheet didn't open. Try again. Your data is safe.",
  workbookSize: 'This is too large for an Excel file. Choose fewer columns, or export as CSV.',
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
      {state.status === 'failed' && <ErrorText>{FAILURE_MESSAGES[state.failure]}</ErrorText>}
      <TextButton
        label={rowCount > 0 ? `Export ${formatQuantity(rowCount, 'row')}` : 'Select a column'}
        disabled={rowCount === 0 || state.status === 'sharing'}
        onPress={onExport}
      />
    </>
  );
}
