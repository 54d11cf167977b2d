import { screen, waitFor } from '@testing-library/react-native';

import { ErrorResponse, FakeEventStream } from './support/fake-api';
import { pressButton, selectRadio } from './support/interactions';
import { createToolsApi, renderTools, typeInput } from './support/render-tools';

it('disables Run when inputText is blank', async () => {
  await renderTools();

  await typeInput(' \n');

  expect(screen.getByRole('button', { name: 'Run' })).toBeDisabled();
});

it('opens the Store without a request when the price exceeds the balance', async () => {
  const { api, getPathname } = await renderTools(createToolsApi(2));
  await typeInput('A text.');

  await pressButton('Run · about 3 credits');

  await waitFor(() => expect(getPathname()).toBe('/store'));
  expect(api.listRequests('POST /tools/run')).toEqual([]);
});

it('remembers the options of each operation separately', async () => {
  await renderTools();
  await pressButton(/^Style/);
  await selectRadio('Formal');

  await selectRadio('Rewrite');
  expect(screen.queryByText('Formal')).toBeNull();
  await selectRadio('Summarize');

  expect(screen.getByText('Formal')).toBeOnTheScreen();
});

it('asks for the language of a translation', async () => {
  await renderTools();
  await selectRadio('Translate');
  await typeInput('A text.');

  await pressButton(/^Run/);

  expect(await screen.findByText('Choose a language.')).toBeOnTheScreen();
});

it('offers Summarize for a text that is too long to rewrite', async () => {
  await renderTools(
    createToolsApi().on('POST /tools/estimate', () => new ErrorResponse(422, 'character_limit_exceeded')),
  );
  await selectRadio('Rewrite');
  await typeInput('A text.');

  await pressButton('Summarize instead');

  expect(screen.getByRole('radio', { name: 'Summarize' })).toBeChecked();
});

it('leads back to each run that is in progress', async () => {
  await renderTools();
  await typeInput('A text.');

  for (const operation of ['Summarize', 'Rewrite']) {
    await selectRadio(operation);
    await pressButton(/^Run/);
    await pressButton('Back');
  }

  expect(await screen.findAllByText('In progress')).toHaveLength(2);
});

it('reuses the id of a request that got no answer', async () => {
  const { api } = await renderTools(createToolsApi().on('POST /tools/run', () => new FakeEventStream().close()));
  await typeInput('A text.');
  await pressButton(/^Run/);
  await screen.findByText(/^Can’t reach Medley/);

  await pressButton(/^Run/);

  await waitFor(() => expect(api.listRequests('POST /tools/run')).toHaveLength(2));
  expect(new Set(api.listRequests('POST /tools/run').map(({ body }) => body.id)).size).toBe(1);
});
