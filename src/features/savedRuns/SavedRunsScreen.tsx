import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Screen, useBottomPadding } from '@/ui/Screen';
import { ScreenHeader } from '@/ui/ScreenHeader';
import { CONTENT_COLUMN, SPACING } from '@/ui/theme';
import { EmptyRunList } from './EmptyRunList';
import { SavedRunRow } from './SavedRunRow';
import { useRunList } from './useRunStore';

/** Opens on top of the experiment after Save, so that Back returns to its kept points. */
export function SavedRunsScreen(): ReactElement {
  const list = useRunList('saved');
  const { runs } = list;
  return (
    <Screen>
      <ScreenHeader title="Saved runs" />
      <View style={styles.column}>
        <FlashList
          data={runs}
          extraData={runs.length}
          keyExtractor={(summary) => String(summary.id)}
          renderItem={({ item, index }) => (
            <SavedRunRow summary={item} isFirst={index === 0} isLast={index === runs.length - 1} />
          )}
          maintainVisibleContentPosition={{ disabled: true }}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={{ ...styles.list, paddingBottom: useBottomPadding() }}
          ListEmptyComponent={<EmptyRunList list={list} />}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, ...CONTENT_COLUMN },
  list: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs },
});
