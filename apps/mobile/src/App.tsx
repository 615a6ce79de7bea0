import './locales/i18n';
import { Montserrat_600SemiBold } from '@expo-google-fonts/montserrat/600SemiBold';
import { Outfit_400Regular } from '@expo-google-fonts/outfit/400Regular';
import { Poppins_700Bold } from '@expo-google-fonts/poppins/700Bold';
import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { watchConnectivity } from './api/connectivity';
import { queryClient } from './api/queryClient';
import { DialogHost } from './components/dialogs/DialogHost';
import { KeyboardProvider } from './components/keyboard';
import { followDevice, useLanguage } from './locales/language';
import { Entrance } from './navigation/Entrance';
import { ReminderHost } from './notifications/ReminderHost';
import { PaymentStrip } from './screens/Booking/PaymentStrip';
import { Themed } from './theme/Themed';

void SplashScreen.preventAutoHideAsync();
watchConnectivity();
followDevice();

export function App(): ReactNode {
  const [fontsLoaded, fontError] = useFonts({ Montserrat_600SemiBold, Outfit_400Regular, Poppins_700Bold });
  // A browser swaps the fonts in when they arrive.
  const hasFonts = fontsLoaded || fontError !== null || Platform.OS === 'web';
  const isReady = useLanguage((language) => language.isReady) && hasFonts;
  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);
  if (!isReady) return null;

  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <KeyboardProvider>
        <QueryClientProvider client={queryClient}>
          <Themed>
            <DialogHost>
              <Entrance>
                <PaymentStrip />
                <ReminderHost />
              </Entrance>
            </DialogHost>
          </Themed>
        </QueryClientProvider>
      </KeyboardProvider>
    </SafeAreaProvider>
  );
}
