import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Poppins_600SemiBold } from '@expo-google-fonts/poppins/600SemiBold';
import { useFonts } from 'expo-font';
import { hide as hideSplashScreen, preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { KeyboardProvider } from './components/base/KeyboardViews';
import { ToastHost } from './components/base/ToastHost';
import { useAppLocale } from './hooks/useAppLocale';
import { type Services, ServicesContext } from './hooks/useServices';
import { setLocale } from './i18n/locale';
import { reportCrash, startCrashReports } from './lib/crashReports/reporter';
import { RootNavigator } from './navigation/RootNavigator';
import { loadDeviceStores } from './stores/persistence';
import { restoreSession } from './stores/session';
import { useTheme } from './styles/theme';

void preventAutoHideAsync();
startCrashReports();

export function App({ services }: { services: Services }) {
  const { colours } = useTheme();
  const locale = useAppLocale();
  const [areFontsLoaded, fontError] = useFonts({
    Inter_400Regular,
    Inter_600SemiBold,
    Poppins_600SemiBold,
  });
  const [isSessionRestored, setIsSessionRestored] = useState(false);
  const isReady = isSessionRestored && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    void loadDeviceStores()
      .then(restoreSession)
      .catch(reportCrash)
      .finally(() => setIsSessionRestored(true));
  }, []);

  useEffect(() => setLocale(locale), [locale]);

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  return (
    <ServicesContext value={services}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <View style={{ flex: 1, backgroundColor: colours.background }}>
            <StatusBar style="auto" />
            {isReady && <RootNavigator />}
            <ToastHost />
          </View>
        </KeyboardProvider>
      </SafeAreaProvider>
    </ServicesContext>
  );
}
