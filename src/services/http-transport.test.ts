import { createHttpTransport } from './http-transport';

jest.mock('axios', () => ({ getAdapter: jest.fn() }));
jest.mock('expo/fetch', () => ({ fetch: jest.fn() }));

afterEach(() => delete process.env.EXPO_PUBLIC_API_URL);

it('removes a trailing slash from EXPO_PUBLIC_API_URL', () => {
  process.env.EXPO_PUBLIC_API_URL = 'https://api.medley.example/';

  expect(createHttpTransport().baseUrl).toBe('https://api.medley.example');
});

it('throws without EXPO_PUBLIC_API_URL', () => {
  expect(createHttpTransport).toThrow('EXPO_PUBLIC_API_URL must be set');
});
