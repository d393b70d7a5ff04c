import type { ReactElement } from 'react';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { TextButton } from './TextButton';

export interface ConfirmAction {
  label: string;
  variant?: 'primary' | 'secondary' | 'destructive';
  onPress(): void;
}

interface ConfirmSheetProps {
  title: string;
  message: string;
  actions: readonly ConfirmAction[];
  onCancel(): void;
}

export function ConfirmSheet({
  title,
  message,
  actions,
  onCancel,
}: ConfirmSheetProps): ReactElement {
  const footer = (
    <>
      {actions.map((action) => (
        <TextButton key={action.label} {...action} />
      ))}
      <TextButton label="Cancel" variant="secondary" onPress={onCancel} />
    </>
  );
  return (
    <Sheet title={title} onClose={onCancel} footer={footer}>
      <Text tone="secondaryText">{message}</Text>
    </Sheet>
  );
}
