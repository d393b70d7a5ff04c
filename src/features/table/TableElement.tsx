import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronsLeft from 'lucide-react-native/icons/chevrons-left';
import ChevronsRight from 'lucide-react-native/icons/chevrons-right';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatCount } from '@/core/display/formatNumber';
import { getTableData } from '@/core/display/tableData';
import { ConfirmSheet } from '@/ui/ConfirmSheet';
import { IconButton } from '@/ui/IconButton';
import { Text } from '@/ui/Text';
import { SPACING } from '@/ui/theme';
import type { ElementProps } from '../views/ElementProps';
import { FigureCard } from '../views/FigureCard';
import { useElementVersion } from '../views/useElementVersion';
import { TableRows } from './TableRows';

/** A list lays out all of its items, so a run of a million rows is shown in pages. */
const PAGE_LENGTH = 200;

export function TableElement(props: ElementProps): ReactElement {
  const { element, source } = props;
  useElementVersion(props);
  const [selectedPage, setSelectedPage] = useState(0);
  const [isConfirming, setIsConfirming] = useState(false);

  const { columns, startIndex, endIndex, isEditable } = getTableData(element, source.run);
  const rowCount = endIndex - startIndex;
  const lastPage = Math.max(0, Math.ceil(rowCount / PAGE_LENGTH) - 1);
  const page = Math.min(selectedPage, lastPage);
  const [bufferId] = element.bindings;
  const isNewestFirst = source.controls && source.run.buffers.get(bufferId)?.kind === 'stream';
  const offset = page * PAGE_LENGTH;
  const rowIndices = Array.from({ length: Math.min(PAGE_LENGTH, rowCount - offset) }, (_, i) =>
    isNewestFirst ? endIndex - 1 - offset - i : startIndex + offset + i,
  );
  const controls = isEditable && rowCount > 0 ? source.controls : null;

  function clearTable(): void {
    setIsConfirming(false);
    controls?.clearTable(bufferId);
  }

  const clearButton = controls && (
    <IconButton
      label="Delete all rows"
      icon={Trash}
      variant="quiet"
      onPress={() => setIsConfirming(true)}
    />
  );
  return (
    <FigureCard title={element.label || 'Values'} caption={element.caption} action={clearButton}>
      {rowCount === 0 ? (
        <Text variant="caption" tone="secondaryText" style={styles.empty}>
          {isEditable ? 'No points kept yet' : 'No values yet'}
        </Text>
      ) : (
        <TableRows
          key={page}
          columns={columns}
          rowIndices={rowIndices}
          onDeleteRow={controls ? (index) => controls.deleteTableRow(bufferId, index) : undefined}
        />
      )}
      {lastPage > 0 && <Pager page={page} lastPage={lastPage} onChange={setSelectedPage} />}
      {isConfirming && (
        <ConfirmSheet
          title="Delete all rows?"
          message="The points that you kept in this table will be deleted."
          actions={[{ label: 'Delete rows', variant: 'destructive', onPress: clearTable }]}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </FigureCard>
  );
}

interface PagerProps {
  page: number;
  lastPage: number;
  onChange(page: number): void;
}

function Pager({ page, lastPage, onChange }: PagerProps): ReactElement {
  const buttons = [
    { label: 'First page', icon: ChevronsLeft, targetPage: 0 },
    { label: 'Previous page', icon: ChevronLeft, targetPage: Math.max(0, page - 1) },
    { label: 'Next page', icon: ChevronRight, targetPage: Math.min(lastPage, page + 1) },
    { label: 'Last page', icon: ChevronsRight, targetPage: lastPage },
  ];
  return (
    <View style={styles.pager}>
      <Text variant="caption" tone="secondaryText" isNumeric style={styles.pageText}>
        Page {page + 1} of {formatCount(lastPage + 1)}
      </Text>
      {buttons.map(({ targetPage, ...button }) => (
        <IconButton
          key={button.label}
          variant="quiet"
          disabled={targetPage === page}
          onPress={() => onChange(targetPage)}
          {...button}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  empty: { textAlign: 'center', paddingVertical: SPACING.xl },
  pager: {
    flexDirection: 'row',
    alignItems: 'center',
    marginVertical: -SPACING.sm,
    marginRight: -SPACING.md,
  },
  pageText: { flex: 1 },
});
