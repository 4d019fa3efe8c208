import { expect, test } from 'vitest';
import { readLabel } from '../../../../dev/stand-ins/printer/printed-label';
import { createPaperwork } from '../../../../test/support/paperwork';
import { DEFAULT_PAPER } from './paper';
import { placardLabel } from './placard-label';
import { testLabel } from './test-label';
import { ticketLabel } from './ticket-label';

const work = createPaperwork();
const paper = { ...DEFAULT_PAPER, widthIn: 3 };
const label = (id, reprint = false) =>
  readLabel(ticketLabel(work.ticket(id), work.setup, paper, { reprint }));
const words = (id, reprint) => label(id, reprint).text.join('|');

test('a final copy carries the whole paperwork, in the project’s time zone', () => {
  const id = work.open(work.certify());
  work.close(id);
  expect(words(id)).toBe(
    [
      `TICKET / FINAL COPY|${work.ticket(id).ticketNo}|TRUCK|T-104|QUANTITY|20.0 CY`,
      'Debris|Vegetative (VEG)|Capacity|25 CY|Load call|80% full',
      'Plate|FL 83KQ2|Contractor|Gulf Coast Hauling|Driver|Driver 12',
      'LOADED|01/07/2027 9:00 AM|Site|Zone 4, Fort Myers|Address|2115 Second St',
      'GPS|26.64060, -81.87230|Monitor|Monitor 1',
      'DISPOSED|01/07/2027 9:25 AM|Site|Buckingham Road site|Distance|5.5 mi straight line',
      'GPS|26.72000, -81.87230|Monitor|Monitor 1',
      'Project|Lee County right of way|Event|Hurricane Ian|Applicant|Lee County',
      'Disaster no.|DR-4673|Contract no.|RFP 220360|Show this code at the next load',
    ].join('|'),
  );
  expect(label(id).zpl.length).toBeLessThan(1800);
});

test('reductions are printed as reductions beside the measured capacity, unless it is weighed', () => {
  const truckId = work.certify({ handLoaded: true, noTailgate: true });
  const reductions = 'Reduction|No solid tailgate × 85%|Reduction|Hand-loaded × 50%';
  const placard = readLabel(placardLabel(work.truck(truckId).current, work.setup, paper));
  expect(placard.text.join('|')).toContain(`25 CY|${reductions}|Full load|10.6 CY as reduced`);

  const id = work.open(truckId);
  expect(words(id)).toContain(`CAPACITY|25 CY|Debris|Vegetative (VEG)|${reductions}`);
  work.close(id);
  expect(words(id)).toContain('QUANTITY|8.5 CY');
  expect(words(id)).toContain(`Capacity|25 CY|${reductions}|Load call|80% full`);

  const weighed = work.open(truckId, 'haulOut');
  work.close(weighed, { weighed: true });
  expect(words(weighed)).toMatch(/^HAUL-OUT BY WEIGHT.*QUANTITY\|8.60 tons/);
  expect(words(weighed)).toContain(
    'Gross|41,300 lb|Tare|24,100 lb|Net|17,200 lb|Receipt no.|S-5521',
  );
  expect(words(weighed)).not.toContain('Reduction');
});

test.each([
  ['leaner', '1 tree', 'Size|36 in (trunk diameter)'],
  ['hanger', '1 tree', 'Size|36 in (largest limb diameter)|Count|3 (limbs cut)'],
  ['stump', '9.3 CY', 'Size|36 in (stump diameter)'],
  ['whiteGoods', '3 items', 'Count|3 (appliances)'],
])('a %s ticket shows its measure and its crew', (kind, quantity, measure) => {
  expect(words(work.open(null, kind))).toContain(
    `${quantity}|Debris|Vegetative (VEG)|${measure}|Contractor|Gulf Coast Tree Service|Crew|Crew 7`,
  );
});

test('reprints and void tickets are marked, and void paper has no code to close it by', () => {
  const id = work.open(work.certify());
  expect(words(id)).not.toMatch(/REPRINT|VOID/);
  expect(label(id, true).text).toContain('REPRINT');
  work.record({ type: 'voided', ticketId: id, reason: 'Written twice' });
  expect(words(id)).toMatch(/\|VOID\|.*Void reason\|Written twice/);
  expect(label(id).codes).toEqual([work.ticket(id).ticketNo]);
});

test('a tower that knows only the tag prints what it saw and invents nothing', () => {
  const truckId = work.certify();
  const id = work.open(truckId);
  [id, truckId].forEach(work.forget);
  work.close(id, { truckId });
  expect(words(id)).toContain('TRUCK|Pending|QUANTITY|Pending|Load call|80% full');
  expect(words(id)).toContain('LOADED|See the load copy|DISPOSED');
  expect(label(id).codes).toHaveLength(2);
});

test('a close made on another truck’s ticket prints no evidence of a finished trip', () => {
  const id = work.open(work.certify());
  work.forget(id);
  work.close(id, { truckId: work.certify() });
  expect(label(id).codes).toHaveLength(1);
});

test('each label sets everything that the one before may have left changed, and saves none of it', () => {
  expect(testLabel(DEFAULT_PAPER)).toMatch(/^\^XA\^CI28\^MNN\^PON\^LH0,0\^PW384\^LL\d+\^FWN/);
  const turned = testLabel({ widthIn: 4, media: 'gap', upsideDown: true });
  expect(turned).toContain('^MNY^POI^LH0,0^PW832');
  expect(turned).not.toContain('^JU');
});
