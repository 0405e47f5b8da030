import { create } from 'zustand';

import type { IAction } from '../Button';

interface IToast {
  message: string;
  action?: IAction;
}

export const useToastStore = create<{ toast: IToast | null }>(() => ({ toast: null }));

/** Replaces the toast on screen, if there is one. */
export function showToast(toast: IToast): void {
  useToastStore.setState({ toast: { ...toast } });
}

export function hideToast(): void {
  useToastStore.setState({ toast: null });
}
