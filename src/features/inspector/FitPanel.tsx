import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { ActivityIndicator, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { formatCount } from '@/core/display/formatNumber';
import { fitDomain, getExtent } from '@/core/display/graph/axis';
import type { GraphData } from '@/core/display/graph/GraphModel';
import { FIT_MODELS, getFitModel } from '@/core/fitting/models';
import type { FitFailure, FitModelId } from '@/core/fitting/types';
import type { RangeFit } from '@/core/inspector/fitRange';
import { Banner } from '@/ui/Banner';
import { Chips } from '@/ui/Chips';
import { Text } from '@/ui/Text';
import { TextButton } from '@/ui/TextButton';
import { SPACING, usePalette } from '@/ui/theme';
import { useWidth } from '@/ui/useWidth';
import { Plot } from '../graph/Plot';
import { layoutPlot } from '../graph/plotLayout';
import { Caption } from '../views/Caption';
import { FigureCard } from '../views/FigureCard';
import { describeEquation, describeParameters } from './describeFit';
import { formatQuantity, ResultRows } from './ResultRows';

const RESIDUAL_PLOT_HEIGHT = 120;
/** The chips scroll sideways, so the curves that are used most come first. */
const MODEL_ORDER: FitModelId[] = ['line', 'dampedSine', 'parabola'];
const MODEL_OPTIONS = [...new Set([...MODEL_ORDER.map(getFitModel), ...FIT_MODELS])].map(
  ({ id, name }) => ({ value: id, label: name }),
);

interface FitPanelProps {
  data: GraphData;
  modelId: FitModelId | null;
  onChangeModel(modelId: FitModelId | null): void;
  fit: RangeFit | FitFailure | null;
  isPending: boolean;
}

export function FitPanel({
  data,
  modelId,
  onChangeModel,
  fit,
  isPending,
}: FitPanelProps): ReactElement {
  const palette = usePalette();
  return (
    <>
      <ScrollView horizontal showsHorizontalScrollIndicator={false}>
        <Chips label="Curve" options={MODEL_OPTIONS} value={modelId} onChange={onChangeModel} />
      </ScrollView>
      {modelId === null && (
        <Caption>Drag the handles around the part you want, then pick a curve.</Caption>
      )}
      {isPending && (
        <View style={styles.pending}>
          <ActivityIndicator aria-label="Fitting" color={palette.accent} />
          <Text tone="secondaryText" style={styles.pendingText}>
            Fitting…
          </Text>
          <TextButton label="Cancel" variant="plain" onPress={() => onChangeModel(null)} />
        </View>
      )}
      {fit && fit.status !== 'converged' && !isPending && (
        <Banner icon={TriangleAlert} title="No fit" message={fit.message} />
      )}
      {fit?.status === 'converged' && (
        <>
          <ResultRows
            isOutdated={isPending}
            rows={[...describeParameters(fit, data), ['Points', formatCount(fit.pointCount)]]}
          />
          <Caption>{`${describeEquation(fit, data)}. ± is one standard error.`}</Caption>
          <ResidualPlot fit={fit} data={data} />
        </>
      )}
    </>
  );
}

function ResidualPlot({ fit, data }: { fit: RangeFit; data: GraphData }): ReactElement {
  const { fontScale } = useWindowDimensions();
  const [width, onLayout] = useWidth();
  const yDomain = fitDomain(getExtent([fit.residualPoints.y, [0]]) ?? [0, 0], null, false);
  const residualData: GraphData = {
    ...data,
    series: [{ ...fit.residualPoints, name: 'Residuals', colorIndex: 3 }],
    xAxis: { domain: fit.range, isLog: false },
    yAxis: { domain: yDomain, isLog: false },
    levels: [],
    line: null,
  };
  const summary = `Typical distance from the curve: ${formatQuantity(fit.rootMeanSquareResidual, data.yUnit)}. A pattern here means the curve doesn't describe the data.`;
  const size = { width, height: RESIDUAL_PLOT_HEIGHT, fontScale };
  return (
    <FigureCard title="Residuals" unit={data.yUnit} caption={summary}>
      <View onLayout={onLayout} style={{ height: RESIDUAL_PLOT_HEIGHT }}>
        {width > 0 && (
          <Plot data={residualData} layout={layoutPlot(residualData, size)} graphStyle="points" />
        )}
      </View>
    </FigureCard>
  );
}

const styles = StyleSheet.create({
  pending: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  pendingText: { flex: 1 },
});
