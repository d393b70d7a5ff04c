import { router, useRoute } from 'expo-router';
import { type ReactElement, useEffect, useState } from 'react';
import { z } from 'zod';
import type { ExperimentFileResult } from '@/core/sharing/readExperimentFile';
import { useServices } from '@/services/ServicesContext';
import { LoadingScreen } from '@/ui/MessageScreen';
import { ImportPreview } from './ImportPreview';
import { ImportRefusal } from './ImportRefusal';
import { inspectFile } from './inspectFile';

const paramsSchema = z.object({ uri: z.string() }).catch({ uri: '' });

export function ImportScreen(): ReactElement {
  // useLocalSearchParams decodes a second time, which breaks a content URI that contains %2F.
  const { uri } = paramsSchema.parse(useRoute().params);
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
