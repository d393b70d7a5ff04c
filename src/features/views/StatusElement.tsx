import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactElement, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { getStatus } from '@/core/display/readouts';
import { Badge } from '@/ui/Badge';
import { Caption } from './Caption';
import type { ElementProps } from './ElementProps';
import { useElementVersion } from './useElementVersion';

const TONE_STYLES = {
  neutral: { tone: 'secondaryText', icon: CircleDashed },
  good: { tone: 'success', icon: CircleCheck },
  warning: { tone: 'warning', icon: TriangleAlert },
} as const;

export function StatusBadge(props: ElementProps): ReactElement | null {
  useElementVersion(props);
  const { text, tone } = getStatus(props.element, props.source.run);
  return text ? <Badge label={text} {...TONE_STYLES[tone]} /> : null;
}

/** Keeps the height of its longest text during a run, so that what is below does not bounce. */
export function StatusDetail(props: ElementProps): ReactElement {
  useElementVersion(props);
  const { width } = useWindowDimensions();
  const { text, detail } = getStatus(props.element, props.source.run);
  const isInitialStatus = text === props.element.options[0];
  return <NonShrinkingCaption key={`${width},${isInitialStatus}`} text={detail} />;
}

function NonShrinkingCaption({ text }: { text: string }): ReactElement {
  const [minHeight, setMinHeight] = useState(0);
  return (
    <View
      style={{ minHeight }}
      onLayout={({ nativeEvent }) => setMinHeight(Math.floor(nativeEvent.layout.height))}
    >
      <Caption>{text}</Caption>
    </View>
  );
}
