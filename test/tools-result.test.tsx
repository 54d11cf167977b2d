import { randomUUID } from 'node:crypto';

import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { ErrorResponse } from './support/fake-api';
import { pressButton, pressButtonTwice } from './support/interactions';
import { renderApp } from './support/render-app';
import { ANALYSIS, createToolsApi, renderResult, RUN, RUNNING_RUN } from './support/render-tools';

it('polls a run that has no event stream until it ends', async () => {
  const { api } = await renderResult(RUNNING_RUN);
  await screen.findByText('1 of 4');

  api.on('GET /tools/runs/*', () => RUN);

  expect(await screen.findByText('A short summary.')).toBeOnTheScreen();
});

it('shares the input when every correction is rejected', async () => {
  const { services } = await renderResult({
    operation: 'grammar',
    inputText: 'She go home.',
    outputText: 'She goes home.',
  });
  await pressButton('Reject all');

  await pressButton('Share');

  expect(services.system.shareText).toHaveBeenCalledWith('She go home.');
});

it('says when a continued chat omits the source', async () => {
  const { api } = await renderResult({});
  const items = [{ id: randomUUID(), fileName: 'Summary', byteCount: 16 }];
  api.on('POST /tools/runs/*/attachments', () => ({ items, isSourceOmitted: true }));

  await pressButton('Continue in chat');

  expect(await screen.findByText(/only the result is attached/)).toBeOnTheScreen();
});

it('opens one chat for a double tap on Continue in chat', async () => {
  const { api, getPathname } = await renderResult({});
  api.on('POST /tools/runs/*/attachments', () => ({ items: [], isSourceOmitted: false }));
  await pressButtonTwice('Continue in chat');
  await waitFor(() => expect(getPathname()).toMatch(/^\/chat/));

  await pressButton('Back');

  await waitFor(() => expect(getPathname()).toBe(`/results/${RUN.id}`));
});

it('opens one chat for a double tap on Write about this', async () => {
  const api = createToolsApi().on('GET /analyses/*', () => ANALYSIS);
  const { getPathname } = await renderApp({ initialUrl: `/analyses/${ANALYSIS.id}`, api });
  const button = await screen.findByRole('button', { name: 'Write about this' });
  fireEvent.press(button);
  const chatPathname = getPathname();

  fireEvent.press(button);

  expect(getPathname()).toBe(chatPathname);
});

it('stops showing progress for a run that another device deleted', async () => {
  const { api } = await renderResult(RUNNING_RUN);
  await screen.findByText('1 of 4');

  api.on('GET /tools/runs/*', () => new ErrorResponse(404, 'not_found'));

  expect(await screen.findByText('It may have been deleted on another device.')).toBeOnTheScreen();
});

it('explains an analysis that another device deleted', async () => {
  const api = createToolsApi().on('GET /analyses/*', () => new ErrorResponse(404, 'not_found'));

  await renderApp({ initialUrl: `/analyses/${ANALYSIS.id}`, api });

  expect(await screen.findByText('It may have been deleted on another device.')).toBeOnTheScreen();
});

it('deletes a result after confirmation', async () => {
  const { api } = await renderResult({});
  api.on('DELETE /tools/runs/*', () => '');
  await pressButton('Delete');
  await screen.findByText('Delete this result?');

  fireEvent.press(screen.getByText('Delete'));

  await screen.findByText('Result deleted');
  expect(api.listRequests(`DELETE /tools/runs/${RUN.id}`)).toHaveLength(1);
});

it('treats not_found as a successful deletion', async () => {
  const { api } = await renderResult({});
  api.on('DELETE /tools/runs/*', () => new ErrorResponse(404, 'not_found'));
  await pressButton('Delete');
  await screen.findByText('Delete this result?');

  fireEvent.press(screen.getByText('Delete'));

  expect(await screen.findByText('Result deleted')).toBeOnTheScreen();
});
