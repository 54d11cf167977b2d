import { fireEvent, screen } from '@testing-library/react-native';

import { ErrorResponse } from './support/fake-api';
import { createApi, renderApp } from './support/render-app';

const APPROVE_ROUTE = 'POST /auth/pairings/approve';

async function submitCode(text: string, response: unknown = { deviceName: 'Round Watch' }) {
  const api = createApi().on(APPROVE_ROUTE, () => response);
  await renderApp({ api, initialUrl: '/settings/pair-watch' });
  fireEvent.changeText(await screen.findByLabelText('Pairing code'), text);
  fireEvent.press(screen.getByRole('button', { name: 'Pair watch' }));
  return api;
}

it('sends the letters of the code in upper case', async () => {
  const api = await submitCode('bcdf-ghjk');

  await screen.findByText('Round Watch is paired');
  expect(api.listRequests(APPROVE_ROUTE)[0]?.body).toEqual({ userCode: 'BCDFGHJK' });
});

it('does not send an incomplete code', async () => {
  const api = await submitCode('bcdf');

  await screen.findByText('Enter all eight letters.');
  expect(api.listRequests(APPROVE_ROUTE)).toEqual([]);
});

it('keeps a refused code for correction', async () => {
  await submitCode('bcdfghjk', new ErrorResponse(422, 'invalid_code'));

  await screen.findByText('That code is wrong or has expired.');
  expect(screen.getByLabelText('Pairing code')).toHaveDisplayValue('BCDF-GHJK');
});
