import { useStore } from 'zustand';

import { getEngine } from '@/stores/engine';

import { useLogin } from './useLogin';

/** How far the person has come: to Sign-in, to the Device list, or onto a device. */
export function useStage(): 'sign-in' | 'devices' | 'ready' {
  const entered = useStore(getEngine().accounts.state, ({ account, localOnly }) => account !== null || localOnly);
  const login = useLogin();
  if (!entered) return 'sign-in';
  return login ? 'ready' : 'devices';
}
