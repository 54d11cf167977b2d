import { connectApi } from './connection';
import { streamReply } from './reply-stream';

const REPLY_ID = '7b0e7a52-6d0c-4d0e-9f55-0c1f7a8e5a11';
const START = formatEvent('start', { id: REPLY_ID, messages: [] });
const FAILURE = formatEvent('error', { code: 'provider_error', message: '' });

function formatEvent(name: string, data: object): string {
  return `event: ${name}\ndata: ${JSON.stringify(data)}\n\n`;
}

/** Serves one list of chunks per connection, and returns the texts that streamReply reported. */
async function collectTexts(...connections: (Uint8Array | string)[][]): Promise<string[]> {
  async function fetchStream() {
    const chunks = connections.shift() ?? [];
    const body = new ReadableStream<Uint8Array<ArrayBuffer>>({
      start(controller) {
        for (const chunk of chunks) controller.enqueue(Uint8Array.from(Buffer.from(chunk)));
        controller.close();
      },
    });
    return { ok: true, status: 200, headers: new Headers(), body, json: async () => undefined };
  }
  const transport = { baseUrl: '', adapter: jest.fn(), fetchStream };
  connectApi({ transport, getToken: () => 'token', onUnauthorized: jest.fn(), onUnreachable: jest.fn() });

  const texts: string[] = [];
  await streamReply({ path: '/chat', body: {} }, { onOutput: ({ text }) => texts.push(text) });
  return texts;
}

it('decodes an event that is split at any byte offset', async () => {
  const bytes = Buffer.from(formatEvent('delta', { text: '茶🍵' }));

  for (let offset = 1; offset < bytes.length; offset++) {
    expect(await collectTexts([START, bytes.subarray(0, offset), bytes.subarray(offset), FAILURE])).toEqual(['茶🍵']);
  }
});

it('reports the last delta when it arrives with the final event', async () => {
  expect(await collectTexts([START + formatEvent('delta', { text: 'end' }) + FAILURE])).toEqual(['end']);
});

it('continues after a dropped connection without repeating or shrinking the text', async () => {
  const firstConnection = [START, formatEvent('delta', { text: 'w1 w2 ' })];
  const replay = [START, formatEvent('delta', { text: 'w1 ' }), formatEvent('delta', { text: 'w2 w3' }), FAILURE];

  expect(await collectTexts(firstConnection, replay)).toEqual(['w1 w2 ', 'w1 w2 w3']);
});

it('rejects when the connection ends before the start event', async () => {
  await expect(collectTexts([])).rejects.toMatchObject({ code: 'network' });
});
