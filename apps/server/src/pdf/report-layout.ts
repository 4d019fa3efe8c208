import { projectRows } from '@debris/core/labels/paperwork';
import type { Project } from '@debris/core/setup/rows';
import { formatDateTime } from '@debris/core/time';
import { buffer } from 'node:stream/consumers';
import { setImmediate } from 'node:timers/promises';
import { createDocument, measureParagraph, writeLine, type Pdf } from './document';
import { drawRule, CONTENT_LEFT, CONTENT_WIDTH, type PageLayout } from './page-layout';
import { drawCells } from './title-block';

const CONTENT_BOTTOM = 738;
const HEADING_HEIGHT = 30;

interface ReportHeader {
  title: string;
  /** The day, truck or ticket that the report covers. */
  subject: string;
  project: Project;
  generatedAt: number;
}

function drawHeading(pdf: Pdf, title: string, top: number): void {
  const text = title.toUpperCase();
  const line = { x: CONTENT_LEFT, y: top + 23, width: CONTENT_WIDTH, size: 9 };
  writeLine(pdf, text, { ...line, font: 'bold', ink: 'blue' });
  drawRule(pdf, top + 20, 0.6, 'blue', CONTENT_LEFT + pdf.widthOfString(text) + 6);
  pdf.path(`M${CONTENT_LEFT + CONTENT_WIDTH} ${top + 17}v6`).stroke();
}

/** Draws the title and project details on page 1. Later pages get a running header. */
export function createReportLayout({
  title,
  subject,
  project,
  generatedAt,
}: ReportHeader): PageLayout {
  const name = `${title} · ${subject}`;
  const pdf = createDocument(name, { bufferPages: true });
  const headerStyle = { x: CONTENT_LEFT, width: CONTENT_WIDTH, font: 'bold' } as const;
  let y = 92;
  let sectionTitle = '';
  let pendingHeading: string | null = null;

  const layout: PageLayout = {
    pdf,
    setHeading(heading) {
      sectionTitle = heading;
      pendingHeading = heading;
    },
    repeatHeading() {
      pendingHeading = `${sectionTitle}, continued`;
    },
    hasSpace: (height) => y + (pendingHeading ? HEADING_HEIGHT : 0) + height <= CONTENT_BOTTOM,
    reserveHeight(height, minAvailableHeight = height) {
      if (!layout.hasSpace(minAvailableHeight)) {
        writeLine(pdf.addPage(), name, { ...headerStyle, y: 44, size: 10, ink: 'blue' });
        drawRule(pdf, 51, 1.5, 'blue');
        y = pendingHeading ? 51 : 61;
      }
      if (pendingHeading) {
        drawHeading(pdf, pendingHeading, y);
        y += HEADING_HEIGHT;
        pendingHeading = null;
      }
      y += height;
      return y - height;
    },
    drawNote(text) {
      const note = measureParagraph(pdf, text, CONTENT_WIDTH, { size: 8, ink: 'softInk' });
      note.write(CONTENT_LEFT, layout.reserveHeight(note.height + 6) + 6);
    },
    async finish() {
      const { count } = pdf.bufferedPageRange();
      const timestamp = `Made ${formatDateTime(generatedAt, project.timeZone)}`;
      const footer = `${project.name} · ${timestamp} · Days and times in ${project.timeZone}`;
      const footerStyle = { size: 7.5, ink: 'softInk' } as const;
      for (let pageIndex = 0; pageIndex < count; pageIndex++) {
        pdf.switchToPage(pageIndex);
        drawRule(pdf, 747, 0.5, 'rule');
        writeLine(pdf, footer, {
          ...footerStyle,
          x: CONTENT_LEFT,
          y: 759,
          width: CONTENT_WIDTH - 80,
        });
        const pageLabel = `Page ${pageIndex + 1} of ${count}`;
        measureParagraph(pdf, pageLabel, CONTENT_WIDTH, { ...footerStyle, align: 'right' }).write(
          CONTENT_LEFT,
          751,
        );
        await setImmediate();
      }
      pdf.end();
      return buffer(pdf);
    },
  };

  drawRule(pdf, 36, 3, 'blue');
  writeLine(pdf, title.toUpperCase(), { ...headerStyle, y: 55, size: 10, ink: 'blue' });
  writeLine(pdf, subject, { ...headerStyle, y: 81, size: 24 });
  drawCells(layout, [projectRows(project).map(([label, value]) => ({ label, value }))]);
  return layout;
}
