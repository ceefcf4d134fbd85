import { createStore } from 'zustand/vanilla';

import { hasCode, toAppError } from '@/lib/errors';

export interface ToastMessage {
  text: string;
  failed: boolean;
}

export const toasts = createStore<{ current: ToastMessage | null }>(() => ({ current: null }));

export function showToast(text: string): void {
  toasts.setState({ current: { text, failed: false } });
}

/** Shows why an action failed: `action().catch(showFailure)`. A cancellation is silent. */
export function showFailure(error: unknown): void {
  if (!hasCode(error, 'cancelled')) toasts.setState({ current: { text: toAppError(error).message, failed: true } });
}

export function hideToast(): void {
  toasts.setState({ current: null });
}
