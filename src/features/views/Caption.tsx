import type { ReactElement } from 'react';
import { Text } from '@/ui/Text';

export function Caption({ children }: { children: string }): ReactElement | null {
  if (children === '') return null;
  return (
    <Text variant="caption" tone="secondaryText">
      {children}
    </Text>
  );
}
