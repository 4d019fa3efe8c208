import type { TicketFilter } from '@debris/core/office/ticket-filter';
import type { ExportFormat } from '@debris/core/reports/report';
import Download from 'lucide-react-native/icons/download';
import { useState } from 'react';
import { Button } from '../kit/button';
import { Sheet } from '../kit/sheet';
import { Text } from '../kit/text';
import { DownloadButton } from './download-button';
import { FormatChoice, EXPORT_DESCRIPTION } from './format-choice';

/** Exports every ticket that matches `filter`, including pages that are not loaded. */
export function ExportButton({ filter }: { filter: TicketFilter | undefined }) {
  const [open, setOpen] = useState(false);
  const [format, setFormat] = useState<ExportFormat>('xlsx');
  return (
    <>
      <Button label="Export" icon={Download} disabled={!filter} onPress={() => setOpen(true)} />
      {open && filter && (
        <Sheet
          title="Export this search"
          onClose={() => setOpen(false)}
          action={
            <DownloadButton
              kind="main"
              label="Download tickets"
              report={{ is: 'tickets', format, filter }}
            />
          }
        >
          <Text>{EXPORT_DESCRIPTION}</Text>
          <FormatChoice value={format} onChange={setFormat} />
        </Sheet>
      )}
    </>
  );
}
