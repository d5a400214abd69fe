import { I18nextProvider } from 'react-i18next';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider } from 'react-native-paper';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import ToastHost from './components/layout/ToastHost';
import CrashBoundary from './components/security/CrashBoundary';
import { DARK_THEME, LIGHT_THEME } from './config/theme';
import { PlatformContext } from './hooks/usePlatform';
import { i18n } from './i18n';
import SessionRouter from './navigation/SessionRouter';

export default function App({ runtime }) {
  const theme = useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME;
  return (
    <GestureHandlerRootView style={{ backgroundColor: theme.colors.background, flex: 1 }}>
      <PlatformContext value={runtime.platform}>
        <StoreProvider store={runtime.store}>
          <I18nextProvider i18n={i18n}>
            <SafeAreaProvider initialMetrics={initialWindowMetrics}>
              <PaperProvider theme={theme}>
                <CrashBoundary>
                  <SessionRouter />
                  <ToastHost />
                </CrashBoundary>
              </PaperProvider>
            </SafeAreaProvider>
          </I18nextProvider>
        </StoreProvider>
      </PlatformContext>
    </GestureHandlerRootView>
  );
}
