import { router } from 'expo-router';
import { type ReactElement, useEffect, useState } from 'react';
import type { ExperimentFileResult } from '@/core/sharing/readExperimentFile';
import { useServices } from '@/services/ServicesContext';
import { LoadingScreen } from '@/ui/MessageScreen';
import { ImportPreview } from './ImportPreview';
import { ImportRefusal } from './ImportRefusal';
import { inspectFile } from './inspectFile';
import { useUriParam } from './useUriParam';

export function ImportScreen(): ReactElement {
  const uri = useUriParam();
  return <OpenedFile key={uri} uri={uri} />;
}

function OpenedFile({ uri }: { uri: string }): ReactElement {
  const { files } = useServices();
  const [result, setResult] = useState<ExperimentFileResult | null>(null);

  useEffect(() => {
    let isMounted = true;
    void inspectFile(files, uri).then((contents) => {
      if (!isMounted) return;
      if (contents.status !== 'recording') setResult(contents);
      else router.replace(`/import-recording?uri=${encodeURIComponent(uri)}`);
    });
    return () => {
      isMounted = false;
    };
  }, [files, uri]);

  if (!result) return <LoadingScreen />;
  if (result.status === 'refused') return <ImportRefusal messages={result.messages} />;
  return <ImportPreview experiment={result.experiment} />;
}
