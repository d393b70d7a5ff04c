import FileX from 'lucide-react-native/icons/file-x';
import { Fragment, type ReactElement } from 'react';
import { Card } from '@/ui/Card';
import { Divider } from '@/ui/Divider';
import { goBack } from '@/ui/ScreenHeader';
import { Text } from '@/ui/Text';
import { TextButton } from '@/ui/TextButton';
import { SPACING, usePalette } from '@/ui/theme';
import { ImportLayout } from './ImportLayout';

/** Keeps a file with thousands of errors from stalling the screen. */
const MAX_LISTED_COUNT = 100;

export function ImportRefusal({ messages }: { messages: readonly string[] }): ReactElement {
  const palette = usePalette();
  const hiddenCount = messages.length - MAX_LISTED_COUNT;
  const lines = messages.slice(0, MAX_LISTED_COUNT);
  if (hiddenCount > 0) lines.push(`And ${hiddenCount} more.`);
  return (
    <ImportLayout
      icon={FileX}
      color={palette.danger}
      title="This file can’t be imported"
      subtitle={
        messages.length > 1
          ? `It has ${messages.length} problems. Nothing was added.`
          : 'Nothing was added.'
      }
      footer={<TextButton label="Close" onPress={goBack} />}
    >
      <Card role="alert" style={{ gap: SPACING.md }}>
        {lines.map((line, index) => (
          <Fragment key={index}>
            {index > 0 && <Divider />}
            <Text selectable>{line}</Text>
          </Fragment>
        ))}
      </Card>
    </ImportLayout>
  );
}
