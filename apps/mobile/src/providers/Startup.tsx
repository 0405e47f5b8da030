import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useLayoutEffect, type ReactElement, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { phoneLocale, setLanguage } from '@/copy';
import { StartProblemScreen } from '@/features/shell/ui/StartProblemScreen';
import { usePreferences } from '@/store/preferences';
import { startSession, useSession } from '@/store/session';
import { useAppFonts, useIsDark, usePalette } from '@/theme';
import { KeyboardProvider } from '@/ui/Keyboard';
import { ToastHost } from '@/ui/Toast';

import { MemberScope } from './MemberScope';

void SplashScreen.preventAutoHideAsync();

function useNavigationTheme(): typeof DefaultTheme {
  const palette = usePalette();
  const base = useIsDark() ? DarkTheme : DefaultTheme;
  return { ...base, colors: { ...base.colors, background: palette.page, card: palette.page } };
}

/** Holds the routes back until storage says who is signed in, so that no wrong screen flashes. */
export function Startup({ children }: { children: ReactNode }): ReactElement {
  const isOpen = useSession((session) => session.phone !== null);
  const problem = useSession((session) => session.problem);
  const language = usePreferences((preferences) => preferences.language);
  useAppFonts();

  useEffect(() => void startSession(), []);
  useLayoutEffect(() => setLanguage(language ?? phoneLocale()), [language]);
  useEffect(() => {
    if (isOpen || problem) SplashScreen.hide();
  }, [isOpen, problem]);

  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <ThemeProvider value={useNavigationTheme()}>
          <StatusBar style="auto" />
          {problem && <StartProblemScreen problem={problem} />}
          {isOpen && <MemberScope>{children}</MemberScope>}
          <ToastHost />
        </ThemeProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
