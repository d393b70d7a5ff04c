import type { Color, Layer } from './FrameRenderer';

type Picture = Layer['getColor'];

/** Height divided by width of the upright picture. */
const ASPECT_RATIO = 4 / 3;
const WOOD: Color = [0.3, 0.16, 0.07];
const WARM_WHITE: Color = [1, 0.86, 0.62];

function scaleColor([red, green, blue]: Color, factor: number): Color {
  return [factor * red, factor * green, factor * blue];
}

/** A plain card on a wooden table. It covers the central 70 % of the picture. */
export function drawCardOnTable(cardColor: Color): Picture {
  return (x, y) => {
    if (Math.abs(x - 0.5) < 0.35 && Math.abs(y - 0.5) < 0.35) return cardColor;
    const isInShadow = Math.abs(x - 0.52) < 0.35 && Math.abs(y - 0.52) < 0.35;
    const grain = Math.sin(70 * x + 2.5 * Math.sin(7 * y + 9 * x)) * Math.sin(23 * x + 2 * y);
    return scaleColor(WOOD, (isInShadow ? 0.45 : 1) * (1.1 - 0.4 * y + 0.14 * grain));
  };
}

/** A frosted globe in the center of the picture, with a glow around it. */
export const drawLamp: Picture = (x, y) => {
  const radius = Math.hypot(x - 0.5, (y - 0.5) * ASPECT_RATIO);
  const globe = (0.6 - 1.4 * radius ** 2) / (1 + Math.exp((radius - 0.3) / 0.004));
  return scaleColor(WARM_WHITE, globe + 0.3 * Math.exp(-((radius / 0.36) ** 2)));
};

export const DIM_ROOM: Layer = {
  getColor: (_, y) => scaleColor([0.012, 0.015, 0.028], 1.3 - 0.6 * y),
  getWeight: () => 1,
};
