import type { Ticket } from '@debris/core/tickets/ticket';
import { useMemo } from 'react';
import { useSetup } from '../../app/use-data';
import { Row, Section } from '../../kit/layout';
import { colors } from '../../kit/theme';
import { boundsOf } from '../../map/bounds';
import { marker, MARKER_LOOKS, siteMarker } from '../../map/markers';
import { ProjectMap } from '../../map/project-map';
import { Swatch } from '../swatch';

const ENDS = [
  { end: 'load', look: 'open', label: 'Opened here' },
  { end: 'close', look: 'closed', label: 'Closed here' },
] as const;

/** Where each monitor's phone was, beside the sites that the ticket names. */
export function TripMap({ ticket }: { ticket: Ticket }) {
  const { sites } = useSetup();
  const { ends, ...drawing } = useMemo(() => {
    const ends = ENDS.flatMap(({ end, look, label }) => {
      const [lat, lng] = [ticket[`${end}Lat`], ticket[`${end}Lng`]];
      return lat === null || lng === null ? [] : { ...marker(end, { lat, lng }, look), label };
    });
    const named = [ticket.loadSiteId, ticket.disposalSiteId]
      .flatMap((id) => sites.get(id ?? '') ?? [])
      .map((site) => ({ ...siteMarker(site), label: MARKER_LOOKS[site.kind].label }));
    const markers = [...named, ...ends];
    const lines = [{ points: ends, color: colors.softInk }];
    return { ends, markers, lines, bounds: boundsOf(markers) };
  }, [ticket, sites]);

  if (ends.length === 0) return null;
  return (
    <Section title="On the map" gap="s">
      <ProjectMap label="Where the ticket was recorded" height={220} {...drawing} />
      <Row gap="m">
        {drawing.markers.map(({ label, fill }, index) => (
          <Swatch key={index} round fill={fill} label={label} />
        ))}
      </Row>
    </Section>
  );
}
