import { subjectOf } from '../../findings/finding';
import { formatDecimal, formatInteger } from '../../input/decimal';
import { METRES_PER_MILE, metresBetween } from '../../places/point';
import { debrisName, memberName } from '../../setup/row-names';
import { halvesOf } from '../../tickets/halves';
import { minimumSizeIn } from '../../tickets/setup-checks';
import type { Ticket } from '../../tickets/ticket';
import { getEndPoint } from '../../tickets/trip-end';
import { measureText } from '../../tickets/value-text';
import { HOUR, MINUTE } from '../../time';
import { formatInstant, type Evidence, type EvidenceContext } from './context';

export function describeSpeed({ ticket, setup }: EvidenceContext): Evidence {
  const { loadAt, closeAt } = ticket;
  const times = { Opened: formatInstant(setup, loadAt), Closed: formatInstant(setup, closeAt) };
  const [start, end] = [getEndPoint(ticket, 'load'), getEndPoint(ticket, 'close')];
  if (!start || !end || loadAt === null || closeAt === null || closeAt <= loadAt) return times;
  const miles = metresBetween(start, end) / METRES_PER_MILE;
  const durationMs = closeAt - loadAt;
  return {
    'Straight line': `${formatDecimal(Math.round(miles * 10), 1)} mi`,
    'Time taken': durationMs < MINUTE ? 'Under 1 min' : `${formatInteger(durationMs / MINUTE)} min`,
    Speed: `${formatInteger(miles / (durationMs / HOUR))} mph`,
  };
}

export function describeSiteDistance({ finding, setup, ticket }: EvidenceContext): Evidence {
  const site = setup.sites.get(subjectOf(finding) ?? '');
  const point = getEndPoint(ticket, 'close');
  if (!site || !point) return {};
  const { closeAccuracyM } = ticket;
  return {
    'From the site': `${formatInteger(metresBetween(site, point))} m`,
    'Site radius': `${formatInteger(site.radiusM)} m`,
    'GPS accuracy': closeAccuracyM === null ? 'Unknown' : `±${formatInteger(closeAccuracyM)} m`,
  };
}

export function describeEarlierTrip(context: EvidenceContext): Evidence {
  const { facts, setup, subjectTicket, ticket } = context;
  const job = halvesOf(facts).opened?.job;
  return {
    'This load': formatInstant(setup, ticket.loadAt),
    'Earlier load dumped':
      subjectTicket && (formatInstant(setup, subjectTicket.closeAt) ?? 'No close on record'),
    'Monitor’s reason': job && 'truck' in job ? job.backEmpty?.reason : null,
  };
}

export const describeLoad = ({ setup, ticket }: EvidenceContext): Evidence => ({
  'Opened by': ticket.loadBy && memberName(setup, ticket.loadBy),
  Opened: formatInstant(setup, ticket.loadAt),
});

export const describeClose = ({ setup, ticket }: EvidenceContext): Evidence => ({
  'Closed by': ticket.closeBy && memberName(setup, ticket.closeBy),
  Closed: formatInstant(setup, ticket.closeAt),
});

export function describeDebrisChange({ facts, setup }: EvidenceContext): Evidence {
  const { opened, closed } = halvesOf(facts);
  const loadedTypeId = opened?.debrisTypeId ?? closed?.paper?.load?.debrisTypeId;
  return {
    'At loading': loadedTypeId && debrisName(setup, loadedTypeId),
    'At the tower': closed?.debrisTypeId && debrisName(setup, closed.debrisTypeId),
  };
}

export function describeSize({ facts, setup }: EvidenceContext): Evidence {
  const job = halvesOf(facts).opened?.job;
  if (!job || !('measure' in job)) return {};
  return {
    'Size recorded': `${job.measure.sizeIn} in`,
    'Project’s minimum': `${minimumSizeIn(setup.project, job.work)} in`,
  };
}

export function describeRepeatedReceipt({
  setup,
  subjectTicket,
  ticket,
}: EvidenceContext): Evidence {
  const formatWeighing = ({ measure, status }: Ticket) =>
    status === 'void' ? 'Void' : measure && measureText(measure, 'load');
  return {
    'This ticket': formatWeighing(ticket),
    'Other ticket': subjectTicket && formatWeighing(subjectTicket),
    'This one closed': formatInstant(setup, ticket.closeAt),
    'Other one closed': formatInstant(setup, subjectTicket?.closeAt),
  };
}

export function describePaperEntry({ facts, setup }: EvidenceContext): Evidence {
  const { opened } = halvesOf(facts);
  return {
    'Entered by': opened && memberName(setup, opened.authorId),
    Reason: opened?.entered?.reason,
  };
}
