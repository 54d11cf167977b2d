import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { ErrorResponse } from './support/fake-api';
import { createApi, renderApp } from './support/render-app';
import { createUser } from './support/sample-data';

const EMAIL = 'reader@example.com';

function createSignInApi() {
  const result = { token: 'new-token', user: createUser() };
  return createApi()
    .on('POST /auth/anonymous', () => result)
    .on('POST /auth/magic-link', () => ({ resendDelaySeconds: 30 }))
    .on('POST /auth/verify', () => result);
}

async function submitEmail(email: string) {
  fireEvent.changeText(await screen.findByLabelText('Email address'), email);
  fireEvent.press(screen.getByRole('button', { name: 'Email me a code' }));
}

it('stores the session of a guest in secure storage', async () => {
  const { services } = await renderApp({ api: createSignInApi(), isSignedIn: false });

  fireEvent.press(await screen.findByRole('button', { name: 'Continue without an account' }));

  await screen.findByRole('button', { name: 'Start a conversation' });
  expect(await services.secureStorage.getItem('session')).toContain('new-token');
});

it('shows an error beside an invalid address', async () => {
  await renderApp({ api: createSignInApi(), isSignedIn: false });

  await submitEmail('not an address');

  expect(await screen.findByText('Enter an address like name@example.com.')).toBeOnTheScreen();
});

it('announces the error of a field to VoiceOver', async () => {
  await renderApp({ api: createSignInApi(), isSignedIn: false });
  const announce = jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();

  await submitEmail('not an address');

  await waitFor(() => expect(announce).toHaveBeenCalledWith('Enter an address like name@example.com.'));
});

it('submits the code inside pasted text', async () => {
  const { api } = await renderApp({ api: createSignInApi(), isSignedIn: false });
  await submitEmail(` ${EMAIL} `);

  fireEvent.changeText(await screen.findByLabelText('Six-digit code'), 'Your Medley code is 493817, for 15 minutes');

  await screen.findByRole('button', { name: 'Start a conversation' });
  expect(api.listRequests('POST /auth/verify')[0]?.body).toMatchObject({ email: EMAIL, code: '493817' });
});

it('explains a wrong code', async () => {
  const api = createSignInApi().on('POST /auth/verify', () => new ErrorResponse(422, 'invalid_code'));
  await renderApp({ api, isSignedIn: false });
  await submitEmail(EMAIL);

  fireEvent.changeText(await screen.findByLabelText('Six-digit code'), '000000');

  expect(await screen.findByText('That code is wrong or has expired.')).toBeOnTheScreen();
});

it('offers a new code only after resendDelaySeconds', async () => {
  await renderApp({ api: createSignInApi(), isSignedIn: false });
  await submitEmail(EMAIL);
  await screen.findByText('Send a new code in 30 s');

  await act(() => jest.advanceTimersByTimeAsync(30_000));

  expect(screen.getByRole('button', { name: 'Send a new code' })).toBeOnTheScreen();
});

it('signs in from a link with the stored codeVerifier', async () => {
  const { api, services } = await renderApp({
    api: createSignInApi(),
    isSignedIn: false,
    initialUrl: '/sign-in-link?token=abc',
  });

  await screen.findByRole('button', { name: 'Start a conversation' });

  const codeVerifier = await services.secureStorage.getItem('codeVerifier');
  expect(api.listRequests('POST /auth/verify')[0]?.body).toMatchObject({ linkToken: 'abc', codeVerifier });
});

describe('a revoked session', () => {
  async function renderRevokedSession() {
    const app = await renderApp({
      api: createApi().on('GET /conversations', () => new ErrorResponse(401, 'unauthorized')),
    });
    await screen.findByRole('button', { name: 'Email me a code' });
    return app;
  }

  it('is removed from secure storage', async () => {
    const { services } = await renderRevokedSession();

    await waitFor(async () => expect(await services.secureStorage.getItem('session')).toBeNull());
  });

  it('leaves no cached account', async () => {
    const { runtime } = await renderRevokedSession();

    expect(runtime.queryClient.getQueryData(['account'])).toBeUndefined();
  });

  it('is explained on the sign-in screen', async () => {
    await renderRevokedSession();

    expect(screen.getByText('You’ve been signed out')).toBeOnTheScreen();
  });
});
