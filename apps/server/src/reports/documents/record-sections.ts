import { isServerFactType } from '@debris/core/facts/authority';
// Sections shared by the ticket PDF and the truck certificate.
import type { Fact } from '@debris/core/facts/fact';
import { buildTimeline } from '@debris/core/facts/timeline';
import { codeOf, holds, type Finding } from '@debris/core/findings/finding';
import { FINDINGS } from '@debris/core/findings/table';
import type { Setup } from '@debris/core/setup/rows';
import { formatDateTime } from '@debris/core/time';
import type { PageLayout } from '../../pdf/page-layout';
import { drawTable } from '../../pdf/table';
import type { Cell } from '../../pdf/title-block';

export interface RecordContext {
  setup: Setup;
  facts: Fact[];
  readPhoto(photoId: string): Promise<Buffer | null>;
  now: number;
}

export function buildFindingRows(findings: readonly Finding[]): Cell[][] {
  return findings.map((finding) => {
    const { title, explanation } = FINDINGS[codeOf(finding)];
    const label = holds(finding) ? 'Held' : 'Flagged, not yet reviewed';
    return [{ label, value: `${title}. ${explanation}`, tone: 'amber' }];
  });
}

export function drawTimeline(layout: PageLayout, { facts, setup }: RecordContext): Promise<void> {
  const formatTime = (at: number | null) =>
    at === null ? null : formatDateTime(at, setup.project.timeZone);
  const joinDetails = (details: string[]) =>
    details.map((detail) => detail.replace(/\s+/g, ' ')).join('\n');
  layout.setHeading('Timeline');
  return drawTable(
    layout,
    [
      { title: 'Recorded', getText: ({ at }) => formatTime(at), span: 90 },
      { title: 'Event', getText: ({ title }) => title, span: 92 },
      { title: 'As recorded', getText: ({ details }) => joinDetails(details), span: 180 },
      {
        title: 'By · phone',
        getText: (entry) =>
          isServerFactType(entry.type) ? entry.by : `${entry.by} · ${entry.deviceCode}`,
        span: 88,
      },
      {
        title: 'Reached the server',
        getText: ({ receivedAt }) => formatTime(receivedAt),
        span: 90,
      },
    ],
    buildTimeline(facts, setup),
  );
}
