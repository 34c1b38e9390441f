import { create } from 'zustand';

interface Toast {
  message: string;
  action?: { label: string; onPress: () => void };
}

export const useToast = create<{ toast: Toast | null }>(() => ({ toast: null }));

export const showToast = (message: string, action?: Toast['action']): void =>
  useToast.setState({ toast: { message, action } });

export const hideToast = (): void => useToast.setState({ toast: null });
