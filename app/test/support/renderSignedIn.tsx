import type { Account } from '@home-care-crm/core/accounts/types';
import { NavigationContainer } from '@react-navigation/native';
import { QueryClientProvider } from '@tanstack/react-query';
import { cleanup, render, type RenderResult } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { Provider } from 'react-redux';
import { queryClient } from '../../src/services/query/queryClient';
import { keepTokens } from '../../src/services/session/tokens';
import { accountLoaded } from '../../src/store/slices/sessionSlice';
import { store } from '../../src/store/store';
import { PRIYA } from './account';

jest.mock('expo-secure-store', () => ({ setItemAsync: () => Promise.resolve() }));

// The cache's timers would keep Jest from exiting. Unmounting starts them, and clearing stops them.
const { queries, mutations } = queryClient.getDefaultOptions();
queryClient.setDefaultOptions({ queries, mutations: { ...mutations, gcTime: Infinity } });
afterEach(() => {
  cleanup();
  queryClient.clear();
});

export function renderSignedIn(
  ui: ReactElement,
  { account = PRIYA }: { account?: Account } = {},
): RenderResult {
  void keepTokens({ accessToken: 'access', refreshToken: 'refresh' });
  store.dispatch(accountLoaded(account));
  return render(
    <Provider store={store}>
      <QueryClientProvider client={queryClient}>
        <NavigationContainer>{ui}</NavigationContainer>
      </QueryClientProvider>
    </Provider>,
  );
}
