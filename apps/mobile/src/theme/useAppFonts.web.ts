import Feather from '@expo/vector-icons/Feather';
import { useEffect } from 'react';

import { HEADING_FAMILY } from './typeScale';

// eslint-disable-next-line @typescript-eslint/no-require-imports -- how Metro names an asset
const uri: string = require('../../assets/fonts/NotoSansJP-Bold.woff2');

/** Nothing waits for the fonts: a browser draws with each one when it arrives. */
export function useAppFonts(): boolean {
  useEffect(() => {
    Feather.loadFont().catch(() => undefined);
    document.fonts.add(new FontFace(HEADING_FAMILY, `url("${uri}")`, { display: 'swap' }));
  }, []);
  return true;
}
