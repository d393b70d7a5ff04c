import '@expo/metro-runtime';
import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import canvasKitUrl from 'canvaskit-wasm/bin/full/canvaskit.wasm';

// Skia's modules read CanvasKit when they are evaluated, so the app is imported afterwards.
void LoadSkiaWeb({ locateFile: () => canvasKitUrl }).then(async () => {
  const { mountPreview } = await import('./preview/mountPreview');
  await mountPreview();
});
