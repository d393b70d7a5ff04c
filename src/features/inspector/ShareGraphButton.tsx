import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { drawAsImage, useFont } from '@shopify/react-native-skia';
import Share from 'lucide-react-native/icons/share';
import { type ReactElement, useState } from 'react';
import { createSafeFileName } from '@/core/export/names';
import type { FileService } from '@/services/files';
import { useServices } from '@/services/ServicesContext';
import { writeTemporaryFile } from '@/services/writeTemporaryFile';
import { IconButton } from '@/ui/IconButton';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import {
  getGraphImageSize,
  GraphImage,
  type GraphImageContent,
  type GraphImageFonts,
} from './GraphImage';

export function ShareGraphButton(content: GraphImageContent): ReactElement {
  const { files } = useServices();
  const title = useFont(Inter_600SemiBold, 18);
  const label = useFont(Inter_400Regular, 12);
  const [status, setStatus] = useState<'ready' | 'sharing' | 'failed'>('ready');

  function startSharing(): void {
    if (!title || !label) return;
    setStatus('sharing');
    shareGraph(content, { title, label }, files).then(
      () => setStatus('ready'),
      () => setStatus('failed'),
    );
  }

  return (
    <>
      <IconButton
        label="Share as a picture"
        icon={Share}
        disabled={!title || !label || status === 'sharing'}
        onPress={startSharing}
      />
      {status === 'failed' && (
        <Sheet title="The picture wasn't shared" onClose={() => setStatus('ready')}>
          <Text tone="secondaryText">
            Your phone may be out of storage. Free some space and try again.
          </Text>
        </Sheet>
      )}
    </>
  );
}

async function shareGraph(
  content: GraphImageContent,
  fonts: GraphImageFonts,
  files: FileService,
): Promise<void> {
  // Glyph widths would otherwise be rounded to whole points, before the image is scaled up.
  for (const font of Object.values(fonts)) font.setLinearMetrics(true);
  const size = getGraphImageSize(content);
  const image = await drawAsImage(<GraphImage fonts={fonts} {...content} />, size);
  if (!image) throw new Error(`Skia must create an image of ${size.width} × ${size.height} pixels`);
  const bytes = image.encodeToBytes();
  image.dispose();

  const fileName = createSafeFileName(content.title, 'png');
  const file = await writeTemporaryFile(files, fileName, (output) => output.write(bytes));
  await file.share('image/png');
}
