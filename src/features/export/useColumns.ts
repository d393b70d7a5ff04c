import { useEffect, useState } from 'react';
import { type ExportColumn, listColumns } from '@/core/export/columns';
import type { RunSource } from '@/core/session/RunSource';

/** Returns the run's columns, and follows their lengths while it records. */
export function useColumns(source: RunSource): ExportColumn[] {
  const [columns, setColumns] = useState(() => listColumns(source.run));
  useEffect(() => source.subscribe(() => setColumns(listColumns(source.run))), [source]);
  return columns;
}
