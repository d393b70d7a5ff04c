import { type ReactElement, useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path, Text as SvgText } from 'react-native-svg';
import { clamp } from '@/core/common/numbers';
import { getElementLabel } from '@/core/display/readouts';
import { drawElement } from '@/core/motion/drawElement';
import type { ColorToken, Shape } from '@/core/motion/drawing';
import type { Palette } from '@/ui/palette';
import { FONTS, SPACING, usePalette } from '@/ui/theme';
import type { ElementProps } from '../views/ElementProps';
import { FigureCard } from '../views/FigureCard';
import { useElementVersion } from '../views/useElementVersion';
import { ViewHeightContext } from '../views/ViewHeightContext';

const MAX_HEIGHT = 340;
const MIN_HEIGHT = 190;
/** The card's padding and title. */
const FRAME_HEIGHT = 60;

/** Shows a `vector` element (an arrow in 3D) or a `dial` (gauge, compass or spirit level). */
export function DrawingCard(props: ElementProps): ReactElement {
  const { element, source } = props;
  useElementVersion(props);
  const colors = getColors(usePalette());
  const title = getElementLabel(element, source.run);
  const { width, height, shapes, description } = drawElement(element, source.run);
  const availableHeight = (useContext(ViewHeightContext) || Infinity) - FRAME_HEIGHT;
  const maxHeight = clamp(availableHeight, MIN_HEIGHT, MAX_HEIGHT);
  const aspectRatio = width / height;
  return (
    <FigureCard title={title} caption={element.caption}>
      <View
        accessible
        role="img"
        aria-label={`${title}: ${description}`}
        style={[styles.drawing, { aspectRatio, maxWidth: maxHeight * aspectRatio }]}
      >
        <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`}>
          {shapes.map((shape, index) => (
            <SvgShape key={index} shape={shape} colors={colors} />
          ))}
        </Svg>
      </View>
    </FigureCard>
  );
}

interface SvgShapeProps {
  shape: Shape;
  colors: Record<ColorToken, string>;
}

function SvgShape({ shape, colors }: SvgShapeProps): ReactElement {
  if (shape.type === 'text') {
    return (
      <SvgText
        x={shape.x}
        y={shape.y}
        textAnchor="middle"
        fill={colors[shape.color]}
        fontSize={shape.fontSize}
        fontFamily={shape.isBold ? FONTS.bold : FONTS.medium}
      >
        {shape.text}
      </SvgText>
    );
  }
  return (
    <Path
      d={shape.data}
      fill={shape.fill ? colors[shape.fill] : 'none'}
      stroke={shape.stroke ? colors[shape.stroke] : 'none'}
      strokeWidth={shape.strokeWidth}
      strokeDasharray={shape.dashArray}
      strokeLinecap="round"
      strokeLinejoin="round"
      opacity={shape.opacity}
    />
  );
}

function getColors(palette: Palette): Record<ColorToken, string> {
  const [series0, series1, series2, series3] = palette.series;
  return { ...palette, series0, series1, series2, series3 };
}

const styles = StyleSheet.create({
  drawing: { width: '100%', alignSelf: 'center', marginTop: SPACING.xs },
});
