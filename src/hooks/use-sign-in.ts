import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { convertGuest, createGuest, sendSignInEmail, verifyEmail } from '@/services/api/generated';
import { createCodeChallenge, getCodeVerifier } from '@/services/pkce';
import { selectIsSignedIn } from '@/state/session';
import { startSession } from '@/state/session-actions';

import { useServices } from './use-services';
import { useAppDispatch, useAppSelector } from './use-store';

export function useCreateGuestMutation() {
  const dispatch = useAppDispatch();
  const { system } = useServices();
  return useMutation({
    mutationFn: async () =>
      dispatch(startSession((await createGuest({ body: { deviceName: system.deviceName } })).data)),
  });
}

export function useSendSignInEmailMutation() {
  const { i18n } = useTranslation();
  const { secureStorage } = useServices();
  return useMutation({
    async mutationFn(email: string) {
      const codeChallenge = await createCodeChallenge(await getCodeVerifier(secureStorage));
      return (await sendSignInEmail({ body: { email, codeChallenge, language: i18n.language } })).data;
    },
  });
}

/** Signs in with a code or a link. For a signed-in guest it adds the address to the account instead. */
export function useVerifyEmailMutation() {
  const dispatch = useAppDispatch();
  const isSignedIn = useAppSelector(selectIsSignedIn);
  const { secureStorage, system } = useServices();
  return useMutation({
    async mutationFn(proof: { email: string; code: string } | { linkToken: string }) {
      const codeVerifier = 'linkToken' in proof ? await getCodeVerifier(secureStorage) : undefined;
      const sendProof = isSignedIn ? convertGuest : verifyEmail;
      const { data } = await sendProof({ body: { ...proof, codeVerifier, deviceName: system.deviceName } });
      await dispatch(startSession(data));
    },
  });
}
