import { create } from 'zustand';

interface Question {
  title: string;
  message?: string;
  /** The label of the button that goes ahead. */
  action: string;
  destructive?: boolean;
}

export interface Toast {
  message: string;
  action?: { label: string; onPress: () => void };
}

interface OverlayState {
  question?: Question & { answer: (goAhead: boolean) => void };
  toast?: Toast;
}

export const useOverlayStore = create<OverlayState>(() => ({}));

/** Asks in a dialog, and resolves to whether the user went ahead. */
export function confirm(question: Question): Promise<boolean> {
  useOverlayStore.getState().question?.answer(false);
  return new Promise((resolve) => {
    const answer = (goAhead: boolean): void => {
      useOverlayStore.setState({ question: undefined });
      resolve(goAhead);
    };
    useOverlayStore.setState({ question: { ...question, answer } });
  });
}

export function toast(message: string, action?: Toast['action']): void {
  useOverlayStore.setState({ toast: { message, action } });
}

export function clearOverlays(): void {
  useOverlayStore.getState().question?.answer(false);
  useOverlayStore.setState({ toast: undefined });
}
