// Fills the test login on a running dev server, through the same API client that the app uses.
import { randomUUID } from 'node:crypto';

import { connectApi } from '@/services/api/connection';
import { readEventStream } from '@/services/api/event-stream';
import {
  createJob,
  listConversations,
  sendSignInEmail,
  signOut,
  updateConversation,
  verifyEmail,
  type JobRequest,
  type ToolRequest,
} from '@/services/api/generated';
import { client } from '@/services/api/generated/client.gen';
import { getAdapter } from 'axios';

const EMAIL = 'demo@medley.example';
const DEMO_BALANCE = 250;

const LEASE = `The lease runs for twelve months from the first of March. Rent is due on the first day of each month.

After the first twelve months the tenant may end the lease by giving two months of notice in writing. The deposit is held in a separate account and is returned within thirty days.`;

const CHATS = [
  { modelId: 'swift', prompts: ['Write a toast for a wedding'] },
  { modelId: 'spark', prompts: ['Is one large pizza more than two small ones? Use the area of a circle.'] },
  { modelId: 'swift', prompts: ['Compare train, plane and car for 600 km'] },
  { modelId: 'iris', prompts: ['Dinner in 20 minutes', 'Write a note to thank the friend who taught me this'] },
  { modelId: 'swift', compareModelId: 'iris', prompts: ['Three name ideas for my bakery'] },
  { modelId: 'spark', prompts: ['How do I debounce a search in TypeScript?'] },
  { modelId: 'scout', prompts: ['What is in the news today?'] },
];

const TOOL_RUNS: Omit<ToolRequest, 'id'>[] = [
  { operation: 'summarize', inputText: LEASE, wordLimit: 30 },
  { operation: 'find', inputText: LEASE, query: 'When can the tenant end the lease?' },
  { operation: 'grammar', inputText: 'She go to work and buy two apple.' },
];

const JOBS: Omit<JobRequest, 'id'>[] = [
  { type: 'sfx', modelId: 'foley', prompt: 'Rain on a tent', params: { durationSeconds: 5 } },
  { type: 'image', modelId: 'sketch', prompt: 'Desert sunrise', params: { size: 'square' } },
  { type: 'video', modelId: 'reel', prompt: 'Valley flyover', params: { durationSeconds: 4 } },
  { type: 'music', modelId: 'chord', prompt: 'Calm piano for studying', params: { durationSeconds: 20 } },
  { type: 'image', modelId: 'sketch', prompt: 'Mountains at dusk', params: { size: 'square' } },
];

async function signIn() {
  let token: string | undefined;
  const baseUrl = `http://${process.env.HOST ?? '127.0.0.1'}:${process.env.PORT ?? '8080'}`;
  connectApi({
    transport: { baseUrl, adapter: getAdapter('http'), fetchStream: fetch },
    getToken: () => token,
    onUnauthorized: () => undefined,
    onUnreachable: () => console.error(`No dev server answers at ${baseUrl}. Start it with npm run dev.`),
  });
  await sendSignInEmail({ body: { email: EMAIL } });
  const inbox = await client.get<{ 200: { items: { text: string }[] } }>({ url: '/dev/mail', query: { to: EMAIL } });
  const code = /\b\d{6}\b/.exec(inbox.data?.items[0]?.text ?? '')?.[0];
  token = (await verifyEmail({ body: { email: EMAIL, code } })).data.token;
}

function runStream(path: string, body: object) {
  return readEventStream({ path, body }, () => undefined);
}

async function createContent() {
  await client.put({ url: '/dev/balance', body: { creditBalance: DEMO_BALANCE } });
  for (const run of TOOL_RUNS) await runStream('/tools/run', { ...run, id: randomUUID() });
  for (const job of JOBS) await createJob({ body: { ...job, id: randomUUID() } });
  for (const [index, { prompts, ...models }] of CHATS.entries()) {
    const conversationId = randomUUID();
    for (const text of prompts) await runStream('/chat', { conversationId, messageId: randomUUID(), ...models, text });
    if (index === 0) await updateConversation({ path: { id: conversationId }, body: { isPinned: true } });
  }
}

async function seedDemo() {
  await signIn();
  if ((await listConversations()).data.items.length === 0) await createContent();
  await signOut();
  console.log(`Sign in as ${EMAIL}. The code appears in the terminal of npm run dev.`);
}

seedDemo().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
