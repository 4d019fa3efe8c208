import { MAX_RATES, scopeOf, type Rate, type RateValues } from '@debris/core/billing/rate';
import {
  ANY_CONTRACTOR,
  formatBandName,
  debrisScope,
  paidPer,
  rateName,
  rateText,
} from '@debris/core/billing/rate-words';
import type { Setup } from '@debris/core/setup/rows';
import { KINDS } from '@debris/core/tickets/work';
import { dequal } from 'dequal';
import type { Db } from '../database/database';
import { Refusal } from '../errors';
import { readSetup } from '../setup/read-setup';
import { writeBilling, type Author, type Parts } from './billing-write';
import './tables';

const latestVersions = (db: Db, projectId: string) =>
  db
    .selectFrom('rates')
    .distinctOn('id')
    .select(['id', 'version', 'removed', 'data'])
    .where('projectId', '=', projectId)
    .orderBy('id')
    .orderBy('version', 'desc')
    .execute();

/** The rates in force. They are for admins and auditors only. */
export async function readRates(db: Db, projectId: string): Promise<Rate[]> {
  const latest = await latestVersions(db, projectId);
  return latest.flatMap(({ removed, data, ...row }) => (removed ? [] : { ...data, ...row }));
}

function formatBandPrices(rate: RateValues): Record<string, string> {
  return Object.fromEntries(
    rate.bands.map(({ cents }, index) => [
      formatBandName(rate, index),
      rateText(cents, paidPer(rate)),
    ]),
  );
}

function describeRateChange(
  previous: RateValues | undefined,
  rate: RateValues,
  removed: boolean,
  setup: Setup,
) {
  const verb = removed ? 'Removed' : previous ? 'Changed' : 'Added';
  const summary = `${verb} the rate for ${rateName(rate, setup.debrisTypes)}`;
  if (!previous || removed) return { before: null, after: { summary, ...formatBandPrices(rate) } };
  const formatRate = (values: RateValues) => ({
    kindOfWork: KINDS[values.kind].label,
    debrisType: debrisScope(values.debrisTypeId, setup.debrisTypes),
    contractor: values.contractor ?? ANY_CONTRACTOR,
    ...formatBandPrices(values),
  });
  const before = formatRate(previous);
  const after: Record<string, string | null> = { summary, ...formatRate(rate) };
  for (const band in before) after[band] ??= null;
  return { before, after };
}

interface RateEdit {
  id: string;
  /** The version that the admin saw, or 0 for a new rate. */
  baseVersion: number;
  /** Null removes the rate. */
  values: RateValues | null;
}

export function saveRate(parts: Parts, author: Author, { id, baseVersion, values }: RateEdit) {
  const { projectId } = author;
  return writeBilling(parts, author, async (trx) => {
    const latest = await latestVersions(trx, projectId);
    const stored = latest.find((rate) => rate.id === id);
    const data = values ?? stored?.data;
    if (!data) throw new Refusal('NOT_FOUND', 'There is no such rate.');
    const next = { id, version: baseVersion + 1, removed: !values, data };
    if (dequal(stored, next)) return null;
    if (stored?.removed || (stored?.version ?? 0) !== baseVersion) {
      throw new Refusal(
        'CONFLICT',
        'Someone else has changed this rate. Open it again to see how.',
      );
    }
    if (dequal(stored?.data, values)) return null;

    const setup = await readSetup(trx, projectId);
    const others = latest.filter((rate) => rate.id !== id && !rate.removed);
    if (data.debrisTypeId && !setup.debrisTypes.has(data.debrisTypeId)) {
      throw new Refusal('BAD_INPUT', 'This project has no such debris type.');
    }
    if (others.some((other) => scopeOf(other.data) === scopeOf(data))) {
      const name = rateName(data, setup.debrisTypes);
      throw new Refusal(
        'CONFLICT',
        `There is already a rate for ${name}. Change that one, or add a band to it.`,
      );
    }
    if (others.length >= MAX_RATES) {
      throw new Refusal('TOO_LARGE', `A project can have at most ${MAX_RATES} rates.`);
    }
    await trx
      .insertInto('rates')
      .values({ projectId, ...next })
      .execute();
    return {
      entity: 'rate',
      rowId: id,
      ...describeRateChange(stored?.data, data, next.removed, setup),
    };
  });
}
