import { TurboModuleRegistry } from 'react-native';

import type { CrashReportService } from '../crashReports';

/** Crashlytics, or a no-op in a build without Firebase files. The SDK queues reports offline. */
export function createCrashReports(): CrashReportService {
  if (!TurboModuleRegistry.get('NativeRNFBTurboApp')) return { recordError() {}, setMemberId() {} };

  // A top-level import throws when react-native.config.js leaves the package unlinked.
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  const sdk: typeof import('@react-native-firebase/crashlytics') = require('@react-native-firebase/crashlytics');
  const crashlytics = sdk.getCrashlytics();
  return {
    recordError: (error) => sdk.recordError(crashlytics, error),
    setMemberId: (memberId) =>
      void sdk.setUserId(crashlytics, memberId ?? '').catch(() => undefined),
  };
}
