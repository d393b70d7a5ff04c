import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { router } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import Settings from 'lucide-react-native/icons/settings';
import { type ReactElement, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { InputKind } from '@/core/experiment/inputKinds';
import { BUILT_IN_EXPERIMENTS } from '@/experiments';
import { CATEGORIES } from '@/experiments/defineExperiment';
import { EmptyState } from '@/ui/EmptyState';
import { IconButton } from '@/ui/IconButton';
import { Screen, useBottomPadding } from '@/ui/Screen';
import { SearchField } from '@/ui/SearchField';
import { Text } from '@/ui/Text';
import { MAX_CONTENT_WIDTH, SPACING } from '@/ui/theme';
import { AddButton } from '../myExperiments/AddButton';
import { useMyExperimentItems } from '../myExperiments/useMyExperimentItems';
import { useRecoveredRunItems, useSavedRunItems } from '../savedRuns/useSavedRunItems';
import { ExperimentRow, isExperimentMatch } from './ExperimentRow';
import { createHeadingItem, createRowItems, type HomeItem } from './homeItems';
import { useMissingInputKinds } from './useMissingInputKinds';

export function HomeScreen(): ReactElement {
  const [searchText, setSearchText] = useState('');
  const listRef = useRef<FlashListRef<HomeItem>>(null);
  const query = searchText.trim();
  const missingKinds = useMissingInputKinds();
  const items = [
    ...useRecoveredRunItems(query),
    ...createBuiltInItems(query, missingKinds),
    ...useMyExperimentItems(query, missingKinds),
    ...useSavedRunItems(query),
  ];

  function changeSearchText(text: string): void {
    setSearchText(text);
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  return (
    <Screen>
      <View style={styles.column}>
        <View style={styles.header}>
          <View style={styles.titleRow}>
            <Text
              role="heading"
              variant="title"
              numberOfLines={1}
              adjustsFontSizeToFit
              style={styles.title}
            >
              Experiments
            </Text>
            <IconButton
              label="Settings"
              icon={Settings}
              variant="secondary"
              onPress={() => router.navigate('/settings')}
            />
            <AddButton />
          </View>
          <SearchField
            label="Search experiments and runs"
            value={searchText}
            onChange={changeSearchText}
          />
        </View>
        <FlashList
          ref={listRef}
          data={items}
          keyExtractor={(item) => item.key}
          getItemType={(item) => item.type}
          renderItem={({ item }) => item.render()}
          maintainVisibleContentPosition={{ disabled: true }}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          contentContainerStyle={{ ...styles.list, paddingBottom: useBottomPadding() }}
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
    </Screen>
  );
}

function createBuiltInItems(query: string, missingKinds: readonly InputKind[]): HomeItem[] {
  return CATEGORIES.flatMap((category) => {
    const experiments = BUILT_IN_EXPERIMENTS.filter(
      (experiment) => experiment.category === category && isExperimentMatch(experiment, query),
    );
    if (experiments.length === 0) return [];
    return [
      createHeadingItem(category),
      ...createRowItems('builtIn', experiments, (experiment, position) => (
        <ExperimentRow experiment={experiment} missingKinds={missingKinds} {...position} />
      )),
    ];
  });
}

const styles = StyleSheet.create({
  column: { flex: 1, width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
  header: {
    gap: SPACING.md,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.xs,
    paddingHorizontal: SPACING.lg,
  },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  title: { flex: 1 },
  list: { paddingHorizontal: SPACING.lg },
  noResults: { paddingTop: 64 },
});
