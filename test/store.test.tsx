import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { Product, User } from '@/services/api/generated';
import { unavailableBilling, type Billing } from '@/services/billing';

import { ErrorResponse } from './support/fake-api';
import { createApi, renderApp } from './support/render-app';
import { createConversation, createUser } from './support/sample-data';

const PRODUCTS: Product[] = [
  { id: 'plus_monthly', kind: 'subscription', credits: 1500, plan: 'plus' },
  { id: 'pro_monthly', kind: 'subscription', credits: 5000, plan: 'pro' },
  { id: 'credits_200', kind: 'consumable', credits: 200 },
];
const SUBSCRIBER: Partial<User> = { plan: 'plus', adsEnabled: false, subscriptionExpiresAt: '2030-03-15T12:00:00Z' };

function createStoreApi(user: Partial<User> = {}) {
  return createApi(user)
    .on('GET /products', () => ({ items: PRODUCTS }))
    .on('POST /purchases', () => createUser({ creditBalance: 250 }));
}

async function renderStore(overrides: Partial<Billing> = {}, api = createStoreApi(), initialUrl = '/store') {
  const billing: Billing = {
    ...unavailableBilling,
    getProducts: async (productIds) => productIds.map((id) => ({ id, price: '$1.99' })),
    purchase: async () => ({ status: 'completed', receipt: 'receipt' }),
    finishTransaction: jest.fn(),
    ...overrides,
  };
  return { billing, ...(await renderApp({ api, initialUrl, services: { billing } })) };
}

async function buyPack() {
  fireEvent.press(await screen.findByRole('button', { name: 'Buy 200 credits for $1.99' }));
}

it('shows the balance that a purchase gave', async () => {
  await renderStore();

  await buyPack();

  await waitFor(() => expect(screen.getByTestId('store-balance')).toHaveTextContent(/250/));
});

it('finishes a transaction that the server accepted', async () => {
  const { billing } = await renderStore();

  await buyPack();

  await waitFor(() => expect(billing.finishTransaction).toHaveBeenCalledWith('receipt'));
});

it('leaves a transaction unfinished when the server fails', async () => {
  const api = createStoreApi().on('POST /purchases', () => new ErrorResponse(500, 'internal_error'));
  const { billing } = await renderStore({}, api);

  await buyPack();

  await screen.findByText(/^Your purchase is safe/);
  expect(billing.finishTransaction).not.toHaveBeenCalled();
});

it('says that a rejected payment was not charged', async () => {
  await renderStore({ purchase: async () => ({ status: 'rejected' }) });

  await buyPack();

  expect(await screen.findByText(/^The payment didn’t go through/)).toBeOnTheScreen();
});

it('sends nothing for a cancelled purchase', async () => {
  const purchase = jest.fn(async () => ({ status: 'cancelled' as const }));
  const { api, runtime } = await renderStore({ purchase });

  await buyPack();

  await waitFor(() => expect([purchase.mock.calls.length, runtime.queryClient.isMutating()]).toEqual([1, 0]));
  expect(api.listRequests('POST /purchases')).toEqual([]);
});

it('returns to the blocked screen after a purchase that unblocks it', async () => {
  const { getPathname } = await renderStore({}, createStoreApi(), '/store?reason=insufficient_credits');

  await buyPack();

  await waitFor(() => expect(getPathname()).toBe('/'));
});

it('restores the remaining receipts after one that belongs to another user', async () => {
  const api = createStoreApi().on('POST /purchases', ({ body }) =>
    body.receipt === 'own' && body.isRestore ? createUser() : new ErrorResponse(422, 'invalid_receipt'),
  );
  await renderStore({ restore: async () => ['foreign', 'own'] }, api);

  fireEvent.press(await screen.findByRole('button', { name: 'Restore' }));

  expect(await screen.findByText('Your purchases are restored.')).toBeOnTheScreen();
});

it('shows a subscriber the renewal date', async () => {
  await renderStore({}, createStoreApi(SUBSCRIBER));

  expect(await screen.findByText(/Renews Mar 15, 2030/)).toBeOnTheScreen();
});

it('offers a Plus subscriber the upgrade', async () => {
  await renderStore({}, createStoreApi(SUBSCRIBER));

  fireEvent.press(await screen.findByRole('radio', { name: /^Pro/ }));

  expect(await screen.findByRole('button', { name: 'Upgrade to Pro' })).toBeEnabled();
});

it('says that purchases are unavailable without a store', async () => {
  await renderStore(unavailableBilling);

  expect(await screen.findByText('Purchases aren’t available')).toBeOnTheScreen();
});

it('explains a locked model', async () => {
  await renderStore({}, createStoreApi(), '/store?reason=plan_required');

  expect(await screen.findByText('That model needs Plus or Pro')).toBeOnTheScreen();
});

it('says what a refund was for', async () => {
  const { id, createdAt } = createUser();
  const refund = { id, userId: id, createdAt, delta: 20, reason: 'refund', feature: 'video', detail: 'Reel' };
  const api = createApi().on('GET /credits/ledger', () => ({ items: [refund] }));

  await renderApp({ api, initialUrl: '/credit-history' });

  expect(await screen.findByText(/^Video · Reel/)).toBeOnTheScreen();
});

it.each([true, false])('shows an ad in the chat list only if adsEnabled (%s)', async (adsEnabled) => {
  await renderApp({
    api: createApi({ adsEnabled }).on('GET /conversations', () => ({ items: [createConversation()] })),
  });

  await screen.findByRole('button', { name: /^Balance/ });
  await screen.findByText('Night trains');

  expect(screen.queryAllByTestId('ad')).toHaveLength(Number(adsEnabled));
});
