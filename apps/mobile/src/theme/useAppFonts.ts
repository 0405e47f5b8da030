import Feather from '@expo/vector-icons/Feather';
import { useFonts } from 'expo-font';

/** Starts loading the fonts. Nothing waits for them. */
export function useAppFonts(): void {
  useFonts(Feather.font);
}
