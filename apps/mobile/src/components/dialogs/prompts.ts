import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';
import { messageOf } from '../../api/errors';

export interface Question {
  title: string;
  message: string;
  /** Names the action: "Delete notice", not "OK". */
  confirmLabel: string;
  cancelLabel?: string;
  danger?: boolean;
}

interface Prompts {
  question?: Question & { answer: (confirmed: boolean) => void };
  toast?: { message: string; tone: 'success' | 'danger' };
}

export const usePrompts = create<Prompts>(() => ({}));

/** Asks in the app's own dialog. Closing it answers no. */
export function confirm(question: Question): Promise<boolean> {
  usePrompts.getState().question?.answer(false);
  return new Promise((resolve) => {
    const answer = (confirmed: boolean): void => {
      usePrompts.setState({ question: undefined });
      resolve(confirmed);
    };
    usePrompts.setState({ question: { ...question, answer } });
  });
}

export function toast(message: string, tone: 'success' | 'danger' = 'success'): void {
  usePrompts.setState({ toast: { message, tone } });
  AccessibilityInfo.announceForAccessibility(message);
}

/** For a failed action that has no form to show its error. */
export const toastError = (error: unknown): void => toast(messageOf(error), 'danger');
