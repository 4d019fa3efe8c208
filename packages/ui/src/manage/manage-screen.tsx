import { listProjectNeeds, type Need } from '@debris/core/setup/needs';
import Archive from 'lucide-react-native/icons/archive';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import { useMemo } from 'react';
import { useBoundary, useSetup } from '../app/use-data';
import { SyncBadge } from '../app/sync-status';
import { Badge } from '../kit/badge';
import { Columns, Row, Ruled, Section, Stack } from '../kit/layout';
import { ListRow } from '../kit/list-row';
import { Screen } from '../kit/screen';
import { Text } from '../kit/text';
import { Cell, TitleBlock } from '../kit/title-block';
import { useWide } from '../kit/use-wide';
import { boundsOf } from '../map/bounds';
import { siteMarker } from '../map/markers';
import { ProjectMap } from '../map/project-map';
import { Menu } from '../navigation/menu';
import { useNav } from '../navigation/route';
import { describeBoundary } from './boundary/describe-boundary';
import { NotApplied } from './not-applied';
import { sitesInUse } from './sites/describe-site';

interface Step {
  title: string;
  detail: string;
  open(nav: ReturnType<typeof useNav>): void;
}

const addSite =
  (kind: string): Step['open'] =>
  (nav) =>
    nav.navigate('NewSite', { kind });

const STEPS: Record<Need, Step> = {
  boundary: {
    title: 'Set the boundary',
    detail: 'Until then, no load is flagged as outside it.',
    open: (nav) => nav.navigate('Boundary'),
  },
  loadingSite: {
    title: 'Add a loading site',
    detail: 'Where debris is picked up.',
    open: addSite('loading'),
  },
  disposalSite: {
    title: 'Add a disposal site',
    detail: 'Where tickets are closed.',
    open: addSite('disposal'),
  },
  temporarySite: {
    title: 'Add a temporary site',
    detail: 'Where haul-outs start.',
    open: addSite('temporary'),
  },
  finalSite: {
    title: 'Add a final disposal site',
    detail: 'Where haul-outs end.',
    open: addSite('disposal'),
  },
  debrisType: {
    title: 'Put a debris type in use',
    detail: 'Every ticket names one.',
    open: (nav) => nav.navigate('DebrisTypes'),
  },
  crew: {
    title: 'Invite the crew',
    detail: 'Certifiers and monitors.',
    open: (nav) => nav.navigate('Members'),
  },
};

export function ManageScreen() {
  const nav = useNav();
  const wide = useWide();
  const setup = useSetup();
  const boundary = useBoundary();
  const { project } = setup;
  const needs = listProjectNeeds(setup, boundary !== null);
  const unmet = needs.filter(({ met }) => !met);
  const isClosed = project.status === 'closed';
  const ground = useMemo(
    () => boundary && { summary: describeBoundary(boundary), bounds: boundsOf([], boundary) },
    [boundary],
  );

  return (
    <Screen width="page">
      <NotApplied />
      <Columns min={380} gap="xl">
        <Stack gap="l">
          <TitleBlock>
            <Cell label="Project" value={project.name} kind="title" full>
              <Text color="softInk">{project.eventName}</Text>
            </Cell>
            <Cell label="Short code" value={project.shortCode} />
            <Cell label="Status">
              <Row gap="xs">
                {isClosed && <Badge label="Closed" tone="neutral" icon={Archive} />}
                {!isClosed &&
                  (unmet.length > 0 ? (
                    <Badge label="Setting up" tone="blue" />
                  ) : (
                    <Badge label="Ready" tone="green" />
                  ))}
                <SyncBadge id={project.id} />
              </Row>
            </Cell>
            {ground && <Cell label="Area" value={ground.summary} full />}
          </TitleBlock>
          {unmet.length > 0 && !isClosed && (
            <Section
              title="Still needed"
              aside={
                <Text kind="hint">{`${needs.length - unmet.length} of ${needs.length} done`}</Text>
              }
            >
              <Ruled>
                {unmet.map(({ need }) => {
                  const { open, ...words } = STEPS[need];
                  return (
                    <ListRow key={need} {...words} icon={CircleDashed} onPress={() => open(nav)} />
                  );
                })}
              </Ruled>
            </Section>
          )}
          {wide && ground && (
            <ProjectMap
              label="Project map"
              bounds={ground.bounds}
              markers={sitesInUse(setup).map(siteMarker)}
              height={360}
            />
          )}
        </Stack>
        <Menu of="manage" />
      </Columns>
    </Screen>
  );
}
