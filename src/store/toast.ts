import { create } from 'zustand';

import { hasErrorCode } from '@/services/http';
import { getErrorText } from '@/utils/errors';

interface Toast {
  text: string;
}

export const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }));

/** Shows `text` briefly, replacing any visible toast. */
export function showToast(text: string): void {
  useToastStore.setState({ toast: { text } });
}

/** A 401 gets no toast: it ends the session, and the Welcome screen says so. */
export function showErrorToast(error: unknown): void {
  if (!hasErrorCode(error, 'unauthorized')) showToast(getErrorText(error));
}

export function hideToast(): void {
  useToastStore.setState({ toast: null });
}
