import { create } from 'zustand';

export const useToast = create(() => ({ toast: null }));

/** `tone` is 'success', 'danger' or 'info'. */
export function showToast(message, tone = 'success') {
  useToast.setState({ toast: { message, tone } });
}
