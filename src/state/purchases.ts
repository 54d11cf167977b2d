import { redeemReceipt, type PurchaseRequest } from '@/services/api/generated';

import { accountQuery } from './queries';
import type { AppThunk } from './store';

/** Sends a receipt to the server. The transaction is finished only after that, so a failure loses nothing. */
export function deliverReceipt(request: PurchaseRequest): AppThunk<Promise<void>> {
  return async (_dispatch, getState, { services, queryClient }) => {
    const userId = getState().session.credentials?.userId;
    const { data: user } = await redeemReceipt({ body: request });
    // An older response for the account must not replace this one, nor this one the next user's.
    await queryClient.cancelQueries({ queryKey: accountQuery.queryKey });
    if (getState().session.credentials?.userId === userId) queryClient.setQueryData(accountQuery.queryKey, user);
    await services.billing.finishTransaction(request.receipt);
  };
}
