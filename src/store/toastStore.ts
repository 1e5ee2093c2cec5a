import { create } from 'zustand';

export interface ToastMessage {
  message: string;
  action?: { label: string; onPress: () => void };
}

export const useToastStore = create<{ toast: ToastMessage | null }>(() => ({ toast: null }));

export function showToast(toast: ToastMessage): void {
  useToastStore.setState({ toast });
}

export function hideToast(): void {
  useToastStore.setState({ toast: null });
}
