import { PHOTO_LABELS } from '@debris/core/facts/photos';
import type { Ticket } from '@debris/core/tickets/ticket';
import { Photos } from '../app/photos/photo';
import { Section } from '../kit/layout';

export function TicketPhotos({ ticket, size }: { ticket: Ticket; size?: number }) {
  const photos = ticket.photos.map(({ id, of }) => ({ id, label: PHOTO_LABELS[of] }));
  if (photos.length === 0) return null;
  return (
    <Section title="Photos">
      <Photos photos={photos} size={size} />
    </Section>
  );
}
