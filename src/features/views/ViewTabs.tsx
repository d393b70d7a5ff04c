import { type ReactElement, type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { RunSource } from '@/core/session/RunSource';
import { useBottomPadding } from '@/ui/Screen';
import { SegmentedControl } from '@/ui/SegmentedControl';
import { SPACING } from '@/ui/theme';
import { ViewBlocks } from './ViewBlocks';

interface ViewTabsProps {
  source: RunSource;
  /** Banners, which scroll with the view. */
  children?: ReactNode;
}

/** The body of a live or saved run. Only the selected view is mounted. */
export function ViewTabs({ source, children }: ViewTabsProps): ReactElement {
  const { views } = source.run.experiment;
  const [selectedIndex, setSelectedIndex] = useState(0);
  const viewIndex = Math.min(selectedIndex, views.length - 1);
  return (
    <View style={styles.container}>
      {views.length > 1 && (
        <SegmentedControl
          isTabList
          label="Views"
          options={views.map(({ title }, value) => ({
            value,
            label: title || `View ${value + 1}`,
          }))}
          value={viewIndex}
          onChange={setSelectedIndex}
          style={styles.tabs}
        />
      )}
      <ScrollView
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingBottom: useBottomPadding() }]}
      >
        {children}
        <ViewBlocks key={viewIndex} view={views[viewIndex]} source={source} />
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, gap: SPACING.md },
  tabs: { marginHorizontal: SPACING.lg },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg },
});
