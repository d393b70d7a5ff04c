import { router } from 'expo-router';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import type { ReactElement } from 'react';
import { Card } from '@/ui/Card';
import { EmptyState } from '@/ui/EmptyState';
import { ErrorText } from '@/ui/ErrorText';
import { TextButton } from '@/ui/TextButton';
import { NEW_EXPERIMENT_ROUTE } from './editorRoutes';
import { usePickFile } from './useFileTask';

export function EmptyLibrary(): ReactElement {
  const picker = usePickFile();
  return (
    <Card>
      <EmptyState
        icon={FlaskConical}
        title="No custom experiments yet"
        message="Build your own in two minutes, or open one that somebody shared with you."
      >
        <TextButton label="Create" onPress={() => router.navigate(NEW_EXPERIMENT_ROUTE)} />
        <TextButton label="Import" variant="secondary" onPress={() => void picker.start()} />
      </EmptyState>
      {picker.error && <ErrorText>{picker.error}</ErrorText>}
    </Card>
  );
}
