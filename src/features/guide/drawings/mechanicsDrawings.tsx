import type { ReactElement } from 'react';
import { Circle, Path } from 'react-native-svg';
import { Arrow, Drawing, Label, Phone, Surface, Trajectory } from './Drawing';

export function PendulumDrawing(): ReactElement {
  return (
    <Drawing label="A phone swings on a string. L runs from the pivot to the middle of the phone.">
      <Surface from={[200, 16]} to={[100, 16]} />
      <Trajectory path="M150 16V140M108.6 129.7A121 121 0 0 0 176 134.2" />
      <Path d="M150 16L183.9 109" />
      <Circle cx={150} cy={16} r={2.5} />
      <Phone center={[191.4, 129.7]} angleDegrees={-20} />
      <Arrow from={[177, 21]} to={[214, 121]} isDimension />
      <Label at={[210, 72]} isQuantity>
        L
      </Label>
      <Label at={[76, 156]}>small swing</Label>
    </Drawing>
  );
}

export function SpringDrawing(): ReactElement {
  return (
    <Drawing label="A phone hangs from a spring and bobs up and down.">
      <Surface from={[210, 16]} to={[110, 16]} />
      <Path d={`M160 16v10l10 4${'l-20 7l20 7'.repeat(4)}l-10 4v14`} />
      <Phone center={[160, 126]} />
      <Arrow from={[196, 100]} to={[196, 152]} isDimension />
      <Label at={[130, 64]} isQuantity>
        k
      </Label>
      <Label at={[130, 131]} isQuantity>
        m
      </Label>
      <Label at={[248, 130]}>pull and let go</Label>
    </Drawing>
  );
}

export function CentripetalDrawing(): ReactElement {
  return (
    <Drawing label="Seen from above, a phone lies on a turntable at a distance r from its centre.">
      <Circle cx={150} cy={85} r={70} />
      <Circle cx={150} cy={85} r={2.5} />
      <Trajectory path="M197 61A52 52 0 1 0 197 109" />
      <Phone center={[200, 85]} />
      <Arrow from={[155, 85]} to={[200, 85]} isDimension />
      <Label at={[171, 77]} isQuantity>
        r
      </Label>
      <Path d="M228 114A83 83 0 0 0 222 44m-1 7l1 -7l7 2" />
      <Label at={[250, 84]} isQuantity>
        ω
      </Label>
      <Label at={[48, 156]}>from above</Label>
    </Drawing>
  );
}

export function RollDrawing(): ReactElement {
  return (
    <Drawing label="A phone is packed inside a tube of radius r that rolls down a ramp.">
      <Surface from={[24, 94]} to={[296, 152]} />
      <Circle cx={118} cy={73} r={39} strokeWidth={2} />
      <Phone center={[118, 73]} angleDegrees={52} isSideView />
      <Arrow from={[118, 73]} to={[94, 43]} />
      <Label at={[98, 68]} isQuantity>
        r
      </Label>
      <Arrow from={[172, 84]} to={[228, 96]} />
      <Label at={[202, 80]} isQuantity>
        v
      </Label>
      <Label at={[208, 40]}>phone padded in a tube</Label>
    </Drawing>
  );
}

export function BounceDrawing(): ReactElement {
  return (
    <Drawing label="A ball bounces on a hard floor while a phone beside it listens.">
      <Surface from={[20, 146]} to={[300, 146]} />
      <Circle cx={62} cy={28} r={8} strokeWidth={2} />
      <Trajectory path="M66 40Q78 80 82 146Q112 -14 142 146Q165 50 188 146Q205 88 222 146" />
      <Arrow from={[40, 36]} to={[40, 142]} isDimension />
      <Label at={[28, 94]} isQuantity>
        h
      </Label>
      <Phone center={[268, 141]} angleDegrees={90} isSideView />
      <Label at={[262, 124]}>microphone</Label>
    </Drawing>
  );
}
