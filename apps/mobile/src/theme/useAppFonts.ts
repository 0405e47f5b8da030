import Feather from '@expo/vector-icons/Feather';
import { useFonts } from 'expo-font';

/** Loads the icons, and says when screens may be drawn. The text font is built into the app. */
export function useAppFonts(): boolean {
  const [isLoaded, error] = useFonts(Feather.font);
  return isLoaded || error !== null;
}
