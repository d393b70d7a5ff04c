import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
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

export function StatusDetail(props: ElementProps): ReactElement {
  useElementVersion(props);
  return <Caption>{getStatus(props.element, props.source.run).detail}</Caption>;
}
