import { codeOf, isKnown, type Finding } from '../findings/finding';
import { FINDINGS } from '../findings/table';
import { formatDecimal } from '../input/decimal';
import { debrisName, memberName, siteName } from '../setup/row-names';
import type { Setup } from '../setup/rows';
import { halvesOf, type Closed, type Opened } from '../tickets/halves';
import { deviceCodeOf, ticketNoOf } from '../tickets/ticket-id';
import { formatCrew, measureText, positionText, ratingText } from '../tickets/value-text';
import { KINDS, type Work } from '../tickets/work';
import { formatDateTime } from '../time';
import { capacityOf } from '../trucks/capacity';
import { isServerFactType } from './authority';
import type { Fact, FactOf, FactType } from './fact';
import { happenedAt, historyOf, recordedAt } from './history';
import type { Correction } from './ticket-facts';

interface TimelineEntry {
  id: string;
  type: FactType;
  at: number;
  title: string;
  /** The values as this fact recorded them, whatever was corrected later. */
  details: string[];
  by: string;
  deviceCode: string;
  /** Null until the server has it. */
  receivedAt: number | null;
}

const FOUND_BY: Record<Closed['via'], string> = {
  tag: 'from the truck’s tag',
  loadCopy: 'from the load copy',
  placard: 'from the truck’s placard',
  number: 'by its number',
  truck: 'by its truck',
  list: 'in a list',
};

type Line = string | false | null | undefined;
type Words = [title: string, ...details: Line[]];

const titlesOf = (findings: Finding[]) =>
  findings.filter(isKnown).map((finding) => FINDINGS[codeOf(finding)].title);

const measured = (fact: FactOf<'certified' | 'certificationCorrected'>) =>
  ratingText({ ...fact, capacityCy: capacityOf(fact.bed) });

function whereAndHow({ position, outOfBoundary, entered }: Opened | Closed, setup: Setup): Line[] {
  const when = entered && formatDateTime(entered.at, setup.project.timeZone);
  return [
    position ? positionText(position, position.accuracyM) : !entered && 'No GPS position',
    outOfBoundary && 'Outside the project boundary',
    entered && `Entered for ${memberName(setup, entered.monitorId)}, ${when}: ${entered.reason}`,
  ];
}

function describeOpened(fact: Opened, setup: Setup): Words {
  const { job } = fact;
  const from = fact.siteId ? ` from ${siteName(setup, fact.siteId)}` : '';
  const common = [debrisName(setup, fact.debrisTypeId) + from, fact.address];
  if ('measure' in job) {
    const crew = `${formatCrew(job.crew)}, ${job.contractor}`;
    const title = `${KINDS[job.work].label} recorded`;
    return [
      title,
      measureText(job.measure, job.work),
      crew,
      ...common,
      ...whereAndHow(fact, setup),
    ];
  }
  const passed = job.backEmpty && ticketNoOf(setup.project.shortCode, job.backEmpty.ticketId);
  return [
    job.work === 'load' ? 'Loaded' : `${KINDS[job.work].label} loaded`,
    ...common,
    `Truck ${job.truck.truckNumber}, ${ratingText(job.truck)}`,
    ...whereAndHow(fact, setup),
    passed && `Back empty with ${passed} still open: ${job.backEmpty?.reason}`,
  ];
}

function correctionLines(changes: Correction, work: Work, setup: Setup): Line[] {
  const { measure, debrisTypeId, loadSiteId, disposalSiteId, address, distance } = changes;
  return [
    measure && `Measure changed to: ${measureText(measure, work)}`,
    debrisTypeId && `Debris type changed to ${debrisName(setup, debrisTypeId)}`,
    loadSiteId && `Loading site changed to ${siteName(setup, loadSiteId)}`,
    disposalSiteId && `Disposal site changed to ${siteName(setup, disposalSiteId)}`,
    address !== undefined && (address ? `Address changed to ${address}` : 'Address removed'),
    distance !== undefined && `Distance changed to ${formatDecimal(distance, 1)} mi`,
  ];
}

function describeFact(fact: Fact, history: Fact[], setup: Setup): Words {
  const { opened, closed } = halvesOf(history);
  const work = opened?.job.work ?? 'load';
  const reason = 'reason' in fact && `Reason: ${fact.reason}`;
  switch (fact.type) {
    case 'certified':
      return [
        history.find(({ type }) => type === 'certified') === fact ? 'Certified' : 'Recertified',
        `${measured(fact)}, valid for ${fact.validityDays} ${fact.validityDays === 1 ? 'day' : 'days'}`,
        `Truck ${fact.truckNumber}, plate ${fact.plate}`,
        `${fact.contractor}, driver ${fact.driverName}`,
      ];
    case 'certificationCorrected':
      return ['Measurements corrected', measured(fact), reason];
    case 'revoked':
      return ['Certification revoked', reason];
    case 'tagBound':
      return ['NFC tag written', `Tag ${fact.tagUid}`];
    case 'placardPrinted':
      return ['Placard printed'];
    case 'opened':
      return describeOpened(fact, setup);
    case 'closed':
      return [
        fact === closed ? 'Closed at the tower' : 'Another close, which does not count',
        `${measureText(fact.measure, work)} at ${siteName(setup, fact.siteId)}`,
        fact.debrisTypeId && `Seen as ${debrisName(setup, fact.debrisTypeId)}`,
        !fact.entered && `Ticket found ${FOUND_BY[fact.via]}`,
        ...whereAndHow(fact, setup),
      ];
    case 'tagWritten':
      return [fact.names ? 'Written to the truck’s tag' : 'Cleared from the truck’s tag'];
    case 'printed':
      return [`${fact.copy === 'load' ? 'Load' : 'Final'} copy ${fact.reprint ? 're' : ''}printed`];
    case 'voided':
      return ['Voided', reason];
    case 'corrected':
      return ['Corrected', ...correctionLines(fact.changes, work, setup), reason];
    case 'certificationReviewed':
    case 'reviewed':
      return ['Accepted on review', ...titlesOf(fact.accepted), fact.note && `Note: ${fact.note}`];
    case 'closeChosen': {
      const close = history.find(({ id }) => id === fact.closeId);
      const when = close && formatDateTime(happenedAt(close), setup.project.timeZone);
      return ['Close chosen', close && `That of ${memberName(setup, close.authorId)}, ${when}`];
    }
    case 'closeMoved':
      return [`Close moved to ${ticketNoOf(setup.project.shortCode, fact.toTicketId)}`, reason];
    case 'certificationNoted':
    case 'noted':
      return ['Noted for review', ...titlesOf([fact.finding])];
  }
}

/** The facts of one ticket or one truck in plain words, oldest first. */
export function buildTimeline(facts: readonly Fact[], setup: Setup): TimelineEntry[] {
  const history = historyOf(facts);
  return history.map((fact) => {
    // A newer server may send a type of fact that this app does not know.
    const [title, ...lines] = describeFact(fact, history, setup) ?? ['Changed by a newer app'];
    const sender = fact.receipt?.by && `Sent by ${memberName(setup, fact.receipt.by)}`;
    return {
      id: fact.id,
      type: fact.type,
      at: recordedAt(fact),
      title,
      details: [...lines, sender].flatMap((line) => line || []),
      by: isServerFactType(fact.type) ? 'Automatic check' : memberName(setup, fact.authorId),
      deviceCode: deviceCodeOf(fact.deviceId),
      receivedAt: fact.receipt?.at ?? null,
    };
  });
}
