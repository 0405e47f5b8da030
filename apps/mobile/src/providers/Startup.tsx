import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useLayoutEffect, useState, type ReactElement, type ReactNode } from 'react';

import { phoneLocale, setLanguage } from '@/copy';
import { StartProblemScreen } from '@/features/shell/ui/StartProblemScreen';
import { resumeSignIn, useAuth } from '@/store/auth';
import { usePreferences } from '@/store/preferences';
import { useAppFonts, useIsDark, usePalette } from '@/theme';
import { KeyboardProvider } from '@/ui/Keyboard';
import { ToastHost } from '@/ui/Toast';

import { SignedInProvider } from './SignedInProvider';

void SplashScreen.preventAutoHideAsync();

function useNavigationTheme(): typeof DefaultTheme {
  const palette = usePalette();
  const base = useIsDark() ? DarkTheme : DefaultTheme;
  return { ...base, colors: { ...base.colors, background: palette.page, card: palette.page } };
}

/** Holds the routes back until storage says who is signed in, so that no wrong screen flashes. */
export function Startup({ children }: { children: ReactNode }): ReactElement {
  // State, since React runs the effects of a render that a store has caused before it paints.
  const [hasResumed, setHasResumed] = useState(false);
  const problem = useAuth((auth) => auth.problem);
  const language = usePreferences((preferences) => preferences.language);
  const isReady = useAppFonts() && hasResumed;

  useEffect(() => void resumeSignIn().then(() => setHasResumed(true)), []);
  useLayoutEffect(() => setLanguage(language ?? phoneLocale()), [language]);
  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  return (
    <KeyboardProvider>
      <ThemeProvider value={useNavigationTheme()}>
        <StatusBar style="auto" />
        {problem && <StartProblemScreen problem={problem} />}
        {isReady && !problem && <SignedInProvider>{children}</SignedInProvider>}
        <ToastHost />
      </ThemeProvider>
    </KeyboardProvider>
  );
}
