import { client } from '@/services/api/generated/client.gen';
import type { Billing } from '@/services/billing';
import AsyncStorage from '@react-native-async-storage/async-storage';

const STORAGE_KEY = 'fakeStoreAccount';

const PRICES: Record<string, string> = {
  plus_monthly: '$9.99',
  pro_monthly: '$24.99',
  credits_200: '$1.99',
  credits_600: '$4.99',
  credits_1400: '$9.99',
};

/** Stands in for the store's own sheet. Resolves to the chosen option. */
export type AskChoice = <Option extends string>(message: string, options: Option[]) => Promise<Option>;

/** The response of POST /dev/receipts. */
interface IssuedReceipt {
  receipt: string;
  subscriptionId?: string;
  periodEndsAt?: string;
}

/** Belongs to the device, like a real store account, so it outlives a sign-out. */
interface StoreAccount {
  unfinishedReceipts: string[];
  subscription?: { id: string; productId: string; receipt: string; periodEndsAt: string; willRenew: boolean };
}

async function readAccount(): Promise<StoreAccount> {
  return JSON.parse((await AsyncStorage.getItem(STORAGE_KEY)) ?? '{"unfinishedReceipts":[]}');
}

let lastUpdate: Promise<unknown> = Promise.resolve();

/** Updates run one at a time, so that none overwrites another. */
async function updateAccount(update: (account: StoreAccount) => void) {
  lastUpdate = lastUpdate.then(async () => {
    const account = await readAccount();
    update(account);
    await AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(account));
  });
  await lastUpdate;
}

async function chargeForProduct(productId: string): Promise<string> {
  const { data } = await client.post<{ 200: IssuedReceipt }, unknown, true>({
    url: '/dev/receipts',
    body: { productId, subscriptionId: (await readAccount()).subscription?.id },
    throwOnError: true,
  });
  const { receipt, subscriptionId, periodEndsAt } = data;
  await updateAccount((account) => {
    account.unfinishedReceipts.push(receipt);
    if (subscriptionId && periodEndsAt) {
      account.subscription = { id: subscriptionId, productId, receipt, periodEndsAt, willRenew: true };
    }
  });
  return receipt;
}

function hasPassed(time: string): boolean {
  return Date.parse(time) <= Date.now();
}

async function renewDueSubscription() {
  const { subscription } = await readAccount();
  if (subscription?.willRenew && hasPassed(subscription.periodEndsAt)) await chargeForProduct(subscription.productId);
}

/** A store that charges nothing and gets its receipts from the dev server. */
export function createFakeBilling(askChoice: AskChoice): Billing {
  return {
    getProducts: async (productIds) => productIds.flatMap((id) => (PRICES[id] ? [{ id, price: PRICES[id] }] : [])),

    async purchase(productId) {
      const message = `Buy ${productId} for ${PRICES[productId]}? Nothing is charged.`;
      const choice = await askChoice(message, ['Complete purchase', 'Decline payment', 'Cancel purchase']);
      if (choice === 'Cancel purchase') return { status: 'cancelled' };
      if (choice === 'Decline payment') return { status: 'rejected' };
      return { status: 'completed', receipt: await chargeForProduct(productId) };
    },

    async restore() {
      const { unfinishedReceipts, subscription } = await readAccount();
      const activeReceipts = subscription && !hasPassed(subscription.periodEndsAt) ? [subscription.receipt] : [];
      return [...new Set([...unfinishedReceipts, ...activeReceipts])];
    },

    onEntitlementChange(listener) {
      let isSubscribed = true;
      void renewDueSubscription()
        .catch(() => undefined) // The dev server is unreachable; the next launch renews.
        .then(readAccount)
        .then(({ unfinishedReceipts }) => isSubscribed && unfinishedReceipts.forEach((receipt) => listener(receipt)));
      return () => void (isSubscribed = false);
    },

    finishTransaction: (receipt) =>
      updateAccount((account) => {
        account.unfinishedReceipts = account.unfinishedReceipts.filter((unfinished) => unfinished !== receipt);
      }),

    async manageSubscription() {
      const choice = await askChoice('Should the subscription renew?', ['Keep renewing', 'Stop renewing']);
      await updateAccount(({ subscription }) => {
        if (subscription) subscription.willRenew = choice === 'Keep renewing';
      });
    },
  };
}
