import { ALL_VERDICTS, paysTicket, type Line, type Verdict } from '@debris/core/billing/line';
import { createHash } from 'node:crypto';

/** How many rows of a list one request gives. */
export const PAGE = 50;

export interface Group {
  verdict: Verdict;
  rows: number;
  billedCents: number;
  approvedCents: number;
  /** The first page. */
  lines: Line[];
}

export interface Summary {
  groups: Group[];
  billedCents: number;
  approvedCents: number;
  /** Stands for which tickets are paid and how much, so that an admin approves what they saw. */
  fingerprint: string;
}

export async function summarise(
  slices: AsyncIterable<Line[]>,
  keep?: (lines: Line[]) => Promise<void>,
): Promise<Summary> {
  const byVerdict = new Map<Verdict, Group>();
  const total = { billedCents: 0, approvedCents: 0 };
  const hash = createHash('sha256');
  for await (const lines of slices) {
    for (const line of lines) {
      const { verdict, row, ticketId, approvedCents } = line;
      const group = byVerdict.get(verdict) ?? {
        verdict,
        rows: 0,
        billedCents: 0,
        approvedCents: 0,
        lines: [],
      };
      byVerdict.set(verdict, group);
      if (++group.rows <= PAGE) group.lines.push(line);
      for (const sum of [group, total]) {
        sum.billedCents += line.amountCents ?? 0;
        sum.approvedCents += approvedCents;
      }
      if (approvedCents !== 0 || paysTicket(line))
        hash.update(`${row} ${ticketId} ${approvedCents},`);
    }
    await keep?.(lines);
  }
  const groups = ALL_VERDICTS.flatMap((verdict) => byVerdict.get(verdict) ?? []);
  return { groups, ...total, fingerprint: hash.digest('base64url') };
}

export async function pageOf(slices: AsyncIterable<Line[]>, verdict: Verdict, afterRow: number) {
  const page: Line[] = [];
  for await (const lines of slices) {
    page.push(...lines.filter((line) => line.verdict === verdict && line.row > afterRow));
    if (page.length >= PAGE) break;
  }
  return page.slice(0, PAGE);
}
