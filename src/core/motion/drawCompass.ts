import { NO_VALUE } from '../display/formatNumber';
import {
  createLabel,
  type Drawing,
  getPolarPoint,
  type Point,
  type Shape,
  traceEllipse,
  tracePolygon,
  traceTicks,
} from './drawing';

const CENTER: Point = [150, 136];
const RADIUS = 120;
const DIRECTION_NAMES = [
  'north',
  'north-east',
  'east',
  'south-east',
  'south',
  'south-west',
  'west',
  'north-west',
];
const CARDINAL_LETTERS = ['N', 'E', 'S', 'W'];
const MINOR_BEARINGS = Array.from({ length: 72 }, (_, index) => index * 5);
const MAJOR_BEARINGS = MINOR_BEARINGS.filter((bearing) => bearing % 30 === 0);

/** Draws a rose that turns under a fixed mark. `headingDegrees` runs clockwise from north. */
export function drawCompass(headingDegrees: number): Drawing {
  const hasValue = Number.isFinite(headingDegrees);
  const degrees = ((headingDegrees % 360) + 360) % 360;
  const wholeDegrees = Math.round(degrees) % 360;
  const direction = hasValue ? DIRECTION_NAMES[Math.round(wholeDegrees / 45) % 8] : '';
  const [x, y] = CENTER;
  return {
    width: 300,
    height: 260,
    description: hasValue ? `${wholeDegrees}°, ${direction}` : 'no value',
    shapes: [
      { type: 'path', data: traceEllipse(CENTER, RADIUS), fill: 'fill', opacity: 0.5 },
      { type: 'path', data: traceEllipse(CENTER, 66), fill: 'card' },
      ...drawRose(hasValue ? -degrees : 0),
      {
        type: 'path',
        data: tracePolygon([x, y - RADIUS + 2], [x - 7, 3], [x + 7, 3]),
        fill: hasValue ? 'accent' : 'secondaryText',
        stroke: hasValue ? 'accent' : 'secondaryText',
        strokeWidth: 2,
      },
      createLabel(hasValue ? `${wholeDegrees}°` : NO_VALUE, [x, y - 7], {
        fontSize: 38,
        isBold: true,
        color: hasValue ? 'text' : 'secondaryText',
      }),
      createLabel(direction, [x, y + 24], { fontSize: 14 }),
    ],
  };
}

/** `northDegrees` is the direction of north in the drawing. */
function drawRose(northDegrees: number): Shape[] {
  const rotateBearing = (bearing: number): number => bearing + northDegrees;
  const createBearingLabel = (bearing: number): Shape => {
    const point = getPolarPoint(CENTER, 86, rotateBearing(bearing));
    if (bearing % 90 !== 0) return createLabel(String(bearing), point, { fontSize: 11 });
    const color = bearing === 0 ? 'danger' : 'text';
    return createLabel(CARDINAL_LETTERS[bearing / 90], point, {
      fontSize: 19,
      isBold: true,
      color,
    });
  };
  return [
    {
      type: 'path',
      data: traceTicks(CENTER, 108, 114, MINOR_BEARINGS.map(rotateBearing)),
      stroke: 'secondaryText',
      opacity: 0.6,
    },
    {
      type: 'path',
      data: traceTicks(CENTER, 103, 114, MAJOR_BEARINGS.map(rotateBearing)),
      stroke: 'text',
      strokeWidth: 1.75,
    },
    {
      type: 'path',
      data: traceTicks(CENTER, 102, 114, [northDegrees]),
      stroke: 'danger',
      strokeWidth: 4,
    },
    ...MAJOR_BEARINGS.map(createBearingLabel),
  ];
}
