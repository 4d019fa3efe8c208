interface FindingRule {
  /** A flagged ticket counts and waits for a look. A held one stays out of totals. */
  effect: 'flag' | 'hold';
  /** What a phone does when it can see the case before saving. */
  phone?: 'refuse' | 'confirm';
  title: string;
  explanation: string;
}

const rule =
  (effect: FindingRule['effect']) =>
  (title: string, explanation: string, phone?: FindingRule['phone']): FindingRule => ({
    effect,
    title,
    explanation,
    phone,
  });
const hold = rule('hold');
const flag = rule('flag');

/** Everything that can be wrong with a ticket, and what it means on the phone and the server. */
export const FINDINGS = {
  missingLoad: hold(
    'Waiting for the load record',
    'The loading monitor’s half has not arrived yet. This clears by itself once the phones have had signal.',
  ),
  missingCertification: hold(
    'Waiting for the certification',
    'This truck’s certification has not arrived yet. This clears by itself once the phones have had signal.',
  ),
  capacityMismatch: hold(
    'Capacity differs from the certification',
    'The ticket was written for another capacity than was certified at the time, as from an old or altered placard.',
  ),
  truckRevoked: hold(
    'Truck certification revoked',
    'The truck’s certification had been revoked when it was loaded.',
    'refuse',
  ),
  truckExpired: hold(
    'Truck certification expired',
    'The truck’s certification had expired when it was loaded.',
    'refuse',
  ),
  overlap: hold(
    'Overlaps the previous trip',
    'The truck was loaded before its previous load was dumped, so both tickets may be for one load.',
    'refuse',
  ),
  backEmpty: hold(
    'Earlier ticket not closed',
    'The truck came back with a ticket still open. This clears if that ticket is voided, or was closed before this load.',
    'confirm',
  ),
  wrongTruck: hold(
    'Closed with another truck',
    'The truck at the tower was not the truck that was loaded.',
  ),
  noFix: hold('No GPS position', 'The phone found no position for this ticket.', 'confirm'),
  mockLocation: hold(
    'Simulated position',
    'The phone reported that an app was supplying its position.',
    'confirm',
  ),
  roleLost: hold(
    'Sent after its author lost the role',
    'This work first arrived after its author was deactivated or given another role.',
    'refuse',
  ),
  projectClosed: hold(
    'Sent after the project closed',
    'This work first arrived after the project was closed.',
    'refuse',
  ),
  unknownDevice: hold(
    'Phone not on record',
    'The phone that recorded this is missing from the backup that the server was restored from.',
  ),
  unknownAuthor: hold(
    'Author not on record',
    'The person who recorded this is missing from the backup that the server was restored from.',
  ),
  unknownSite: hold('Site not on record', 'It names a site that this project does not have.'),
  unknownDebrisType: hold(
    'Debris type not on record',
    'It names a debris type that this project does not have.',
  ),
  reusedId: hold(
    'Recorded under an id already in use',
    'A different record arrived earlier under the same id or number, as from a copied phone or a ticket entered from paper. Both are kept.',
  ),
  repeatedReceipt: hold(
    'Scale receipt used twice',
    'Another ticket at this site came in with the same scale receipt number, so both may be for one weighing.',
  ),
  noPhotos: hold(
    'No before and after photos',
    'It was entered from paper without both photos, which an auditor will ask for.',
  ),
  repeatedPlate: flag(
    'Plate certified twice',
    'Another truck already had this plate. One truck with two certifications can carry two tickets for one load.',
    'confirm',
  ),
  sharedId: flag(
    'Shares its number or id',
    'Another record has the same ticket number or id, as from a copied phone. Both are kept.',
  ),
  outOfBoundaryLoad: flag(
    'Loaded outside the boundary',
    'The monitor was outside the project boundary and chose to continue.',
    'confirm',
  ),
  outOfBoundaryClose: flag(
    'Closed outside the boundary',
    'The monitor was outside the project boundary and chose to continue.',
    'confirm',
  ),
  roughPosition: flag(
    'Rough position',
    'The phone knew its position no better than to 500 m.',
    'confirm',
  ),
  closedTwice: flag(
    'Closed more than once',
    'More than one close was recorded. The first counts unless an admin chooses another.',
    'refuse',
  ),
  handedIn: flag(
    'Sent under another sign-in',
    'It was still unsent when its author’s sign-in ended, and was sent under a later one.',
  ),
  clockWrong: flag(
    'Phone clock was wrong',
    'Its time does not lie between the phone’s previous sync and its arrival at the server.',
  ),
  debrisTypeChanged: flag(
    'Debris type changed at the tower',
    'The tower saw another debris type than the loading monitor. The tower’s counts.',
  ),
  undersize: flag('Below the size limit', 'It is smaller than this project’s minimum size.'),
  awayFromSite: flag(
    'Closed away from the site',
    'The phone was outside the disposal site’s radius when the ticket was closed.',
  ),
  impossibleSpeed: flag(
    'Impossible speed',
    'No truck could have covered the distance between loading and closing in that time.',
  ),
  samePerson: flag('One person at both ends', 'The same person opened and closed this ticket.'),
  leftOpen: flag('Left open', 'It was loaded more than a day ago and has not been closed.'),
  capacityGrew: flag(
    'Capacity grew on recertification',
    'This certification pays for more per load than the truck’s previous one.',
  ),
  highCalls: flag(
    'Load calls run high',
    'This tower monitor’s load calls run well above those of the others.',
  ),
};

export type FindingCode = keyof typeof FINDINGS;
export const FINDING_CODES = Object.keys(FINDINGS) as FindingCode[];
