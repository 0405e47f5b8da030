import Feather from '@expo/vector-icons/Feather';
import { useFonts } from 'expo-font';

/** Starts loading the icons; nothing waits for them. The text font is built into the app. */
export function useAppFonts(): void {
  useFonts(Feather.font);
}
