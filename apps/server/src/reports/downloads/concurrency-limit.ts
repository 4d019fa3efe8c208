import type { Report } from '@debris/core/reports/report';
import { Refusal } from '../../errors';

/** Per server. Each ticket export and close-out file holds one database connection. */
const CONCURRENCY_LIMITS = {
  tickets: { maxActive: 2, label: 'ticket exports' },
  closeOut: { maxActive: 1, label: 'close-out files' },
  pdf: { maxActive: 12, label: 'reports' },
};

/** Returns a function that runs `task`, or throws TOO_MANY if the report's category is at its limit. */
export function createConcurrencyLimiter() {
  const activeCounts = { tickets: 0, closeOut: 0, pdf: 0 };
  return async (report: Report, task: () => Promise<void>): Promise<void> => {
    const category = report.is === 'tickets' || report.is === 'closeOut' ? report.is : 'pdf';
    const { maxActive, label } = CONCURRENCY_LIMITS[category];
    if (activeCounts[category] >= maxActive) {
      throw new Refusal(
        'TOO_MANY',
        `The server is busy with other ${label}. Try again when one ends.`,
      );
    }
    activeCounts[category]++;
    try {
      await task();
    } finally {
      activeCounts[category]--;
    }
  };
}
