import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState, BackHandler, Platform } from 'react-native';

import { ErrorResponse, FakeEventStream } from './support/fake-api';
import { pressButton } from './support/interactions';
import { createApi, renderApp } from './support/render-app';
import { renderThread, typePrompt } from './support/render-thread';
import { CONVERSATION_ID, createConversation, createTurn, MODELS } from './support/sample-data';

const PHOTO = { uri: 'file:///photo.jpg', name: 'photo.jpg', mimeType: 'image/jpeg', width: 800, height: 600 };

afterEach(() => jest.restoreAllMocks());

it('restores the earlier draft when Android’s back button cancels an edit', async () => {
  await renderThread();
  typePrompt('Draft');
  jest.replaceProperty(Platform, 'OS', 'android');
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  fireEvent(screen.getByText('Hi'), 'longPress');
  await pressButton('Edit and resend');
  const [, handleBackPress] = addListener.mock.lastCall!;

  act(() => void handleBackPress({ type: 'hardwareBackPress', timeStamp: 0 }));

  expect(screen.getByLabelText('Ask anything')).toHaveDisplayValue('Draft');
});

it('stores the draft at once when the app goes to the background', async () => {
  const addListener = jest.spyOn(AppState, 'addEventListener').mockReturnValue({ remove: jest.fn() });
  addListener.mockClear();
  await renderThread();
  typePrompt('Half a thought');

  await act(async () => addListener.mock.calls.forEach(([, listener]) => listener('background')));

  expect(await AsyncStorage.getItem('persist:state')).toContain('Half a thought');
});

describe('models', () => {
  it('does not compare a model with itself', async () => {
    const { api } = await renderThread(
      undefined,
      createApi().on('POST /chat', () => new FakeEventStream()),
    );
    await pressButton('Compare two models');
    fireEvent.press(screen.getByRole('radio', { name: /Iris/ }));
    await pressButton('Model: Swift');
    fireEvent.press(screen.getByRole('radio', { name: /Iris/ }));
    typePrompt('once');

    await pressButton('Send');

    expect(api.listRequests('POST /chat')[0]?.body).not.toHaveProperty('compareModelId');
  });

  it('offers a free model in a thread whose model the plan lacks', async () => {
    await renderThread(createTurn({ text: 'Hi' }, { text: 'Hello!', modelId: 'sage' }));

    await pressButton('Switch to Swift');

    expect(screen.getByRole('button', { name: 'Model: Swift' })).toBeOnTheScreen();
  });

  it('loads the catalog after Retry', async () => {
    const api = createApi()
      .on('GET /models', () => new ErrorResponse(500, 'internal_error'))
      .on('GET /conversations/*/messages', () => ({ items: createTurn({}, {}), conversation: createConversation() }));
    await renderApp({ api, initialUrl: `/chat/${CONVERSATION_ID}` });
    await act(() => jest.advanceTimersByTimeAsync(1000));
    await screen.findByText('The models didn’t load.');
    api.on('GET /models', () => ({ items: MODELS }));

    await pressButton('Retry');

    expect(await screen.findByRole('button', { name: 'Model: Swift' })).toBeOnTheScreen();
  });
});

describe('photos', () => {
  it('opens the photo picker after the vision guard is dismissed', async () => {
    const { services } = await renderThread();
    jest.mocked(services.photoPicker.pickPhotos).mockResolvedValue({ status: 'cancelled' });
    await pressButton('Attach');
    await act(async () => fireEvent.press(screen.getByText('Choose from your photos')));

    await pressButton('Switch to Iris');

    expect(services.photoPicker.pickPhotos).toHaveBeenCalledTimes(1);
  });

  it('explains a denied camera', async () => {
    const { services } = await renderThread(createTurn({ text: 'Hi' }, { text: 'Hello!', modelId: 'iris' }));
    jest.mocked(services.photoPicker.pickPhotos).mockResolvedValue({ status: 'denied' });
    await pressButton('Attach');

    await pressButton('Take a photo');

    expect(await screen.findByText('Medley can’t use the camera')).toBeOnTheScreen();
  });

  it('disables Send while a photo is uploading', async () => {
    const api = createApi().on('POST /uploads', () => new Promise(() => undefined));
    const { services } = await renderThread(createTurn({ text: 'Hi' }, { text: 'Hello!', modelId: 'iris' }), api);
    jest.mocked(services.photoPicker.pickPhotos).mockResolvedValue({ status: 'picked', photos: [PHOTO] });
    typePrompt('What is this?');
    await pressButton('Attach');

    await pressButton('Choose from your photos');

    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  });
});
