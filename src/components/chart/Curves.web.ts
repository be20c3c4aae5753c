// In a browser Skia is 8 MB of WebAssembly. It loads with the first chart, and before anything imports Skia.
import { lazy } from 'react';

export const Curves = lazy(async () => {
  const { LoadSkiaWeb } = await import('@shopify/react-native-skia/lib/module/web');
  await LoadSkiaWeb({ locateFile: (file) => `/${file}` });
  return { default: (await import('./SkiaCurves')).SkiaCurves };
});
