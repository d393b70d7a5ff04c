import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { RowPosition } from '@/ui/ListRow';
import { Text } from '@/ui/Text';
import { SPACING } from '@/ui/theme';

/** One cell of Home's list. Cells of the same `type` are recycled for each other. */
export interface HomeItem {
  key: string;
  type: string;
  /** Set on the heading that starts a section. */
  sectionTitle?: string;
  render(): ReactElement;
}

export function createHeadingItem(title: string): HomeItem {
  return {
    key: `heading:${title}`,
    type: 'heading',
    sectionTitle: title,
    render: () => (
      <Text role="heading" variant="row" style={styles.heading}>
        {title}
      </Text>
    ),
  };
}

/** Returns one item per entry, which together draw one card. */
export function createRowItems<Entry extends { id: string }>(
  type: string,
  entries: readonly Entry[],
  renderRow: (entry: Entry, position: RowPosition) => ReactElement,
): HomeItem[] {
  return entries.map((entry, index) => ({
    key: `${type}:${entry.id}`,
    type,
    render: () => renderRow(entry, { isFirst: index === 0, isLast: index === entries.length - 1 }),
  }));
}

/** Whether every word of `query` occurs in one of `texts`, in any letter case. */
export function matchesQuery(query: string, texts: readonly string[]): boolean {
  const text = texts.join(' ').toLowerCase();
  return query
    .toLowerCase()
    .split(/\s+/)
    .every((word) => text.includes(word));
}

const styles = StyleSheet.create({
  heading: { paddingTop: SPACING.lg, paddingBottom: SPACING.sm, paddingHorizontal: SPACING.xs },
});
