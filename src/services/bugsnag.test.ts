import Bugsnag from '@bugsnag/expo';
import { waitFor } from '@testing-library/react-native';

import { startCrashReporter } from './bugsnag';
import type { CrashReporter } from './crash-reporter';

const USER_ID = '5f0c2b9e-1d1a-4c55-8a0e-3c1f2f6d7a10';
const PRIVATE_TEXTS = ['my secret recipe', 'reader@example.com', 'session-token-value'];
const PRIVATE_LINE = PRIVATE_TEXTS.join(' ');

// The real Bugsnag client runs, and its requests end in this mock.
const fetchMock = jest.fn(async (_url: unknown, _request?: RequestInit) => new Response('', { status: 200 }));

it('does not start Bugsnag without a key', () => {
  const startSpy = jest.spyOn(Bugsnag, 'start');

  startCrashReporter(undefined);

  expect(startSpy).not.toHaveBeenCalled();
});

describe('with a key', () => {
  let reporter: CrashReporter;

  beforeAll(() => {
    globalThis.fetch = fetchMock;
    jest.spyOn(console, 'debug').mockImplementation();
    jest.spyOn(console, 'info').mockImplementation();
    reporter = startCrashReporter('0123456789abcdef0123456789abcdef');
    reporter.setUserId(USER_ID);
  });

  async function captureReport(sendReport: () => void): Promise<string> {
    fetchMock.mockClear();
    sendReport();
    await waitFor(() => expect(fetchMock).toHaveBeenCalled());
    return String(fetchMock.mock.lastCall?.[1]?.body);
  }

  it('identifies the user by id only', async () => {
    const report = await captureReport(() => reporter.reportError(new Error('failed')));

    expect(JSON.parse(report).events[0].user).toEqual({ id: USER_ID });
  });

  it('keeps the class and the stack of the error', async () => {
    const report = await captureReport(() => reporter.reportError(new RangeError('failed')));

    const [{ errorClass, stacktrace }] = JSON.parse(report).events[0].exceptions;
    expect([errorClass, stacktrace[0].file]).toEqual(['RangeError', expect.stringContaining('bugsnag.test')]);
  });

  it.each(PRIVATE_TEXTS)('leaves "%s" out of the report and its breadcrumbs', async (privateText) => {
    console.info(PRIVATE_LINE);
    await fetch(`https://medley.test/conversations?query=${PRIVATE_LINE}`);
    Bugsnag.leaveBreadcrumb(PRIVATE_LINE, { text: PRIVATE_LINE });
    Bugsnag.addMetadata('request', { text: PRIVATE_LINE });
    const error = new Error(`${PRIVATE_LINE}\n    at ${PRIVATE_LINE}:10:30`, { cause: new Error(PRIVATE_LINE) });

    expect(await captureReport(() => reporter.reportError(error))).not.toContain(privateText);
  });
});
