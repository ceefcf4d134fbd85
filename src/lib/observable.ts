import type { StoreApi } from 'zustand/vanilla';

/** The read side of a zustand store. Screens pass it to `useStore`. */
export type Observable<T> = Pick<StoreApi<T>, 'getState' | 'getInitialState' | 'subscribe'>;
