import { FlashList, type FlashListRef } from '@shopify/flash-list';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactElement, useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '@/ui/EmptyState';
import { useBottomPadding } from '@/ui/Screen';
import { SPACING } from '@/ui/theme';
import type { HomeItem } from './homeItems';
import { SectionLinks } from './SectionLinks';

interface HomeListProps {
  items: readonly HomeItem[];
  query: string;
  /** The sections that get a link above the list, in the links' order. */
  linkedTitles?: readonly string[];
}

export function HomeList({ items, query, linkedTitles = [] }: HomeListProps): ReactElement {
  const listRef = useRef<FlashListRef<HomeItem>>(null);
  const paddingBottom = useBottomPadding();

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query]);

  function scrollToSection(title: string): void {
    const index = items.findIndex((item) => item.sectionTitle === title);
    void listRef.current?.scrollToIndex({ index, animated: false });
  }

  return (
    <View style={styles.container}>
      {linkedTitles.length > 0 && <SectionLinks titles={linkedTitles} onPress={scrollToSection} />}
      <FlashList
        ref={listRef}
        data={items}
        keyExtractor={(item) => item.key}
        getItemType={(item) => item.type}
        renderItem={({ item }) => item.render()}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={{ ...styles.list, paddingBottom }}
        ListEmptyComponent={
          <View style={styles.noResults}>
            <EmptyState
              icon={SearchX}
              title={`Nothing matches “${query}”`}
              message="Try a sensor or a topic, such as gyroscope or sound."
            />
          </View>
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  list: { paddingHorizontal: SPACING.lg },
  noResults: { paddingTop: 64 },
});
