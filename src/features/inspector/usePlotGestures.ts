import { useRef } from 'react';
import {
  type ComposedGesture,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import { clamp } from '@/core/common/numbers';
import { createScale } from '@/core/display/graph/axis';
import type { Sample } from '@/core/inspector/cursors';
import type { ViewportAction } from '@/core/inspector/viewport';
import type { PlotLayout } from '../graph/plotLayout';

interface PlotGestureOptions {
  layout: PlotLayout;
  /** Whether the y axis has a fixed domain. An automatic one follows the visible data instead. */
  isYFixed: boolean;
  /** With cursors, a drag moves the nearest one instead of the viewport. */
  cursors: readonly Sample[];
  onMoveCursor(cursorIndex: number, x: number): void;
  dispatch(action: ViewportAction): void;
}

/** The callbacks update React state, so `disableReanimated` keeps them on the JS thread. */
export function usePlotGestures(options: PlotGestureOptions): ComposedGesture {
  const { layout, isYFixed, cursors, onMoveCursor, dispatch } = options;
  const { xAxis, yAxis, left, top, width, height } = layout;
  const toX = createScale(xAxis, [left, left + width]);
  const draggedIndex = useRef(0);

  function moveCursor(pointerX: number): void {
    onMoveCursor(draggedIndex.current, toX.invert(clamp(pointerX, left, left + width)));
  }

  const pan = usePanGesture({
    disableReanimated: true,
    maxPointers: 1,
    minDistance: 2,
    onBegin({ x }) {
      const distances = cursors.map((cursor) => Math.abs(toX(cursor.x) - x));
      draggedIndex.current = distances[1] < distances[0] ? 1 : 0;
    },
    onUpdate({ x, changeX, changeY }) {
      if (cursors.length > 0) return moveCursor(x);
      dispatch({ type: 'pan', axis: 'x', shown: xAxis, fraction: -changeX / width });
      if (isYFixed) dispatch({ type: 'pan', axis: 'y', shown: yAxis, fraction: changeY / height });
    },
  });

  const pinch = usePinchGesture({
    disableReanimated: true,
    onUpdate({ scaleChange: factor, focalX, focalY }) {
      dispatch({ type: 'zoom', axis: 'x', shown: xAxis, factor, focus: (focalX - left) / width });
      if (!isYFixed) return;
      dispatch({
        type: 'zoom',
        axis: 'y',
        shown: yAxis,
        factor,
        focus: 1 - (focalY - top) / height,
      });
    },
  });

  const doubleTap = useTapGesture({
    disableReanimated: true,
    numberOfTaps: 2,
    maxDistance: 20,
    onActivate: () => dispatch({ type: 'reset' }),
  });

  return useSimultaneousGestures(pan, pinch, doubleTap);
}
