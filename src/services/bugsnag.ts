import Bugsnag, { type Event } from '@bugsnag/expo';

import { disabledCrashReporter, type CrashReporter } from './crash-reporter';

/** Starts Bugsnag, unless apiKey is empty. A report has the error's class and stack, the device and the user id. */
export function startCrashReporter(apiKey: string | undefined): CrashReporter {
  if (!apiKey) return disabledCrashReporter;
  let currentUserId: string | undefined;

  Bugsnag.start({
    apiKey,
    autoTrackSessions: false,
    // Console and network breadcrumbs hold message text and URLs, and so can any metadata.
    enabledBreadcrumbTypes: [],
    maxBreadcrumbs: 0,
    redactedKeys: [/.*/],
    onError(event) {
      event.setUser(currentUserId);
      event.device.id = undefined;
      event.errors.forEach(removeMessage);
    },
  });
  return {
    setUserId: (userId) => void (currentUserId = userId),
    reportError: (error) => Bugsnag.notify(error),
  };
}

/** A message can quote the user's text, and Bugsnag parses some lines of a message as stack frames. */
function removeMessage(error: Event['errors'][number]) {
  error.stacktrace = error.stacktrace.filter(({ file }) => file && !error.errorMessage.includes(file));
  error.errorMessage = '';
}
