import { type ReactElement, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { InputKind } from '@/core/experiment/inputKinds';
import { BUILT_IN_EXPERIMENTS } from '@/experiments';
import { CATEGORIES } from '@/experiments/defineExperiment';
import { Screen } from '@/ui/Screen';
import { WIDE_LAYOUT_WIDTH } from '@/ui/theme';
import { useMyExperimentItems } from '../myExperiments/useMyExperimentItems';
import { useRecoveredRunItems, useSavedRunItems } from '../savedRuns/useSavedRunItems';
import { ExperimentRow, isExperimentMatch } from './ExperimentRow';
import { HomeHeader } from './HomeHeader';
import { createHeadingItem, createRowItems, type HomeItem } from './homeItems';
import { HomeList } from './HomeList';
import { useMissingInputKinds } from './useMissingInputKinds';

const MAX_WIDTH = 1100;

/** One list, or on a wide screen the built-ins beside the user's own experiments and runs. */
export function HomeScreen(): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const [searchText, setSearchText] = useState('');
  const query = searchText.trim();
  const missingKinds = useMissingInputKinds();
  const { draftItems, experimentItems } = useMyExperimentItems(query, missingKinds);
  const recoveredItems = [...useRecoveredRunItems(query), ...draftItems];
  const builtInItems = createBuiltInItems(query, missingKinds);
  const personalItems = [...experimentItems, ...useSavedRunItems(query)];
  const isWide = width / fontScale >= WIDE_LAYOUT_WIDTH;
  // The personal sections are last in the list, so their links come first.
  const sectionTitles = [...personalItems, ...builtInItems].flatMap(
    (item) => item.sectionTitle ?? [],
  );

  return (
    <Screen>
      <View style={styles.content}>
        <HomeHeader searchText={searchText} onChangeSearchText={setSearchText} isWide={isWide} />
        {isWide && query === '' ? (
          <View style={styles.columns}>
            <HomeList items={builtInItems} query={query} />
            <HomeList items={[...recoveredItems, ...personalItems]} query={query} />
          </View>
        ) : (
          <HomeList
            items={[...recoveredItems, ...builtInItems, ...personalItems]}
            query={query}
            linkedTitles={query === '' ? sectionTitles : []}
          />
        )}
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
  content: { flex: 1, width: '100%', maxWidth: MAX_WIDTH, alignSelf: 'center' },
  columns: { flex: 1, flexDirection: 'row' },
});
