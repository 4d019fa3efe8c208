import { graphql } from '@debris/client/api/graphql';
import {
  changesSite,
  siteAfterImport,
  siteFinder,
  type SiteImport,
} from '@debris/core/imports/site-import';
import { formatPoint } from '@debris/core/places/coordinates';
import { isFarFromProject } from '@debris/core/setup/needs';
import Equal from 'lucide-react-native/icons/equal';
import { useClient } from '../../app/client-context';
import { useBoundary, useSetup } from '../../app/use-data';
import type { BadgeProps } from '../../kit/badge';
import { useDialogs } from '../../kit/dialogs';
import { boundsOf } from '../../map/bounds';
import { siteMarker } from '../../map/markers';
import { ProjectMap } from '../../map/project-map';
import { TableImport } from '../imports/table-import';
import { useGoBack } from '../use-go-back';
import { describeSite, farWarning } from './describe-site';

const ImportSites = graphql(`
  mutation ImportSites($projectId: UUID!, $sites: [JSON!]!) {
    importSites(projectId: $projectId, sites: $sites)
  }
`);

const EXAMPLE = `Name,Kind,Latitude,Longitude,Radius (m),Scale
Zone 1,loading,26.6406,-81.8723,1500,
Fairgrounds,temporary,26.7124,-81.8201,300,no
County landfill,disposal,26.5581,-81.7712,500,yes
`;

export function ImportSitesScreen() {
  const client = useClient();
  const dialogs = useDialogs();
  const goBack = useGoBack('Sites');
  const boundary = useBoundary();
  const { project, sites } = useSetup();
  const find = siteFinder(sites.values());

  function statusOf(row: SiteImport): BadgeProps {
    const existing = find(row);
    if (isFarFromProject(boundary, row)) return { label: 'Far from the project', tone: 'amber' };
    if (!existing) return { label: 'New', tone: 'green' };
    return changesSite(row, existing)
      ? { label: 'Changed', tone: 'blue' }
      : { label: 'Unchanged', tone: 'neutral', icon: Equal };
  }

  async function apply(rows: SiteImport[]) {
    const far = rows.filter((row) => isFarFromProject(boundary, row)).length;
    if (far > 0 && !(await dialogs.warn(farWarning(far)))) return;
    await client.api.mutate(ImportSites, { projectId: project.id, sites: rows });
    await client.sync.syncNow();
    goBack();
  }

  return (
    <TableImport
      kind="sites"
      title="Import a list of sites"
      noun={['site', 'sites']}
      help="A CSV or Excel file with each site’s name, kind, latitude and longitude. A site that is already here is updated."
      example={EXAMPLE}
      describe={(row) => ({
        title: row.name,
        detail: `${describeSite(siteAfterImport(row, find(row)))}\n${formatPoint(row)}`,
        status: statusOf(row),
      })}
      overview={(rows) => (
        <ProjectMap
          label="Map of the sites in the file"
          height={200}
          bounds={boundsOf(rows, boundary)}
          markers={rows.map((row, index) => siteMarker({ ...row, id: String(index) }))}
        />
      )}
      onApply={apply}
    />
  );
}
