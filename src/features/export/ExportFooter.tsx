import type { ReactElement } from 'react';
import { formatNounCount } from '@/core/display/formatNumber';
import { ProgressFooter } from '@/ui/ProgressFooter';
import type { ExportFailure, ExportState } from './useExport';

const FAILURE_MESSAGES: Record<ExportFailure, string> = {
  write: 'The file couldn’t be written. Free some storage and try again. Your data is safe.',
  share: 'The share sheet didn’t open. Try again. Your data is safe.',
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
  return (
    <ProgressFooter
      startLabel={rowCount > 0 ? `Export ${formatNounCount(rowCount, 'row')}` : 'Select a column'}
      disabled={rowCount === 0 || state.status === 'sharing'}
      progress={
        state.status === 'writing'
          ? { label: 'Writing the file', fraction: state.percent / 100 }
          : null
      }
      errorMessage={state.status === 'failed' ? FAILURE_MESSAGES[state.failure] : null}
      onStart={onExport}
      onCancel={onCancel}
    />
  );
}
