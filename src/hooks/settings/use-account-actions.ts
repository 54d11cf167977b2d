import { useMutation } from '@tanstack/react-query';
import dayjs from 'dayjs';

import { deleteAccount, exportAccount, signOut } from '@/services/api/generated';
import { endSession } from '@/state/session-actions';

import { useShowFailure } from '../use-failure';
import { useServices } from '../use-services';
import { useAppDispatch } from '../use-store';

const SIGN_OUT_TIMEOUT_MS = 3000;
const EXPORT_TIMEOUT_MS = 120_000;

/** Signs out on this device even when the server cannot be told. */
export function useSignOutMutation() {
  const dispatch = useAppDispatch();
  return useMutation({
    mutationFn: () => signOut({ timeout: SIGN_OUT_TIMEOUT_MS }),
    onSettled: () => dispatch(endSession()),
  });
}

export function useDeleteAccountMutation(onDeleted: () => void) {
  const dispatch = useAppDispatch();
  const showFailure = useShowFailure();
  return useMutation({
    mutationFn: () => deleteAccount(),
    onSuccess() {
      onDeleted();
      return dispatch(endSession());
    },
    onError: showFailure,
  });
}

export function useExportAccountMutation() {
  const { files } = useServices();
  const showFailure = useShowFailure();
  return useMutation({
    async mutationFn() {
      const { data } = await exportAccount({ timeout: EXPORT_TIMEOUT_MS });
      await files.shareTextFile({
        name: `Medley ${dayjs(data.exportedAt).format('YYYY-MM-DD')}.json`,
        mimeType: 'application/json',
        text: JSON.stringify(data, null, 2),
      });
    },
    onError: showFailure,
  });
}
