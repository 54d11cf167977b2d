import { randomUUID } from 'node:crypto';

import type { ChatRequest, SignInResult } from '@/services/api/generated';

import { API_URL } from './environment';

/** Calls the dev server as one user, to set up and inspect what a test does through the app. */
export class ApiUser {
  constructor(readonly session: SignInResult) {}

  static async createGuest(): Promise<ApiUser> {
    const response = await fetch(`${API_URL}/auth/anonymous`, { method: 'POST', body: '{}' });
    return new ApiUser(await response.json());
  }

  static async signIn(email: string, deviceName = ''): Promise<ApiUser> {
    await fetch(`${API_URL}/auth/magic-link`, { method: 'POST', body: JSON.stringify({ email }) });
    const body = JSON.stringify({ email, code: (await readLastEmail(email)).code, deviceName });
    return new ApiUser(await (await fetch(`${API_URL}/auth/verify`, { method: 'POST', body })).json());
  }

  async sendRequest(method: string, path: string, body?: object): Promise<Response> {
    const response = await fetch(API_URL + path, {
      method,
      headers: { Authorization: `Bearer ${this.session.token}` },
      body: body instanceof FormData ? body : JSON.stringify(body),
    });
    if (!response.ok) throw new Error(`${method} ${path}: HTTP ${response.status}: ${await response.text()}`);
    return response;
  }

  async requestJson<Body>(method: string, path: string, body?: object): Promise<Body> {
    return (await this.sendRequest(method, path, body)).json();
  }

  async setBalance(creditBalance: number) {
    await this.sendRequest('PUT', '/dev/balance', { creditBalance });
  }

  async buyProduct(productId: string) {
    const { receipt } = await this.requestJson<{ receipt: string }>('POST', '/dev/receipts', { productId });
    await this.sendRequest('POST', '/purchases', { receipt });
  }

  /** Unlocks the paid models and adds 1,500 credits. */
  async subscribeToPlus() {
    await this.buyProduct('plus_monthly');
  }

  /** Sends a prompt, waits for its reply and returns the conversation's id. */
  async completeChat(text: string, overrides: Partial<ChatRequest> = {}): Promise<string> {
    const request = { conversationId: randomUUID(), messageId: randomUUID(), modelId: 'swift', text, ...overrides };
    await (await this.sendRequest('POST', '/chat', request)).text();
    return request.conversationId;
  }
}

export function createEmailAddress(): string {
  return `reader-${randomUUID().slice(0, 8)}@example.com`;
}

export async function readLastEmail(address: string): Promise<{ code: string; linkToken: string }> {
  const { items } = await (await fetch(`${API_URL}/dev/mail?to=${encodeURIComponent(address)}`)).json();
  const { text } = items[0];
  return { code: /\b\d{6}\b/.exec(text)?.[0] ?? '', linkToken: /token=(\w+)/.exec(text)?.[1] ?? '' };
}
