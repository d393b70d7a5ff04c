import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { G, Path, Rect, Svg, Text } from 'react-native-svg';
import { getTint } from '@/ui/palette';
import { FONTS, RADIUS, usePalette } from '@/ui/theme';

type Point = [x: number, y: number];

const ARROW_HEAD_LENGTH = 6;
const ARROW_HEAD_ANGLE = 0.5;

/** A 320 × 170 canvas whose shapes default to the outline style of the drawings. */
export function Drawing({ label, children }: { label: string; children: ReactNode }): ReactElement {
  const palette = usePalette();
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={[styles.frame, { backgroundColor: palette.background }]}
    >
      <Svg viewBox="0 0 320 170" width="100%" height="100%">
        <G
          fill="none"
          stroke={palette.secondaryText}
          strokeWidth={1.6}
          strokeLinecap="round"
          strokeLinejoin="round"
        >
          {children}
        </G>
      </Svg>
    </View>
  );
}

interface PhoneProps {
  center: Point;
  angleDegrees?: number;
  /** Draws the phone edge-on. */
  isSideView?: boolean;
}

export function Phone({ center, angleDegrees = 0, isSideView = false }: PhoneProps): ReactElement {
  const { accent } = usePalette();
  const width = isSideView ? 7 : 24;
  return (
    <G
      transform={`translate(${center.join(' ')}) rotate(${angleDegrees})`}
      stroke={accent}
      strokeWidth={2}
    >
      <Rect
        x={-width / 2}
        y={-22}
        width={width}
        height={44}
        rx={isSideView ? 3 : 5}
        fill={getTint(accent)}
      />
      {!isSideView && <Path d="M-3 -17h6" />}
    </G>
  );
}

/** A solid surface, hatched on the right-hand side when walking from `from` to `to`. */
export function Surface({ from, to }: { from: Point; to: Point }): ReactElement {
  const length = Math.hypot(to[0] - from[0], to[1] - from[1]);
  const angleDegrees = (Math.atan2(to[1] - from[1], to[0] - from[0]) * 180) / Math.PI;
  const hatching = Array.from({ length: length / 9 }, (_, index) => `M${index * 9 + 8} 0l-6 7`);
  return (
    <G transform={`translate(${from.join(' ')}) rotate(${angleDegrees})`}>
      <Path d={`M0 0H${length}`} strokeWidth={2} />
      <Path d={hatching.join('')} strokeWidth={1} opacity={0.5} />
    </G>
  );
}

interface ArrowProps {
  from: Point;
  to: Point;
  /** Has a head at both ends. */
  isDimension?: boolean;
}

export function Arrow({ from, to, isDimension = false }: ArrowProps): ReactElement {
  const { series } = usePalette();
  const heads = createArrowHead(from, to) + (isDimension ? createArrowHead(to, from) : '');
  return <Path d={`M${from.join(' ')}L${to.join(' ')}${heads}`} stroke={series[1]} />;
}

function createArrowHead([startX, startY]: Point, [x, y]: Point): string {
  const angle = Math.atan2(startY - y, startX - x);
  return [angle - ARROW_HEAD_ANGLE, angle + ARROW_HEAD_ANGLE]
    .map(
      (side) =>
        `M${x} ${y}l${ARROW_HEAD_LENGTH * Math.cos(side)} ${ARROW_HEAD_LENGTH * Math.sin(side)}`,
    )
    .join('');
}

export function Trajectory({ path }: { path: string }): ReactElement {
  return <Path d={path} strokeDasharray={[2, 5]} />;
}

interface LabelProps {
  at: Point;
  /** Names a measured quantity, in the color of the arrows. */
  isQuantity?: boolean;
  children: string;
}

export function Label({ at, isQuantity = false, children }: LabelProps): ReactElement {
  const { series, secondaryText } = usePalette();
  return (
    <Text
      x={at[0]}
      y={at[1]}
      textAnchor="middle"
      stroke="none"
      fill={isQuantity ? series[1] : secondaryText}
      fontFamily={isQuantity ? FONTS.bold : FONTS.medium}
      fontSize={isQuantity ? 14 : 11}
    >
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({ frame: { height: 186, borderRadius: RADIUS.lg } });
