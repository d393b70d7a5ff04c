import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import type { ReactElement } from 'react';
import { useUriParam } from '@/features/importFile/useUriParam';
import { Card } from '@/ui/Card';
import { ProgressBar } from '@/ui/ProgressBar';
import { goBack } from '@/ui/ScreenHeader';
import { TextButton } from '@/ui/TextButton';
import { usePalette } from '@/ui/theme';
import { ImportLayout } from '../importFile/ImportLayout';
import { ImportRefusal } from '../importFile/ImportRefusal';
import { RecordingPreview } from './RecordingPreview';
import { useOpenedRecording } from './useOpenedRecording';

export function ImportRecordingScreen(): ReactElement {
  const uri = useUriParam();
  return <RecordingImport key={uri} uri={uri} />;
}

function RecordingImport({ uri }: { uri: string }): ReactElement {
  const palette = usePalette();
  const state = useOpenedRecording(uri);
  if (state.status === 'refused') return <ImportRefusal messages={[state.message]} />;
  if (state.status === 'opened') return <RecordingPreview {...state.opened} />;
  return (
    <ImportLayout
      icon={FileSpreadsheet}
      color={palette.accent}
      title="Opening the recording"
      subtitle="A long one can take a minute."
      footer={<TextButton label="Cancel" variant="secondary" onPress={goBack} />}
    >
      <Card>
        <ProgressBar label="Reading" fraction={state.fraction} />
      </Card>
    </ImportLayout>
  );
}
