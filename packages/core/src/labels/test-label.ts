import { layOut } from './layout';
import { MEDIA, type Paper } from './paper';

/** The ZPL of a label that shows whether the width, accents and QR codes come out right. */
export function testLabel(paper: Paper): string {
  return layOut(
    {
      title: 'TEST LABEL',
      marks: [],
      headline: 'Not a ticket',
      readFromAfar: false,
      figures: [['Label width', `${paper.widthIn} in`]],
      number: 'TEST-LABEL',
      sections: [
        [
          ['Paper', MEDIA[paper.media].label],
          ['Accents', 'Peña, Müller, Côté'],
        ],
        [['Check', 'The black band spans the paper, and the QR code is a whole square.']],
      ],
      summary: null,
    },
    paper,
  );
}
