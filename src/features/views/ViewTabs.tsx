import { type ReactElement, type ReactNode, useMemo, useRef, useState } from 'react';
import { ScrollView, type ScrollViewInstance, StyleSheet, View } from 'react-native';
import type { ViewElement } from '@/core/experiment/elementSchema';
import { getViewName } from '@/core/experiment/views';
import { createReadOnlySource, type RunSource } from '@/core/session/RunSource';
import { useBottomPadding } from '@/ui/Screen';
import { SegmentedControl } from '@/ui/SegmentedControl';
import { SPACING } from '@/ui/theme';
import { GraphInspector } from '../inspector/GraphInspector';
import { InspectGraphContext } from '../inspector/InspectGraphContext';
import { ViewBlocks } from './ViewBlocks';
import { ViewHeightContext } from './ViewHeightContext';

interface ViewTabsProps {
  source: RunSource;
  /** Banners, which scroll with the view. */
  children?: ReactNode;
}

/** The body of a live or saved run. Only the selected view is mounted. */
export function ViewTabs({ source, children }: ViewTabsProps): ReactElement {
  const { views } = source.run.experiment;
  const [selectedIndex, setSelectedIndex] = useState(0);
  const [inspectedElement, setInspectedElement] = useState<ViewElement | null>(null);
  // The view beneath the inspector keeps its scroll position, but receives no updates.
  const coveredSource = useMemo(() => createReadOnlySource(source.run), [source]);
  const scrollViewRef = useRef<ScrollViewInstance>(null);
  const [scrollViewHeight, setScrollViewHeight] = useState(0);
  const [bannerHeight, setBannerHeight] = useState(0);
  const bannerGap = bannerHeight > 0 ? SPACING.md : 0;
  const paddingBottom = useBottomPadding();
  // 0 would mean that the height is not known.
  const viewHeight =
    scrollViewHeight && Math.max(1, scrollViewHeight - bannerHeight - bannerGap - paddingBottom);
  const viewIndex = Math.min(selectedIndex, views.length - 1);
  return (
    <View style={styles.container}>
      {views.length > 1 && (
        <SegmentedControl
          isTabList
          label="Views"
          options={views.map((view, value) => ({ value, label: getViewName({ views }, view) }))}
          value={viewIndex}
          onChange={(index) => {
            setSelectedIndex(index);
            scrollViewRef.current?.scrollTo({ y: 0, animated: false });
          }}
          style={styles.tabs}
        />
      )}
      <ScrollView
        ref={scrollViewRef}
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingBottom }]}
        onLayout={({ nativeEvent }) => setScrollViewHeight(Math.floor(nativeEvent.layout.height))}
      >
        <View
          onLayout={({ nativeEvent }) => setBannerHeight(Math.ceil(nativeEvent.layout.height))}
          style={[styles.banners, { marginBottom: bannerGap }]}
        >
          {children}
        </View>
        <InspectGraphContext value={setInspectedElement}>
          <ViewHeightContext value={viewHeight}>
            <ViewBlocks
              key={viewIndex}
              view={views[viewIndex]}
              source={inspectedElement ? coveredSource : source}
            />
          </ViewHeightContext>
        </InspectGraphContext>
      </ScrollView>
      {inspectedElement && (
        <GraphInspector
          element={inspectedElement}
          source={source}
          onClose={() => setInspectedElement(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, gap: SPACING.md },
  tabs: { marginHorizontal: SPACING.lg },
  banners: { gap: SPACING.md },
  content: { paddingHorizontal: SPACING.lg },
});
