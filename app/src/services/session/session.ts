import type {
  AcceptInviteInput,
  PasswordResetInput,
  SignInInput,
  SignUpInput,
} from '@home-care-crm/core/accounts/schemas';
import type { SignedIn } from '@home-care-crm/core/accounts/types';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { accountLoaded, signedOut, type SignOutReason } from '../../store/slices/sessionSlice';
import { store } from '../../store/store';
import { toApiError } from '../api/ApiError';
import { exchange } from '../api/transport';
import { createListeners } from '../listeners';
import { wipeQueries } from '../query/offlineCache';
import { currentRefreshToken, keepTokens } from './tokens';
import { usesCookie } from './tokenVault';

/** The routes that answer with a sign-in, and what each takes. */
export interface EntryInputs {
  '/auth/login': SignInInput;
  '/auth/signup': SignUpInput;
  '/invites/accept': AcceptInviteInput;
  '/auth/reset': PasswordResetInput;
}

const OWED_LOGOUT_KEY = 'logout-owed';
const CLEAN_UP_PATIENCE_MS = 3000;

/** Run before a sign-in ends. With the reason `expired` the API can no longer be called. */
export const signOutListeners = createListeners<[SignOutReason], void | Promise<unknown>>();

export async function enter<Route extends keyof EntryInputs>(
  url: Route,
  input: EntryInputs[Route],
): Promise<void> {
  const data = { ...input, cookie: usesCookie };
  const { user, business, ...tokens } = await exchange<SignedIn>({ method: 'post', url, data });
  // An invitation or reset link can be opened while someone else is signed in.
  if (store.getState().session.account) {
    await cleanUp('expired');
    await forgetSignIn('replaced');
  }
  await AsyncStorage.removeItem(OWED_LOGOUT_KEY);
  await keepTokens(tokens);
  store.dispatch(accountLoaded({ user, business }));
}

async function cleanUp(reason: SignOutReason): Promise<void> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const patience = new Promise(resolve => (timer = setTimeout(resolve, CLEAN_UP_PATIENCE_MS)));
  const cleanUps = signOutListeners.notify(reason).map(result => Promise.resolve(result));
  await Promise.race([Promise.allSettled(cleanUps), patience]);
  clearTimeout(timer);
}

export async function forgetSignIn(reason: SignOutReason): Promise<void> {
  store.dispatch(signedOut({ reason, userId: store.getState().session.account?.user.id }));
  await Promise.all([keepTokens({}), wipeQueries()]);
}

/** Only the server can end a browser's cookie, so a sign-out made offline is told to it later. */
async function endOnServer(refreshToken?: string): Promise<void> {
  try {
    await exchange({ method: 'post', url: '/auth/logout', data: { refreshToken }, timeout: 5000 });
    await AsyncStorage.removeItem(OWED_LOGOUT_KEY);
  } catch (error) {
    if (toApiError(error).offline) await AsyncStorage.setItem(OWED_LOGOUT_KEY, 'true');
  }
}

export async function settleOwedLogout(): Promise<void> {
  if (usesCookie && (await AsyncStorage.getItem(OWED_LOGOUT_KEY))) await endOnServer();
}

export async function signOut(): Promise<void> {
  await cleanUp('chosen');
  await endOnServer(currentRefreshToken());
  await forgetSignIn('chosen');
}

export async function expireSignIn(): Promise<void> {
  if (!store.getState().session.account) return;
  void cleanUp('expired');
  await forgetSignIn('expired');
}
