import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { ConfirmHost } from './src/components/common/Confirm';
import { toastError, Toasts } from './src/components/common/Toasts';
import { useDeviceState } from './src/hooks/useDeviceState';
import { applyLanguage } from './src/i18n/language';
import { RootNavigator } from './src/navigation/RootNavigator';
import { failedMutationListeners, queryClient } from './src/services/query/queryClient';
import { startUp } from './src/services/session/startUp';
import { store } from './src/store/store';

failedMutationListeners.add(toastError);
void startUp();

function Screens(): ReactElement | null {
  const started = useDeviceState(state => state.session.started);
  const language = useDeviceState(state => state.session.account?.user.language ?? null);
  useEffect(() => applyLanguage(language), [language]);
  return started ? <RootNavigator /> : null;
}

export function App(): ReactElement {
  return (
    <GestureHandlerRootView style={{ flex: 1 }}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <Provider store={store}>
            <QueryClientProvider client={queryClient}>
              <StatusBar style="dark" />
              <Screens />
              <ConfirmHost />
              <Toasts />
            </QueryClientProvider>
          </Provider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
