import { createContext, useContext } from 'react';

export interface ToastMessage {
  text: string;
  title?: string;
  tone?: 'success' | 'danger' | 'message';
  onPress?: () => void;
}

export interface ToastControls {
  showToast: (toast: ToastMessage) => void;
  showError: (error: unknown) => void;
}

export const ToastContext = createContext<ToastControls | null>(null);

/** An open Sheet covers toasts, so an error inside one is shown in the sheet itself. */
export function useToast(): ToastControls {
  const controls = useContext(ToastContext);
  if (!controls) throw new Error('useToast requires a ToastHost');
  return controls;
}
