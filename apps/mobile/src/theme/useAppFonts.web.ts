import { FontDisplay, loadAsync } from 'expo-font';
import { useEffect } from 'react';

import { HEADING_FAMILY } from './typeScale';

// eslint-disable-next-line @typescript-eslint/no-require-imports -- how Metro names an asset
const uri: string = require('../../assets/fonts/NotoSansJP-Bold.woff2');

/** Fetches the font after the first paint. Until it arrives, or if it fails, the system's shows. */
export function useAppFonts(): void {
  useEffect(() => {
    loadAsync(HEADING_FAMILY, { uri, display: FontDisplay.SWAP }).catch(() => undefined);
  }, []);
}
