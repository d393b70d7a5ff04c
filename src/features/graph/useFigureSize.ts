import { useCallback, useState } from 'react';
import { type LayoutChangeEvent, useWindowDimensions } from 'react-native';
import type { FigureSize } from './plotLayout';

/** Returns a figure's size, 0 by 0 until it is laid out, and the handler that measures it. */
export function useFigureSize(): [FigureSize, (event: LayoutChangeEvent) => void] {
  const { fontScale } = useWindowDimensions();
  const [size, setSize] = useState({ width: 0, height: 0 });
  const onLayout = useCallback(({ nativeEvent: { layout } }: LayoutChangeEvent) => {
    setSize({ width: Math.floor(layout.width), height: Math.floor(layout.height) });
  }, []);
  return [{ ...size, fontScale }, onLayout];
}
