import { encodePaper } from '../codes/paper-code';
import type { Setup } from '../setup/rows';
import { volumeQuantity } from '../tickets/quantity';
import { formatQuantity } from '../tickets/units';
import { formatDate } from '../time';
import { buildArithmeticLines } from '../trucks/capacity';
import { BODY_TYPES, summaryOf } from '../trucks/summary';
import type { Certification } from '../trucks/truck';
import { layOut, type Row } from './layout';
import type { Paper } from './paper';
import { haulerRows, nameIn, projectRows, reductionRows } from './paperwork';

/** The bed's sides, then what was added or taken off, so that a monitor can see it is all there. */
function bedRows({ bed, bodyType }: Certification): Row[] {
  const [box, ...others] = buildArithmeticLines(bed).slice(0, -1);
  return [
    ['Body', BODY_TYPES[bodyType]],
    ['Bed', box?.working],
    ...others.map(({ name, result }): Row => [
      result.startsWith('-') ? 'Less' : 'Plus',
      `${name} ${result.replace('-', '')}`,
    ]),
  ];
}

/** The ZPL of the placard that a truck carries for one certification. */
export function placardLabel(certification: Certification, setup: Setup, paper: Paper): string {
  const { project, members } = setup;
  const code = encodePaper({ is: 'placard', truck: summaryOf(certification) }, project.id);
  const reductions = reductionRows(certification);
  const fullLoad = `${formatQuantity(volumeQuantity(certification, 100), 'cy')} as reduced`;
  return layOut(
    {
      title: `TRUCK PLACARD / ${project.shortCode}`,
      marks: [],
      headline: certification.truckNumber,
      readFromAfar: true,
      figures: [['Certified capacity', `${certification.capacityCy} CY`]],
      number: null,
      sections: [
        [...reductions, ['Full load', reductions.length > 0 ? fullLoad : null]],
        haulerRows(certification),
        bedRows(certification),
        [
          ['Certified', formatDate(certification.certifiedAt, project.timeZone)],
          ['Expires', formatDate(certification.expiresAt, project.timeZone)],
          ['Certifier', nameIn(members, certification.certifiedBy, (m) => m.displayName)],
        ],
        projectRows(project),
      ],
      summary: { code, caption: 'Scan to identify this truck' },
    },
    paper,
  );
}
