import { getCrashlytics, recordError } from '@react-native-firebase/crashlytics';

import { withoutMemberData } from '@/utils/crashReports';

import type { CrashReporter } from './types';

declare const HermesInternal: {
  enablePromiseRejectionTracker(options: {
    allRejections: boolean;
    onUnhandled(id: number, error: unknown): void;
  }): void;
};

/** Starts reporting crashes. Importing this file without Firebase's configuration crashes the app. */
export function startCrashlytics(): CrashReporter {
  const crashlytics = getCrashlytics();

  // Crashlytics has just installed this handler, which would send an error's message as it is.
  const reportCrash = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => reportCrash(withoutMemberData(error), isFatal));

  // Crashlytics watches a promise polyfill that Hermes does not use.
  HermesInternal.enablePromiseRejectionTracker({
    allRejections: true,
    onUnhandled: (_id, error) => recordError(crashlytics, withoutMemberData(error)),
  });

  return { recordError: (error) => recordError(crashlytics, error, error.message) };
}
