import { formatDecimal } from '@debris/core/input/decimal';
import { projectRows } from '@debris/core/labels/paperwork';
import { UNFINISHED } from '@debris/core/reports/unfinished';
import type { Project } from '@debris/core/setup/rows';
import { KINDS } from '@debris/core/tickets/work';
import { formatDateTime } from '@debris/core/time';
import type { Total } from '../../ledger/totals';
import { compareKinds, formatKindQuantity, PAYABLE_RULE_NOTE } from '../documents/formatting';
import type { UnfinishedItem } from './unfinished';

const CONTENTS = `tickets.csv, tickets.xlsx  Every ticket, void and held ones included
certifications.csv         Every certification of every truck
certificates/              Each truck's certificate, with its photos
invoices/                  Each invoice that was not discarded, with its check
setup.json                 The project, its sites, debris types, members and rates
boundary.geojson           The project's boundary
history/                   Every fact and change: in words (.csv) and as stored (.jsonl)
photos/                    Named by ticket or truck
missing-photos.txt         Photos that a record cites and the server does not have
SHA256SUMS                 To check the other files, run: sha256sum -c SHA256SUMS`;

const QUANTITY_FORMULAS = [
  'By volume: certified capacity × each reduction factor × load call, to 0.1 CY.',
  'By weight: (gross − tare) ÷ 2,000 lb, to 0.01 ton.',
  'A stump of diameter D inches: (D² × 24 + (3.6 D)² × 31) × 0.7854 ÷ 46,656, to 0.1 CY.',
  'Each ticket is rounded once, halves up.',
];

interface ReadmeInput {
  project: Project;
  totals: Total<never>[];
  unfinished: UnfinishedItem[];
  now: number;
}

export function formatReadme({ project, totals, unfinished, now }: ReadmeInput): string {
  const formatSection = (title: string, lines: string[]) =>
    [title.toUpperCase(), ...(lines.length > 0 ? lines : ['None']), ''].join('\n');
  const sections = [
    formatSection('Close-out file, format 1', [
      ...projectRows(project).flatMap(([label, value]) => (value ? `${label}: ${value}` : [])),
      `Records as they stood on ${formatDateTime(now, project.timeZone)}`,
      `Days and times are in ${project.timeZone} unless marked otherwise.`,
    ]),
    formatSection('Totals', [
      ...totals
        .toSorted(compareKinds)
        .map(
          ({ kind, tickets, quantity }) =>
            `${KINDS[kind].label}: ${formatKindQuantity(kind, quantity)} (tickets: ${formatDecimal(tickets, 0)})`,
        ),
      PAYABLE_RULE_NOTE,
    ]),
    formatSection(
      'Unfinished',
      unfinished
        .filter(({ count }) => count > 0)
        .map(({ kind, count }) => `${UNFINISHED[kind].title}: ${formatDecimal(count, 0)}`),
    ),
    formatSection('Quantities', QUANTITY_FORMULAS),
    formatSection('Contents', [CONTENTS]),
  ];
  return `\ufeff${sections.join('\n')}`;
}
