import { formatDecimal, formatInteger } from '@debris/core/input/decimal';
import { metresBetween } from '@debris/core/places/point';
import type { Site } from '@debris/core/setup/rows';
import type { Ticket } from '@debris/core/tickets/ticket';
import { getEndPoint } from '@debris/core/tickets/trip-end';
import { MINUTE } from '@debris/core/time';
import { useMemo } from 'react';
import { useSetup } from '../../app/use-data';
import { Row, Section } from '../../kit/layout';
import { Text } from '../../kit/text';
import { colors } from '../../kit/theme';
import { siteCircle } from '../../manage/sites/site-circle';
import { boundsOf } from '../../map/bounds';
import { marker, MARKER_LOOKS, siteMarker } from '../../map/markers';
import { ProjectMap } from '../../map/project-map';
import { Swatch } from '../swatch';

const ENDS = [
  { end: 'load', look: 'open', label: 'Opened here' },
  { end: 'close', look: 'closed', label: 'Closed here' },
] as const;

/** Describes the trip's distance and duration, and the close's distance from `disposalSite`. */
function describeTrip(ticket: Ticket, disposalSite: Site | undefined): string {
  const { distance, loadAt, closeAt } = ticket;
  const close = getEndPoint(ticket, 'close');
  const sentences: string[] = [];
  if (distance !== null && loadAt !== null && closeAt !== null) {
    const method = ticket.distanceCorrected ? 'as corrected' : 'in a straight line';
    sentences.push(
      `${formatDecimal(distance, 1)} mi ${method}, in ${formatInteger((closeAt - loadAt) / MINUTE)} min.`,
    );
  }
  if (close && disposalSite) {
    const offsetM = formatInteger(metresBetween(close, disposalSite));
    sentences.push(`Closed ${offsetM}\u00a0m from ${disposalSite.name}.`);
  }
  return sentences.join(' ');
}

/** Where each monitor's phone was, beside the sites that the ticket names. */
export function TripMap({ ticket }: { ticket: Ticket }) {
  const { sites } = useSetup();
  const [loadSite, disposalSite] = [ticket.loadSiteId, ticket.disposalSiteId].map((id) =>
    sites.get(id ?? ''),
  );
  const { ends, ...drawing } = useMemo(() => {
    const ends = ENDS.flatMap(({ end, look, label }) => {
      const point = getEndPoint(ticket, end);
      return point ? { ...marker(end, point, look), label } : [];
    });
    const siteMarkers = [loadSite, disposalSite].flatMap((site) =>
      site ? { ...siteMarker(site), label: MARKER_LOOKS[site.kind].label } : [],
    );
    const lines = [
      { points: ends, color: colors.softInk },
      ...(disposalSite ? [siteCircle(disposalSite)] : []),
    ];
    const bounds = boundsOf([...siteMarkers, ...lines.flatMap(({ points }) => points)]);
    return { ends, markers: [...siteMarkers, ...ends], lines, bounds };
  }, [ticket, loadSite, disposalSite]);
  const caption = describeTrip(ticket, disposalSite);

  if (ends.length === 0) return null;
  return (
    <Section title="On the map" gap="s">
      {caption !== '' && <Text>{caption}</Text>}
      <ProjectMap label="Where the ticket was recorded" height={220} {...drawing} />
      <Row gap="m">
        {drawing.markers.map(({ label, fill }, index) => (
          <Swatch key={index} round fill={fill} label={label} />
        ))}
      </Row>
    </Section>
  );
}
