import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Axis } from '@/core/display/graph/axis';
import type { GraphData } from '@/core/display/graph/GraphModel';
import type { AxisName, ViewportAction } from '@/core/inspector/viewport';
import { Card } from '@/ui/Card';
import { IconButton } from '@/ui/IconButton';
import { SwitchRow } from '@/ui/SwitchRow';
import { Text } from '@/ui/Text';
import { TextButton } from '@/ui/TextButton';
import { SPACING } from '@/ui/theme';
import { Caption } from '../views/Caption';

const ZOOM_FACTOR = 2;
const PAN_FRACTION = 0.25;

const AXIS_CONTROLS = {
  x: { back: ['left', ArrowLeft], forward: ['right', ArrowRight] },
  y: { back: ['down', ArrowDown], forward: ['up', ArrowUp] },
} as const;

interface ZoomPanelProps {
  data: GraphData;
  /** `null` if no new data can arrive. */
  isFollowing: boolean | null;
  dispatch(action: ViewportAction): void;
}

/** A button for each gesture, and the axis options. */
export function ZoomPanel({ data, isFollowing, dispatch }: ZoomPanelProps): ReactElement {
  return (
    <>
      <Card style={styles.card}>
        <AxisButtons axis="x" shown={data.xAxis} dispatch={dispatch} />
        <AxisButtons axis="y" shown={data.yAxis} dispatch={dispatch} />
        <Caption>Or pinch and drag the graph. Double-tap to see everything.</Caption>
      </Card>
      <Card style={styles.switches}>
        {isFollowing !== null && (
          <SwitchRow
            label="Follow the newest data"
            value={isFollowing}
            onChange={(isOn) =>
              dispatch({ type: 'setFollowing', shown: data.xAxis, isFollowing: isOn })
            }
          />
        )}
        {(['x', 'y'] as const).map((axis) => (
          <SwitchRow
            key={axis}
            label={`Logarithmic ${axis} axis`}
            value={data[`${axis}Axis`].isLog}
            onChange={(isLog) => dispatch({ type: 'setLog', axis, isLog })}
          />
        ))}
      </Card>
      <TextButton
        label="Reset zoom"
        variant="secondary"
        onPress={() => dispatch({ type: 'reset' })}
      />
    </>
  );
}

interface AxisButtonsProps extends Pick<ZoomPanelProps, 'dispatch'> {
  axis: AxisName;
  shown: Axis;
}

function AxisButtons({ axis, shown, dispatch }: AxisButtonsProps): ReactElement {
  const { back, forward } = AXIS_CONTROLS[axis];
  const zoomAxis = (factor: number): void =>
    dispatch({ type: 'zoom', axis, shown, factor, focus: 0.5 });
  const panAxis = (fraction: number): void => dispatch({ type: 'pan', axis, shown, fraction });
  const buttons = [
    { label: `Zoom out on ${axis}`, icon: ZoomOut, onPress: () => zoomAxis(1 / ZOOM_FACTOR) },
    { label: `Zoom in on ${axis}`, icon: ZoomIn, onPress: () => zoomAxis(ZOOM_FACTOR) },
    { label: `Move ${back[0]}`, icon: back[1], onPress: () => panAxis(-PAN_FRACTION) },
    { label: `Move ${forward[0]}`, icon: forward[1], onPress: () => panAxis(PAN_FRACTION) },
  ];
  return (
    <View style={styles.row}>
      <Text variant="row" style={styles.name}>
        {axis} axis
      </Text>
      {buttons.map((button) => (
        <IconButton key={button.label} variant="secondary" {...button} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: SPACING.md },
  switches: { gap: 0, paddingVertical: SPACING.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  name: { flex: 1 },
});
