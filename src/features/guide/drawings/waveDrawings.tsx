import type { ReactElement } from 'react';
import { Circle, Path, Rect } from 'react-native-svg';
import { usePalette } from '@/ui/theme';
import { Arrow, Drawing, Label, Phone, Surface, Trajectory } from './Drawing';

export function SonarDrawing(): ReactElement {
  const { series } = usePalette();
  return (
    <Drawing label="The bottom edge of the phone points at a wall. A chirp travels there and back.">
      <Phone center={[50, 74]} angleDegrees={-90} />
      <Surface from={[286, 154]} to={[286, 16]} />
      <Path d="M86 64q6 10 0 20M102 56q11 18 0 36M118 48q16 26 0 52" stroke={series[3]} />
      <Path d="M264 58q-9 16 0 32M246 52q-12 22 0 44M228 46q-16 28 0 56" stroke={series[2]} />
      <Label at={[106, 34]}>chirp</Label>
      <Label at={[244, 34]}>echo</Label>
      <Arrow from={[72, 128]} to={[282, 128]} isDimension />
      <Label at={[177, 148]} isQuantity>
        d
      </Label>
    </Drawing>
  );
}

export function BrightnessSpectrumDrawing(): ReactElement {
  const { series } = usePalette();
  const rays = [
    { color: series[3], endY: 60 },
    { color: series[0], endY: 70 },
    { color: series[2], endY: 80 },
    { color: series[1], endY: 90 },
  ];
  return (
    <Drawing label="Light from a lamp passes a slit and a grating, which fans it out for the camera.">
      <Circle cx={40} cy={70} r={11} />
      <Path d="M40 52v-6M40 88v6M22 70h-6M27 57l-4 -4M27 83l-4 4M53 57l4 -4M53 83l4 4" />
      <Trajectory path="M60 70H186" />
      <Path d="M112 36V66M112 74V104" strokeWidth={3} />
      <Rect x={186} y={44} width={6} height={52} rx={1} />
      {rays.map(({ color, endY }) => (
        <Path key={endY} d={`M192 70L266 ${endY}`} stroke={color} strokeWidth={2} />
      ))}
      <Phone center={[276, 76]} isSideView />
      <Label at={[40, 130]}>lamp</Label>
      <Label at={[112, 130]}>slit</Label>
      <Label at={[189, 130]}>grating</Label>
      <Label at={[276, 130]}>camera</Label>
    </Drawing>
  );
}
