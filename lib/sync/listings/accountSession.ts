import { createStore } from 'zustand/vanilla';

import type { Account, AccountUpdate } from '@/lib/api/types';
import { EMPTY_ACCOUNT_STATE, type AccountState } from '@/lib/domain/listings/accountState';
import type { RemoteListings } from '@/lib/domain/listings/status';
import type { Services } from '@/lib/services/services';
import { createDeviceStore, type DeviceStore } from '@/lib/store/deviceStore';

export interface OnlineState {
  /** `reviewing`: signed in, but the keeper has not yet agreed to publish. `expired`: after a 401. */
  phase: 'loading' | 'disconnected' | 'reviewing' | 'connected' | 'expired';
  account: Account | null;
  accountState: AccountState;
  /** Null until fetched. */
  remoteListings: RemoteListings | null;
  isSyncing: boolean;
  /** Why the latest attempt failed. */
  failure: 'unreachable' | 'storage' | null;
}

const NO_ACCOUNT = {
  account: null,
  accountState: EMPTY_ACCOUNT_STATE,
  remoteListings: null,
  isSyncing: false,
  failure: null,
};

const SIGNED_OUT = { account: null as Account | null, isPublishing: false };

/** The signed-in account and its stored state. With no account, loading reads one key. */
export function createAccountSession({ storage, backend }: Pick<Services, 'storage' | 'backend'>) {
  const state = createStore<OnlineState>(() => ({ phase: 'loading', ...NO_ACCOUNT }));
  const sessionStore = createDeviceStore(storage, 'account', SIGNED_OUT);
  const accountStores = new Map<string, DeviceStore<AccountState>>();

  async function openAccountStore(accountId: string): Promise<DeviceStore<AccountState>> {
    const openStore = accountStores.get(accountId);
    if (openStore) return openStore;
    const store = createDeviceStore(storage, `listings/${accountId}`, EMPTY_ACCOUNT_STATE);
    accountStores.set(accountId, store);
    await store.load();
    store.state.subscribe((accountState) => {
      if (state.getState().account?.id === accountId) state.setState({ accountState });
    });
    return store;
  }

  async function applyStoredSession(): Promise<void> {
    const { account, isPublishing } = sessionStore.state.getState();
    if (!account) return state.setState({ ...NO_ACCOUNT, phase: 'disconnected' });
    const store = await openAccountStore(account.id);
    const signedInPhase = isPublishing ? 'connected' : 'reviewing';
    const phase = (await backend.hasToken()) ? signedInPhase : 'expired';
    state.setState({ ...NO_ACCOUNT, phase, account, accountState: store.state.getState() });
  }

  async function saveSession(session: Partial<typeof SIGNED_OUT>): Promise<void> {
    await sessionStore.update(session);
    await applyStoredSession();
  }

  /** Ignores the response to a request that was sent before a sign-out. */
  async function saveAccount(account: Account): Promise<void> {
    await sessionStore.update((session) => (session.account?.id === account.id ? { account } : {}));
    if (state.getState().account?.id === account.id) state.setState({ account });
  }

  backend.subscribeToTokenExpiry(() => {
    if (state.getState().account) state.setState({ phase: 'expired', failure: null });
  });
  const loading = sessionStore.load().then(applyStoredSession);

  return {
    state,
    loading,
    openAccountStore,
    async signIn(email: string, code: string): Promise<void> {
      await loading;
      const account = await backend.verifyCode(email, code);
      const previous = sessionStore.state.getState();
      const isPublishing = previous.isPublishing && previous.account?.id === account.id;
      await saveSession({ account, isPublishing });
    },
    async enablePublishing(): Promise<void> {
      await sessionStore.update({ isPublishing: true });
      if (state.getState().phase === 'reviewing') state.setState({ phase: 'connected' });
    },
    refreshAccount: async () => saveAccount(await backend.getAccount()),
    updateAccount: async (update: AccountUpdate) =>
      saveAccount(await backend.updateAccount(update)),
    async signOut(): Promise<void> {
      await saveSession(SIGNED_OUT);
      await backend.signOut();
    },
  };
}
