import { metresBetween, type Point } from '@debris/core/places/point';
import { dayRange } from '@debris/core/time';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Maximize from 'lucide-react-native/icons/maximize';
import { useDeferredValue, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useClient } from '../app/client-context';
import { useBoundary, useSetup, useTickets } from '../app/use-data';
import { useGps } from '../app/use-gps';
import { useToday } from '../app/use-now';
import { IconButton } from '../kit/button';
import { Row, Stack } from '../kit/layout';
import { Notice } from '../kit/notice';
import { Screen } from '../kit/screen';
import { control } from '../kit/theme';
import { useWide } from '../kit/use-wide';
import { useNav } from '../navigation/route';
import { Legend } from './legend';
import {
  inDrawingOrder,
  positionMarker,
  siteMarker,
  createTicketMarkers,
  type MarkerLook,
} from './markers';
import { ProjectMap } from './project-map';
import { SpotSheet, type Spot } from './spot-sheet';
import { useMapView } from './use-map-view';

const COUNTED: MarkerLook[] = ['open', 'closed', 'void', 'outside'];
const LEGEND: MarkerLook[] = [
  'open',
  'closed',
  'void',
  'position',
  'outside',
  'loading',
  'disposal',
];
/** Loads from one pile lie on top of each other at any useful zoom. */
const SAME_SPOT_M = 40;

function useTodaysWork() {
  const { project, sites: allSites } = useSetup();
  const allTickets = useDeferredValue(useTickets());
  const today = useToday();
  return useMemo(() => {
    const { from, to } = dayRange(today, project.timeZone);
    const sites = [...allSites.values()].filter((site) => site.active);
    const tickets = allTickets.filter(
      ({ status, at }) => status === 'open' || (at >= from && at < to),
    );
    return {
      sites,
      tickets,
      places: [...sites.map(siteMarker), ...tickets.flatMap(createTicketMarkers)],
    };
  }, [allSites, allTickets, today, project.timeZone]);
}

export function MapScreen() {
  const nav = useNav();
  const client = useClient();
  const isWide = useWide();
  const boundary = useBoundary();
  const { sites, tickets, places } = useTodaysWork();
  const [spot, setSpot] = useState<Spot | null>(null);
  const [locating, setLocating] = useState(false);
  // An office is not asked for its position until someone there wants it.
  const gps = useGps(!isWide || locating);
  const { lat, lng } = gps.position ?? {};
  const here = useMemo(
    () => (lat === undefined || lng === undefined ? null : { lat, lng }),
    [lat, lng],
  );
  const { bounds, show } = useMapView(places, here);
  const markers = useMemo(
    () => inDrawingOrder(here ? [...places, positionMarker(here)] : places),
    [places, here],
  );
  const counts = Object.fromEntries(
    COUNTED.map((look) => [look, places.filter((place) => place.look === look).length]),
  );
  const openTicket = (ticketId: string) => {
    setSpot(null);
    nav.navigate('TicketDetail', { ticketId });
  };

  function inspect(_point: Point, markerId: string | null) {
    const tapped = markers.find(({ id }) => id === markerId);
    if (!tapped) return;
    const isThere = (place: Point) => metresBetween(place, tapped) <= SAME_SPOT_M;
    const found = {
      sites: sites.filter(isThere),
      tickets: tickets.filter((ticket) => createTicketMarkers(ticket).some(isThere)),
    };
    const [first, second] = found.tickets;
    if (first && !second) openTicket(first.id);
    else if (first || found.sites.length > 0) setSpot(found);
  }

  function showPosition() {
    if (locating && !here) client.gps.retry();
    setLocating(true);
    show('here');
  }

  // The buttons are outside the map view, so that they cannot cover a marker.
  const footer = (
    <Row wrap={false}>
      <Stack grow>
        <Legend looks={LEGEND} counts={counts} />
      </Stack>
      <View style={[control, isWide && styles.horizontal]}>
        <IconButton label="Show the whole project" icon={Maximize} onPress={() => show('all')} />
        <IconButton label="Show my position" icon={LocateFixed} onPress={showPosition} />
      </View>
    </Row>
  );

  return (
    <Screen scroll={false} width="full" action={footer}>
      {locating && !here && (
        <Notice
          banner
          message={
            gps.state === 'denied' || gps.state === 'servicesOff'
              ? 'Location is off for this app. Allow it in the system’s settings.'
              : 'Looking for your position…'
          }
        />
      )}
      {!boundary && places.length === 0 && (
        <Notice
          banner
          message="Nothing to draw yet. An admin adds the boundary and sites under Manage."
        />
      )}
      <ProjectMap label="Today’s map" markers={markers} bounds={bounds} onPress={inspect} />
      {spot && <SpotSheet spot={spot} onOpen={openTicket} onClose={() => setSpot(null)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  horizontal: { flexDirection: 'row' },
});
