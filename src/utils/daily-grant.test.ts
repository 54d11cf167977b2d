import { getNextDailyGrant } from './daily-grant';

const NOW = Date.parse('2030-01-31T23:30:00Z');

it('is due at the next midnight UTC', () => {
  expect(getNextDailyGrant(0, NOW).dueAt).toBe(Date.parse('2030-02-01T00:00:00Z'));
});

it.each([
  [0, 10],
  [46, 4],
  [250, 0],
])('at a balance of %i grants %i', (creditBalance, expectedCredits) => {
  expect(getNextDailyGrant(creditBalance, NOW).credits).toBe(expectedCredits);
});
