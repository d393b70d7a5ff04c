import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import Lock from 'lucide-react-native/icons/lock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactElement, useContext, useEffect, useState, useSyncExternalStore } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { getOperandValue, type RunData } from '@/core/buffers/RunData';
import { getAreaKey, getMeasuredArea } from '@/core/camera/cameraInput';
import type { MeasuredArea } from '@/core/camera/measureFrame';
import { RunSession } from '@/core/session/RunSession';
import type { CameraPreview } from '@/services/camera';
import { useServices } from '@/services/ServicesContext';
import { Badge } from '@/ui/Badge';
import { LARGE_FONT_SCALE, SPACING } from '@/ui/theme';
import { useWidth } from '@/ui/useWidth';
import { Caption } from '../views/Caption';
import type { ElementProps } from '../views/ElementProps';
import { FigureCard } from '../views/FigureCard';
import { ViewHeightContext } from '../views/ViewHeightContext';
import { Viewfinder } from './Viewfinder';

const MAX_VIEWFINDER_WIDTH = 260;
/** Keeps an upright picture and the card's title within a landscape view. */
const MAX_WIDTH_PER_VIEW_HEIGHT = 0.55;
const MIN_VIEW_HEIGHT = 220;

const STATUSES = {
  recorded: {
    badge: { label: 'No picture', icon: CircleDashed },
    detail: 'A run keeps only the measured numbers. No picture is ever stored.',
  },
  off: {
    badge: { label: 'Camera off', icon: CircleDashed },
    detail: 'Point the camera first, then press Play. No picture is ever stored.',
  },
  adjusting: {
    badge: { label: 'Adjusting', icon: CircleDashed, tone: 'accent' },
    detail: 'Hold still while the camera sets its exposure.',
  },
  locked: {
    badge: { label: 'Exposure locked', icon: Lock, tone: 'success' },
    detail: 'Only the outlined part is measured. To set the exposure again, press Pause and Play.',
  },
  automatic: {
    badge: { label: 'Auto exposure', icon: TriangleAlert, tone: 'warning' },
    detail: "This camera couldn't lock its exposure, so it hides slow changes of light.",
  },
} as const;

/** The live camera preview with the measured region. */
export function CameraElement({ element, source }: ElementProps): ReactElement {
  const { subscribeToCameraPreview } = useServices();
  const [preview, setPreview] = useState<CameraPreview | null>(null);
  const [width, onLayout] = useWidth();
  const isStacked = useWindowDimensions().fontScale >= LARGE_FONT_SCALE;
  const viewHeight = Math.max(useContext(ViewHeightContext) || Infinity, MIN_VIEW_HEIGHT);
  const isLive = source instanceof RunSession;
  useEffect(() => {
    if (isLive) return subscribeToCameraPreview(setPreview);
  }, [isLive, subscribeToCameraPreview]);
  useSyncExternalStore(source.subscribe, () => getAreas(source.run).map(getAreaKey).join());

  const { badge, detail } = STATUSES[isLive ? (preview?.exposure ?? 'off') : 'recorded'];
  return (
    <FigureCard title={element.label || 'Camera'} caption={element.caption}>
      <View onLayout={onLayout} style={isStacked ? styles.stack : styles.row}>
        <Viewfinder
          thumbnail={preview?.thumbnail ?? null}
          areas={getAreas(source.run)}
          width={Math.floor(
            Math.min(MAX_VIEWFINDER_WIDTH, 0.46 * width, MAX_WIDTH_PER_VIEW_HEIGHT * viewHeight),
          )}
        />
        <View style={[styles.status, !isStacked && styles.statusColumn]}>
          <Badge {...badge} />
          <Caption>{detail}</Caption>
        </View>
      </View>
    </FigureCard>
  );
}

/** Returns the distinct areas that the run's camera inputs measure. */
function getAreas(run: RunData): MeasuredArea[] {
  const areas = run.experiment.inputs
    .filter((input) => input.kind === 'camera')
    .map((input) => getMeasuredArea(input, (operand) => getOperandValue(run, operand)));
  return [...new Map(areas.map((area) => [getAreaKey(area), area])).values()];
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  stack: { gap: SPACING.md },
  statusColumn: { flex: 1 },
  status: { alignItems: 'flex-start', gap: SPACING.sm },
});
