import Maximize2 from 'lucide-react-native/icons/maximize-2';
import { type ReactElement, useContext, useMemo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GraphModel } from '@/core/display/graph/GraphModel';
import { getElementLabel } from '@/core/display/readouts';
import { IconButton } from '@/ui/IconButton';
import { Text } from '@/ui/Text';
import { useWidth } from '@/ui/useWidth';
import { InspectGraphContext } from '../inspector/InspectGraphContext';
import type { ElementProps } from '../views/ElementProps';
import { FigureCard } from '../views/FigureCard';
import { useElementVersion } from '../views/useElementVersion';
import { describeGraph } from './describeGraph';
import { EmptyPlotHint } from './EmptyPlotHint';
import { Legend } from './Legend';
import { Plot } from './Plot';
import { layoutPlot } from './plotLayout';

const MAX_HEIGHT = 300;

export function GraphElement(props: ElementProps): ReactElement {
  const { element, source } = props;
  useElementVersion(props);
  const { fontScale } = useWindowDimensions();
  const [width, onLayout] = useWidth();
  const inspectGraph = useContext(InspectGraphContext);
  const model = useMemo(() => new GraphModel(element), [element]);

  const data = model.getData(source.run, Math.max(width, 1));
  const title = getElementLabel(element, source.run);
  const minHeight = data.series.length > 1 || element.equalAxes ? 230 : 170;
  const height = Math.round(Math.min(MAX_HEIGHT, Math.max(minHeight, width * 0.5)));
  const inspectButton = inspectGraph && (
    <IconButton
      label={`Inspect ${title}`}
      icon={Maximize2}
      variant="quiet"
      onPress={() => inspectGraph(element)}
    />
  );
  return (
    <FigureCard title={title} unit={data.yUnit} caption={element.caption} action={inspectButton}>
      <Legend series={data.series} title={title} />
      <View
        accessible
        role="img"
        aria-label={describeGraph(title, data)}
        onLayout={onLayout}
        style={{ height }}
      >
        {width > 0 && (
          <Plot
            data={data}
            layout={layoutPlot(data, { width, height, fontScale }, element.equalAxes)}
            graphStyle={element.graphStyle}
          />
        )}
        {!data.yExtent && <EmptyPlotHint source={source} />}
      </View>
      {data.xName !== '' && (
        <Text variant="tiny" tone="secondaryText" style={styles.xName}>
          {data.xName}
        </Text>
      )}
    </FigureCard>
  );
}

const styles = StyleSheet.create({ xName: { textAlign: 'center', marginTop: -4 } });
