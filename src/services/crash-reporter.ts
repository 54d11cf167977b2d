export interface CrashReporter {
  /** The id is all that a report says about the user. */
  setUserId(userId: string | undefined): void;
  reportError(error: Error): void;
}

export const disabledCrashReporter: CrashReporter = {
  setUserId: () => undefined,
  reportError: () => undefined,
};
