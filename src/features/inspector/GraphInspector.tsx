import X from 'lucide-react-native/icons/x';
import { type ReactElement, useContext, useMemo, useReducer, useState } from 'react';
import { Modal, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { GraphModel } from '@/core/display/graph/GraphModel';
import { getTraces } from '@/core/display/graph/traces';
import { getElementLabel, shortenSeriesName } from '@/core/display/readouts';
import { getFitModel } from '@/core/fitting/models';
import type { FitModelId } from '@/core/fitting/types';
import { fitRange } from '@/core/inspector/fitRange';
import { INITIAL_VIEWPORT, reduceViewport, resolveViewport } from '@/core/inspector/viewport';
import { RunSession } from '@/core/session/RunSession';
import { Chips } from '@/ui/Chips';
import { IconButton } from '@/ui/IconButton';
import { Screen, useBottomPadding } from '@/ui/Screen';
import { ScreenHeader } from '@/ui/ScreenHeader';
import { SegmentedControl } from '@/ui/SegmentedControl';
import { TextButton } from '@/ui/TextButton';
import { SPACING } from '@/ui/theme';
import { RangeAnalysisContext } from '../reanalysis/RangeAnalysisContext';
import type { ElementProps } from '../views/ElementProps';
import { useElementVersion } from '../views/useElementVersion';
import { CursorRows } from './CursorRows';
import { FitPanel } from './FitPanel';
import { InspectorPlot } from './InspectorPlot';
import { RangeRows } from './RangeRows';
import { ShareGraphButton } from './ShareGraphButton';
import { useSelection } from './useSelection';
import { useSlicedResult } from './useSlicedResult';
import { ZoomPanel } from './ZoomPanel';

const TOOLS = [
  { value: 'zoom', label: 'Zoom' },
  { value: 'measure', label: 'Measure' },
  { value: 'fit', label: 'Fit' },
] as const;
const CURSOR_COUNTS = [
  { value: 1, label: 'One cursor' },
  { value: 2, label: 'Two cursors' },
];

interface GraphInspectorProps extends ElementProps {
  onClose(): void;
}

/** One graph on the whole screen. It is a modal, not a route, so a live run goes on beneath it. */
export function GraphInspector({ element, source, onClose }: GraphInspectorProps): ReactElement {
  const version = useElementVersion({ element, source });
  const analyzeRange = useContext(RangeAnalysisContext);
  const { width, height } = useWindowDimensions();
  const bottomPadding = useBottomPadding();
  const [viewport, dispatch] = useReducer(reduceViewport, INITIAL_VIEWPORT);
  const [tool, setTool] = useState<(typeof TOOLS)[number]['value']>('zoom');
  const [seriesIndex, setSeriesIndex] = useState(0);
  const [measureCursorCount, setMeasureCursorCount] = useState(2);
  const [modelId, setModelId] = useState<FitModelId | null>(null);
  const model = useMemo(() => new GraphModel(element), [element]);

  const title = getElementLabel(element, source.run);
  const trace = getTraces(element, source.run)[seriesIndex];
  const data = model.getData(
    source.run,
    width,
    resolveViewport(viewport, trace.getX(trace.endIndex - 1)),
  );
  const cursorCount = { zoom: 0, measure: measureCursorCount, fit: 2 }[tool];
  const selection = useSelection({ data, trace, seriesIndex, cursorCount, version });
  const fitKey = tool === 'fit' && modelId ? `${modelId},${selection.key}` : null;
  const { result: fit, isPending } = useSlicedResult(fitKey, () =>
    fitRange(getFitModel(modelId ?? 'line'), trace, selection.range),
  );
  const drawnFit = fit?.status === 'converged' && !isPending ? fit : null;
  const canFollow = source instanceof RunSession && trace.isTimeAxis && !data.xAxis.isLog;
  const hasTimeRange = trace.isTimeAxis && selection.range[1] > selection.range[0];
  const isLandscape = width > height;

  const toolTabs = (
    <SegmentedControl
      isTabList
      label="Tools"
      options={TOOLS}
      value={tool}
      onChange={(newTool) => {
        setTool(newTool);
        if (newTool !== 'zoom') selection.revealCursors();
      }}
    />
  );
  return (
    <Modal
      // An opaque modal would detach the root view on iOS, and with it the safe-area updates.
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
      aria-label={title}
    >
      <GestureHandlerRootView style={styles.fill}>
        <Screen>
          <ScreenHeader
            title={title}
            leading={<IconButton label="Close" icon={X} onPress={onClose} />}
          >
            <ShareGraphButton title={title} element={element} data={data} fit={drawnFit} />
          </ScreenHeader>
          <View style={[styles.body, isLandscape && styles.landscapeBody]}>
            {!isLandscape && toolTabs}
            <View
              style={
                isLandscape
                  ? [styles.fill, { paddingBottom: bottomPadding }]
                  : { height: height * 0.4 }
              }
            >
              <InspectorPlot
                title={title}
                element={element}
                data={data}
                isYFixed={Boolean(viewport.yDomain)}
                cursors={selection.cursors}
                fit={drawnFit}
                onMoveCursor={selection.moveCursor}
                dispatch={dispatch}
              />
            </View>
            <View style={isLandscape ? styles.sidePanel : styles.bottomPanel}>
              {isLandscape && toolTabs}
              <ScrollView
                tabIndex={0}
                contentContainerStyle={[styles.panel, { paddingBottom: bottomPadding }]}
              >
                {tool === 'zoom' && (
                  <ZoomPanel
                    data={data}
                    isFollowing={canFollow ? viewport.isFollowing : null}
                    dispatch={dispatch}
                  />
                )}
                {tool !== 'zoom' && data.series.length > 1 && (
                  <Chips
                    label="Series"
                    options={data.series.map(({ name }, value) => ({
                      value,
                      label: shortenSeriesName(name, title),
                    }))}
                    value={seriesIndex}
                    onChange={setSeriesIndex}
                  />
                )}
                {tool === 'fit' && (
                  <FitPanel
                    data={data}
                    modelId={modelId}
                    onChangeModel={setModelId}
                    fit={fit}
                    isPending={isPending}
                  />
                )}
                {tool === 'measure' && (
                  <SegmentedControl
                    label="Cursors"
                    options={CURSOR_COUNTS}
                    value={cursorCount}
                    onChange={setMeasureCursorCount}
                  />
                )}
                {cursorCount > 0 && <CursorRows selection={selection} data={data} />}
                {tool === 'measure' && cursorCount === 2 && (
                  <RangeRows selection={selection} data={data} />
                )}
              </ScrollView>
              {analyzeRange && hasTimeRange && (
                <TextButton
                  label="Analyse only this range"
                  onPress={() => {
                    onClose();
                    analyzeRange(selection.range);
                  }}
                  style={{ marginBottom: bottomPadding }}
                />
              )}
            </View>
          </View>
        </Screen>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  body: { flex: 1, gap: SPACING.md, paddingHorizontal: SPACING.lg },
  landscapeBody: { flexDirection: 'row' },
  sidePanel: { width: '40%', maxWidth: 380, gap: SPACING.md },
  bottomPanel: { flex: 1, gap: SPACING.md },
  panel: { gap: SPACING.md },
});
