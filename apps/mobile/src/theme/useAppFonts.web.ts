import Feather from '@expo/vector-icons/Feather';
import { FontDisplay, loadAsync } from 'expo-font';
import { useEffect } from 'react';

import { HEADING_FAMILY } from './typeScale';

// eslint-disable-next-line @typescript-eslint/no-require-imports -- how Metro names an asset
const uri: string = require('../../assets/fonts/NotoSansJP-Bold.woff2');

/** Nothing waits for the fonts: a browser draws with each one when it arrives. */
export function useAppFonts(): boolean {
  useEffect(() => {
    const heading = { uri, display: FontDisplay.SWAP };
    loadAsync({ ...Feather.font, [HEADING_FAMILY]: heading }).catch(() => undefined);
  }, []);
  return true;
}
