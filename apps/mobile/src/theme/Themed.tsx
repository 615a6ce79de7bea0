import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { createContext, useContext, useEffect, useMemo, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { MD3DarkTheme, MD3LightTheme, PaperProvider, type MD3Theme } from 'react-native-paper';
import { useAppearance } from './appearance';
import { buildTheme, type Theme } from './palette';

const ThemeContext = createContext(buildTheme('light', 'violet'));

export const useTheme = (): Theme => useContext(ThemeContext);

function paperThemeOf({ scheme, colors }: Theme): MD3Theme {
  const base = scheme === 'dark' ? MD3DarkTheme : MD3LightTheme;
  return {
    ...base,
    colors: {
      ...base.colors,
      primary: colors.accent,
      background: colors.page,
      surface: colors.card,
      surfaceVariant: colors.sunken,
      onSurface: colors.text,
      onSurfaceVariant: colors.muted,
      outline: colors.outline,
      outlineVariant: colors.border,
      error: colors.danger,
    },
  };
}

export function Themed({ children }: { children: ReactNode }): ReactNode {
  const { mode, accent } = useAppearance();
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = mode === 'system' ? systemScheme : mode;
  const theme = useMemo(() => buildTheme(scheme, accent), [scheme, accent]);
  const paperTheme = useMemo(() => paperThemeOf(theme), [theme]);

  useEffect(() => void setBackgroundColorAsync(theme.colors.page), [theme]);

  return (
    <ThemeContext value={theme}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <PaperProvider theme={paperTheme}>{children}</PaperProvider>
    </ThemeContext>
  );
}
