import { compareNames } from '@debris/core/compare-names';
import type { Site } from '@debris/core/setup/rows';
import FileUp from 'lucide-react-native/icons/file-up';
import Plus from 'lucide-react-native/icons/plus';
import { useMemo, useState } from 'react';
import { useBoundary, useSetup } from '../../app/use-data';
import { Button } from '../../kit/button';
import { SearchField } from '../../kit/input';
import { Row } from '../../kit/layout';
import { List } from '../../kit/list';
import { ListDetail } from '../../kit/list-detail';
import { ListRow } from '../../kit/list-row';
import { Screen } from '../../kit/screen';
import { Empty } from '../../kit/states';
import { boundsOf } from '../../map/bounds';
import { Legend } from '../../map/legend';
import { siteMarker } from '../../map/markers';
import { ProjectMap } from '../../map/project-map';
import { useNav } from '../../navigation/route';
import { NotApplied } from '../not-applied';
import { RowStatus } from '../row-status';
import { describeSite } from './describe-site';
import { siteCircle } from './site-circle';

const SEARCH_ABOVE = 8;

function SitesMap({ sites, onOpen }: { sites: Site[]; onOpen(site: Site): void }) {
  const boundary = useBoundary();
  const drawn = useMemo(() => {
    const inUse = sites.filter(({ active }) => active);
    return {
      markers: inUse.map(siteMarker),
      lines: inUse.map(siteCircle),
      bounds: boundsOf(inUse, boundary),
    };
  }, [sites, boundary]);
  return (
    <Screen scroll={false} width="full" top={<Legend looks={['loading', 'disposal']} />}>
      <ProjectMap
        label="Map of sites"
        {...drawn}
        onPress={(_point, markerId) => {
          const pressed = sites.find((site) => siteMarker(site).id === markerId);
          if (pressed) onOpen(pressed);
        }}
      />
    </Screen>
  );
}

export function SitesScreen() {
  const nav = useNav();
  const setup = useSetup();
  const [search, setSearch] = useState('');
  const sites = useMemo(
    () =>
      [...setup.sites.values()].sort(
        (a, b) => Number(b.active) - Number(a.active) || compareNames(a.name, b.name),
      ),
    [setup.sites],
  );
  const query = search.trim().toLowerCase();
  const found = sites.filter((site) =>
    `${site.name} ${describeSite(site)}`.toLowerCase().includes(query),
  );
  const open = ({ id }: Site) => nav.navigate('Site', { siteId: id });

  const list = (
    <Screen
      scroll={sites.length === 0}
      top={
        sites.length > SEARCH_ABOVE && (
          <SearchField label="Search sites" value={search} onChange={setSearch} />
        )
      }
      action={
        <Row>
          <Button label="Import" icon={FileUp} onPress={() => nav.navigate('ImportSites')} />
          <Button
            grow
            kind="main"
            label="Add site"
            icon={Plus}
            onPress={() => nav.navigate('NewSite')}
          />
        </Row>
      }
    >
      {sites.length === 0 ? (
        <Empty
          title="No sites yet"
          message="Add the places where debris is loaded and dumped, or import a list of them."
          drawing="map"
        />
      ) : (
        <List
          data={found}
          keyExtractor={({ id }) => id}
          ListHeaderComponent={<NotApplied entity="site" banner />}
          ListEmptyComponent={
            <Empty title="No site matches" message="Try another name." drawing="map" />
          }
          renderItem={({ item }) => (
            <ListRow
              title={item.name}
              detail={describeSite(item)}
              aside={<RowStatus {...item} />}
              onPress={() => open(item)}
            />
          )}
        />
      )}
    </Screen>
  );
  return (
    <ListDetail list={list} detail={<SitesMap sites={sites} onOpen={open} />} prompt="Sites" />
  );
}
