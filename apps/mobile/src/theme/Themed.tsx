import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { createContext, useContext, useEffect, useMemo, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { useAppearance } from './appearance';
import { buildTheme, type Theme } from './palette';
import { paperThemeOf } from './paper';

const ThemeContext = createContext(buildTheme('light', 'violet'));

export const useTheme = (): Theme => useContext(ThemeContext);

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
