import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import canvasKitUrl from 'canvaskit-wasm/bin/full/canvaskit.wasm';
import { registerRootComponent } from 'expo';

// Skia reads CanvasKit when it is first imported, so the app is loaded afterwards.
LoadSkiaWeb({ locateFile: () => canvasKitUrl }).then(async () => {
  const { createPreviewRoot } = await import('./createPreviewRoot.jsx');
  registerRootComponent(await createPreviewRoot());
});
