import { getDisplayHost } from './links';

it('shows a host without www', () => {
  expect(getDisplayHost('https://www.rail.example/night?from=vienna')).toBe('rail.example');
});

it('returns an invalid URL unchanged', () => {
  expect(getDisplayHost('rail example')).toBe('rail example');
});
