import Maximize2 from 'lucide-react-native/icons/maximize-2';
import { type ReactElement, useContext, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { GraphModel } from '@/core/display/graph/GraphModel';
import { getElementLabel } from '@/core/display/readouts';
import { IconButton } from '@/ui/IconButton';
import { Text } from '@/ui/Text';
import { InspectGraphContext } from '../inspector/InspectGraphContext';
import type { ElementProps } from '../views/ElementProps';
import { FigureCard } from '../views/FigureCard';
import { useElementVersion } from '../views/useElementVersion';
import { describeGraph } from './describeGraph';
import { EmptyPlotHint } from './EmptyPlotHint';
import { Legend } from './Legend';
import { Plot } from './Plot';
import { layoutPlot } from './plotLayout';
import { useFigureSize } from './useFigureSize';

const MIN_HEIGHT = 150;
const MIN_EQUAL_AXES_HEIGHT = 220;

export function GraphElement(props: ElementProps): ReactElement {
  const { element, source } = props;
  useElementVersion(props);
  const [size, onLayout] = useFigureSize();
  const inspectGraph = useContext(InspectGraphContext);
  const model = useMemo(() => new GraphModel(element), [element]);

  const data = model.getData(source.run, Math.max(size.width, 1));
  const title = getElementLabel(element, source.run);
  const inspectButton = inspectGraph && (
    <IconButton
      label={`Inspect ${title}`}
      icon={Maximize2}
      variant="quiet"
      onPress={() => inspectGraph(element)}
    />
  );
  return (
    <FigureCard
      title={title}
      unit={data.yUnit}
      caption={element.caption}
      legend={<Legend series={data.series} title={title} />}
      action={inspectButton}
      growWeight={data.series.length > 1 ? 3 : 1}
    >
      <View
        accessible
        role="img"
        aria-label={describeGraph(title, data)}
        onLayout={onLayout}
        style={{ height: element.equalAxes ? MIN_EQUAL_AXES_HEIGHT : MIN_HEIGHT, flexGrow: 1 }}
      >
        {size.width > 0 && (
          <Plot
            data={data}
            layout={layoutPlot(data, size, element.equalAxes)}
            graphStyle={element.graphStyle}
          />
        )}
        {!data.yExtent && <EmptyPlotHint source={source} origin={data.origin} />}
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
