import { createContext, use } from 'react';

import type { IconName } from '@/constants/icons';

export interface SnackbarOptions {
  message: string;
  action?: { label: string; onPress: () => void };
}

export interface ConfirmOptions {
  icon: IconName;
  title: string;
  message: string;
  confirmLabel: string;
  /** Defaults to "Cancel". */
  cancelLabel?: string;
  isDestructive?: boolean;
}

export interface Feedback {
  showSnackbar(options: SnackbarOptions): void;
  /** Shows a dialog, and resolves to whether the user confirmed it. */
  askConfirmation(options: ConfirmOptions): Promise<boolean>;
}

export const FeedbackContext = createContext<Feedback | undefined>(undefined);

export function useFeedback(): Feedback {
  const feedback = use(FeedbackContext);
  if (!feedback) throw new Error('useFeedback must be called inside AppProviders');
  return feedback;
}
