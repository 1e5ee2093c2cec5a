import { create } from 'zustand';

export interface ToastMessage {
  message: string;
  action?: { label: string; onPress: () => void };
}

/** A toast with an action has a slot of its own, so that a notice never displaces an Undo. */
interface ToastState {
  toast: ToastMessage | null;
  actionToast: ToastMessage | null;
}

export const useToastStore = create<ToastState>(() => ({ toast: null, actionToast: null }));

function getSlot(toast: ToastMessage): keyof ToastState {
  return toast.action ? 'actionToast' : 'toast';
}

export function showToast(toast: ToastMessage): void {
  useToastStore.setState({ [getSlot(toast)]: toast });
}

export function isToastShown(toast: ToastMessage): boolean {
  return useToastStore.getState()[getSlot(toast)] === toast;
}

/** Hides `toast`, or both toasts if none is given. */
export function hideToast(toast?: ToastMessage): void {
  if (!toast) useToastStore.setState({ toast: null, actionToast: null });
  else if (isToastShown(toast)) useToastStore.setState({ [getSlot(toast)]: null });
}
