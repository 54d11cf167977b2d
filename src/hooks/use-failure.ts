import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { getFailureCode } from '@/services/api/failure';
import { playHaptic } from '@/services/haptics';
import { accountQuery } from '@/state/queries';

import { useFeedback } from './use-feedback';
import { openStore } from './use-paywall';

/** Returns a function that describes an error in the user's words. */
export function useDescribeFailure(): (error: unknown) => string {
  const { t } = useTranslation();
  return (error) => t(`common.errors.${getFailureCode(error)}`);
}

/** Returns the handler for a failed action: the Store if paying would help, and otherwise a snackbar. */
export function useShowFailure(): (error: unknown) => void {
  const queryClient = useQueryClient();
  const { showSnackbar } = useFeedback();
  const describeFailure = useDescribeFailure();

  return (error) => {
    const code = getFailureCode(error);
    if (code === 'insufficient_credits' || code === 'plan_required') {
      void queryClient.invalidateQueries({ queryKey: accountQuery.queryKey });
      openStore(code);
      return;
    }
    playHaptic('error');
    showSnackbar({ message: describeFailure(error) });
  };
}
