import { randomUUID } from 'node:crypto';

import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { Settings, User } from '@/services/api/generated';
import { accountQuery } from '@/state/queries';

import { ErrorResponse } from './support/fake-api';
import { createApi, renderApp } from './support/render-app';
import { createUser, SETTINGS } from './support/sample-data';

function createSettingsApi(overrides: Partial<Settings> = {}) {
  let settings = { ...SETTINGS, ...overrides };
  return createApi()
    .on('GET /settings', () => settings)
    .on('PUT /settings', ({ body }) => (settings = body));
}

async function pressButton(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

async function editInstructions(text: string, api = createSettingsApi()) {
  const app = await renderApp({ api, initialUrl: '/settings/instructions' });
  fireEvent.changeText(await screen.findByLabelText('Instructions'), text);
  return app;
}

describe('assistant', () => {
  it('saves the default model', async () => {
    const { api } = await renderApp({ api: createSettingsApi(), initialUrl: '/settings' });
    await pressButton(/^Default model/);

    fireEvent.press(await screen.findByRole('radio', { name: /^Iris/ }));

    await waitFor(() =>
      expect(api.listRequests('PUT /settings')[0]?.body).toEqual({ ...SETTINGS, defaultModelId: 'iris' }),
    );
  });

  it('saves a rounded temperature when the slider is released', async () => {
    const { api } = await renderApp({ api: createSettingsApi(), initialUrl: '/settings' });

    fireEvent(await screen.findByLabelText('Randomness'), 'slidingComplete', 1.2000000477);

    await waitFor(() => expect(api.listRequests('PUT /settings')[0]?.body.temperature).toBe(1.2));
  });

  it('undoes a change that could not be saved', async () => {
    const { api } = await renderApp({ initialUrl: '/settings' });
    const slider = await screen.findByLabelText('Randomness');
    api.isReachable = false;

    fireEvent(slider, 'slidingComplete', 1.2);

    await screen.findByText(/^Can’t reach Medley/);
    expect(await screen.findByText('0.7')).toBeOnTheScreen();
  });
});

describe('instructions', () => {
  it.each([
    [4000, false],
    [4001, true],
  ])('at %i code points, Save is disabled: %s', async (length, disabled) => {
    await editInstructions('🍵'.repeat(length));

    expect(screen.getByRole('button', { name: 'Save', disabled })).toBeOnTheScreen();
  });

  it('keeps the text when the save fails', async () => {
    await editInstructions(
      'Be brief.',
      createApi().on('PUT /settings', () => new ErrorResponse(500, 'internal_error')),
    );

    await pressButton('Save');

    await screen.findByText('Something went wrong. Try again.');
    expect(screen.getByLabelText('Instructions')).toHaveDisplayValue('Be brief.');
  });

  it('asks before discarding an edit', async () => {
    await editInstructions('Be brief.');

    await pressButton('Back');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('can undo a reset', async () => {
    await editInstructions('Be brief.');
    await pressButton('Reset');

    await pressButton('Undo');

    expect(screen.getByLabelText('Instructions')).toHaveDisplayValue('Be brief.');
  });
});

describe('appearance and language', () => {
  it('passes the chosen mode to the system', async () => {
    const { services } = await renderApp({ initialUrl: '/settings/appearance' });

    fireEvent.press(await screen.findByRole('radio', { name: 'Dark' }));

    expect(services.system.setColorScheme).toHaveBeenLastCalledWith('dark');
  });

  it('scales text', async () => {
    await renderApp({ initialUrl: '/settings/appearance' });

    fireEvent(await screen.findByLabelText('Text size'), 'slidingComplete', 1.2);

    expect(screen.getByText('Is this easy to read?')).toHaveStyle({ fontSize: 18 });
  });

  it('requests the sign-in email in the chosen language', async () => {
    const api = createSettingsApi({ uiLanguage: 'es' }).on('POST /auth/magic-link', () => ({ resendDelaySeconds: 0 }));
    await renderApp({ api, initialUrl: '/settings/email' });
    const field = await screen.findByLabelText(/correo/i);

    fireEvent.changeText(field, 'reader@example.com');
    fireEvent(field, 'submitEditing');

    await waitFor(() => expect(api.listRequests('POST /auth/magic-link')[0]?.body.language).toBe('es'));
  });
});

describe('account', () => {
  it('tells a guest what signing out loses', async () => {
    await renderApp({ initialUrl: '/settings' });

    await pressButton('Sign out');

    expect(await screen.findByText(/Your chats, your library and 50 credits/)).toBeOnTheScreen();
  });

  it('signs out while the server is unreachable', async () => {
    const { api, services } = await renderApp({ initialUrl: '/settings' });
    await pressButton('Sign out');
    api.isReachable = false;

    await pressButton('Sign out anyway');

    await waitFor(async () => expect(await services.secureStorage.getItem('session')).toBeNull());
  });

  it('shows no revocation notice after signing out', async () => {
    await renderApp({ api: createApi().on('POST /auth/sign-out', () => ''), initialUrl: '/settings' });
    await pressButton('Sign out');

    await pressButton('Sign out anyway');

    await screen.findByRole('button', { name: 'Email me a code' });
    expect(screen.queryByText('You’ve been signed out')).toBeNull();
  });

  it('loads after Retry', async () => {
    const api = createApi().on('GET /account', () => new ErrorResponse(500, 'internal_error'));
    await renderApp({ api, initialUrl: '/settings' });
    await screen.findByText('That didn’t load');
    api.on('GET /account', () => createUser());

    await pressButton('Retry');

    expect(await screen.findByText('Guest')).toBeOnTheScreen();
  });

  it('revokes another device', async () => {
    const { createdAt } = createUser();
    const tablet = {
      id: randomUUID(),
      kind: 'phone',
      deviceName: 'Tablet',
      isCurrent: false,
      createdAt,
      lastUsedAt: createdAt,
    };
    const api = createApi()
      .on('GET /sessions', () => ({ items: [tablet] }))
      .on(`DELETE /sessions/${tablet.id}`, () => '');
    await renderApp({ api, initialUrl: '/settings/devices' });

    await pressButton('Sign out');
    await pressButton('Sign out device');

    expect(await screen.findByText('That device is signed out.')).toBeOnTheScreen();
  });

  it('shares the export as a JSON file', async () => {
    const accountExport = {
      exportedAt: '2030-03-15T12:00:00Z',
      tables: { conversations: [{ title: 'Night trains' }] },
    };
    const api = createApi().on('GET /account/export', () => accountExport);
    const { services } = await renderApp({ api, initialUrl: '/settings' });

    await pressButton(/^Export my data/);

    await waitFor(() => expect(services.files.shareTextFile).toHaveBeenCalled());
    expect(JSON.parse(jest.mocked(services.files.shareTextFile).mock.calls[0]![0].text)).toEqual(accountExport);
  });

  it('stays signed in when the deletion fails', async () => {
    const api = createApi().on('DELETE /account', () => new ErrorResponse(500, 'internal_error'));
    const { services } = await renderApp({ api, initialUrl: '/settings/delete-account' });

    await pressButton('Delete my account');
    await pressButton('Delete everything');

    await screen.findByText('Something went wrong. Try again.');
    expect(await services.secureStorage.getItem('session')).not.toBeNull();
  });
});

describe('a rendering error', () => {
  async function crashSettings() {
    const app = await renderApp({ initialUrl: '/settings' });
    await screen.findByText('Guest');
    jest.spyOn(console, 'error').mockImplementation();
    // React cannot render an object as text.
    act(
      () =>
        app.runtime.queryClient.setQueryData(accountQuery.queryKey, { ...createUser(), email: {} } as User) &&
        undefined,
    );
    await screen.findByText('Medley hit a problem');
    return app;
  }

  afterEach(() => jest.mocked(console.error).mockRestore());

  it('is reported', async () => {
    const { services } = await crashSettings();

    expect(services.crashReporter.reportError).toHaveBeenCalledWith(expect.any(Error));
  });

  it('is cleared by Restart', async () => {
    const { runtime } = await crashSettings();
    runtime.queryClient.setQueryData(accountQuery.queryKey, createUser());

    await pressButton('Restart Medley');

    expect(await screen.findByText('Guest')).toBeOnTheScreen();
  });
});
