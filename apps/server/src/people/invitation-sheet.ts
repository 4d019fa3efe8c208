import { compareNames } from '@debris/core/compare-names';
import { hostOf, linkTo } from '@debris/core/people/access-code';
import { drawQr } from '@debris/core/people/qr-drawing';
import { ROLE_LABELS } from '@debris/core/permissions';
import { formatDateTime } from '@debris/core/time';
import { buffer } from 'node:stream/consumers';
import { setImmediate } from 'node:timers/promises';
import { createDocument, INKS, writeLine, type Line, type Pdf } from '../pdf/document';
import type { LiveCode } from './codes';

type Invitation = LiveCode & { code: string };

const CARD = { width: 270, height: 180, padding: 14 };
const COLUMN_COUNT = 2;
const CARDS_PER_PAGE = 8;
const QR_SIDE = 108;

function drawCard(pdf: Pdf, serverUrl: string, invitation: Invitation): void {
  const { code, projectName, displayName, role, email, expiresAt, timeZone } = invitation;
  const whole = CARD.width - 2 * CARD.padding;
  const qrLeft = CARD.width - QR_SIDE - 4;
  const write = (text: string, line: Omit<Line, 'x' | 'width'>) => {
    const width = line.y < QR_SIDE ? qrLeft - CARD.padding : whole;
    writeLine(pdf, text, { x: CARD.padding, width, ...line });
  };

  pdf.lineWidth(0.5).rect(0, 0, CARD.width, CARD.height).stroke(INKS.rule);
  write('DEBRIS OPERATIONS FIELD', { y: 21, size: 7, ink: 'softInk' });
  write(projectName, { y: 35, size: 10, font: 'bold', ink: 'blue' });
  write(displayName, { y: 66, size: 15, font: 'bold' });
  write(ROLE_LABELS[role], { y: 82, size: 10 });
  write(email, { y: 97, size: 9, ink: 'softInk' });
  write(code, { y: 128, size: 19, font: 'bold' });
  write('In the app, choose Redeem a code. Or scan with any camera.', { y: 145, size: 8 });
  write(`Server: ${hostOf(serverUrl)}`, { y: 156, size: 8 });
  const until = formatDateTime(expiresAt.getTime(), timeZone);
  write(`Works once, until ${until}. Keep it private.`, { y: 167, size: 8 });

  const { size, path } = drawQr(linkTo({ serverUrl, code }));
  pdf
    .translate(qrLeft, 4)
    .scale(QR_SIDE / size)
    .path(path)
    .fill('black');
}

/** Returns a PDF with one card per invitation, sorted by `displayName`. */
export async function renderInvitationSheet(
  serverUrl: string,
  invitations: Invitation[],
): Promise<Buffer> {
  const pdf = createDocument('Invitations');

  const sortedInvitations = invitations.toSorted((a, b) =>
    compareNames(a.displayName, b.displayName),
  );
  for (const [index, invitation] of sortedInvitations.entries()) {
    const indexOnPage = index % CARDS_PER_PAGE;
    if (index > 0 && indexOnPage === 0) pdf.addPage();
    const { left, top } = pdf.page.margins;
    pdf.save();
    pdf.translate(
      left + (indexOnPage % COLUMN_COUNT) * CARD.width,
      top + Math.floor(indexOnPage / COLUMN_COUNT) * CARD.height,
    );
    drawCard(pdf, serverUrl, invitation);
    pdf.restore();
    // Yield to the event loop so that a long sheet does not block sync requests.
    await setImmediate();
  }
  pdf.end();
  return buffer(pdf);
}
