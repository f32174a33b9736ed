import { create } from 'zustand';

export const useErrorStore = create<{ message: string | null }>(() => ({ message: null }));

export function showError(message: string, cause: unknown): void {
  console.error(cause);
  useErrorStore.setState({ message });
}

export function dismissError(): void {
  useErrorStore.setState({ message: null });
}
