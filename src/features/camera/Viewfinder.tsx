import { Canvas, Image } from '@shopify/react-native-skia';
import CameraOff from 'lucide-react-native/icons/camera-off';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Thumbnail } from '@/core/camera/createThumbnail';
import type { MeasuredArea } from '@/core/camera/measureFrame';
import { RADIUS, usePalette } from '@/ui/theme';
import { useSkiaImage } from '../views/useSkiaImage';

const UPRIGHT_ASPECT_RATIO = 3 / 4;
const ROW_OUTLINE_HEIGHT = 10;

interface ViewfinderProps {
  /** `null` while the camera is off. */
  thumbnail: Thumbnail | null;
  areas: readonly MeasuredArea[];
  width: number;
}

/** The whole frame, uncropped, with an outline around each measured area. */
export function Viewfinder({ thumbnail, areas, width }: ViewfinderProps): ReactElement {
  const palette = usePalette();
  const aspectRatio = thumbnail ? thumbnail.width / thumbnail.height : UPRIGHT_ASPECT_RATIO;
  const height = Math.round(width / aspectRatio);
  const outlineStyle = thumbnail
    ? styles.liveOutline
    : [styles.idleOutline, { borderColor: palette.secondaryText }];
  return (
    <View
      accessible
      role="img"
      aria-label={thumbnail ? 'Live camera picture' : 'No camera picture'}
      style={[styles.frame, { width, height, backgroundColor: palette.fill }]}
    >
      {thumbnail && width > 0 && <Picture thumbnail={thumbnail} width={width} height={height} />}
      {areas.map(({ isRow, sizePercent }, index) => (
        <View
          key={index}
          style={[
            styles.outline,
            outlineStyle,
            { width: `${sizePercent}%`, height: isRow ? ROW_OUTLINE_HEIGHT : `${sizePercent}%` },
          ]}
        />
      ))}
      {!thumbnail && <CameraOff size={18} color={palette.secondaryText} style={styles.icon} />}
    </View>
  );
}

function Picture(props: { thumbnail: Thumbnail; width: number; height: number }): ReactElement {
  const { thumbnail, width, height } = props;
  const image = useSkiaImage(thumbnail);
  return (
    <Canvas style={{ width, height }}>
      <Image image={image} fit="fill" x={0} y={0} width={width} height={height} />
    </Canvas>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.md,
    overflow: 'hidden',
  },
  outline: { position: 'absolute', borderRadius: RADIUS.sm },
  // White between two dark lines shows on any picture, in either theme.
  liveOutline: {
    borderWidth: 2,
    borderColor: '#FFFFFF',
    boxShadow: '0 0 0 1px #00000066, inset 0 0 0 1px #00000066',
  },
  idleOutline: { borderWidth: 1.5, borderStyle: 'dashed' },
  icon: { position: 'absolute', top: 12, left: 12 },
});
