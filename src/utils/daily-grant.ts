export const DAILY_CREDITS = 10;
export const MAX_DAILY_BALANCE = 50;

/** Returns the free plan's next grant, which is due at midnight UTC. At the cap, its credits are zero. */
export function getNextDailyGrant(creditBalance: number, now: number): { credits: number; dueAt: number } {
  return {
    credits: Math.max(Math.min(DAILY_CREDITS, MAX_DAILY_BALANCE - creditBalance), 0),
    dueAt: new Date(now).setUTCHours(24, 0, 0, 0),
  };
}
