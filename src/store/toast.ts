import { create } from 'zustand';

export interface Toast {
  text: string;
}

export const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }));

/** Shows `text` briefly, replacing any visible toast. */
export function showToast(text: string): void {
  useToastStore.setState({ toast: { text } });
}

export function hideToast(): void {
  useToastStore.setState({ toast: null });
}
