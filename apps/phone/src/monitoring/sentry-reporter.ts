import type { Clock } from '@debris/client/ports/clock';
import { silentReporter, type Reporter } from '@debris/client/ports/reporter';
import { HOUR } from '@debris/core/time';
import type * as Sentry from '@sentry/react-native';
import { allowedEvent } from './allowed-event';

interface ReporterParts {
  sentry: Pick<typeof Sentry, 'init' | 'setTags' | 'captureEvent' | 'captureException'>;
  /** Empty turns monitoring off. */
  dsn: string;
  clock: Clock;
}

const FIXED_CODE = /^[\w.:]{1,40}$/;

export function createSentryReporter({ sentry, dsn, clock }: ReporterParts): Reporter {
  if (!dsn) return silentReporter;
  sentry.init({
    dsn,
    beforeSend: allowedEvent,
    // Native crashes skip `beforeSend`, so nothing that could hold users' data is collected.
    maxBreadcrumbs: 0,
    enableAutoBreadcrumbTracking: false,
    enableNetworkBreadcrumbs: false,
    enableNetworkEventBreadcrumbs: false,
    enableMemoryIntrospection: false,
    enableCaptureFailedRequests: false,
    enableAutoPerformanceTracing: false,
    attachScreenshot: false,
    attachViewHierarchy: false,
    sendDefaultPii: false,
    maxCacheItems: 100,
    // Each unlock would queue a session envelope, and a day offline would evict every crash.
    enableAutoSessionTracking: false,
  });
  const lastReported = new Map<string, number>();

  return {
    identify: ({ deviceId, projectId }) =>
      sentry.setTags({ deviceId: deviceId ?? 'none', projectId: projectId ?? 'none' }),
    report(area, rawCode) {
      const code = FIXED_CODE.test(rawCode) ? rawCode : 'other';
      // A failure that repeats every minute would push crashes out of the offline buffer.
      const previous = lastReported.get(area + code) ?? -Infinity;
      if (Math.abs(clock.now() - previous) < HOUR) return;
      lastReported.set(area + code, clock.now());
      sentry.captureEvent({ level: 'error', tags: { area, code } });
    },
    crash: (error) => void sentry.captureException(error),
  };
}
