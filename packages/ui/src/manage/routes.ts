import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import LandPlot from 'lucide-react-native/icons/land-plot';
import MapPin from 'lucide-react-native/icons/map-pin';
import Tags from 'lucide-react-native/icons/tags';
import Wrench from 'lucide-react-native/icons/wrench';
import { route, type Route } from '../navigation/route';
import { BoundaryScreen } from './boundary/boundary-screen';
import { DebrisTypeScreen, NewDebrisTypeScreen } from './debris-types/debris-type-screens';
import { DebrisTypesScreen } from './debris-types/debris-types-screen';
import { ManageScreen } from './manage-screen';
import { CreateProjectScreen, ProjectScreen } from './project/project-screens';
import { ImportSitesScreen } from './sites/import-sites-screen';
import { NewSiteScreen, SiteScreen } from './sites/site-screens';
import { SitesScreen } from './sites/sites-screen';

declare module '../navigation/route' {
  interface RouteParams {
    CreateProject: undefined;
    Manage: undefined;
    Project: undefined;
    Boundary: undefined;
    Sites: undefined;
    NewSite: { kind?: string } | undefined;
    ImportSites: undefined;
    Site: { siteId: string };
    DebrisTypes: undefined;
    NewDebrisType: undefined;
    DebrisType: { typeId: string };
  }
}

const page = (title: string, path: string) =>
  ({ title, path: `manage/${path}`, needs: 'manage' }) as const;

export const manageRoutes: Route[] = [
  route('CreateProject', CreateProjectScreen, {
    title: 'New project',
    path: 'new-project',
    when: 'signedIn',
    needs: 'serverAdmin',
  }),
  route('Manage', ManageScreen, {
    title: 'Manage',
    path: 'manage',
    needs: 'manage',
    menu: {
      in: ['settings'],
      icon: Wrench,
      order: 40,
      hint: 'Project, boundary, sites and people',
    },
  }),
  route('Project', ProjectScreen, {
    ...page('Project', 'project'),
    menu: {
      in: ['manage'],
      icon: ClipboardList,
      order: 10,
      hint: 'Names and kinds of work',
    },
  }),
  route('Boundary', BoundaryScreen, {
    ...page('Boundary', 'boundary'),
    menu: { in: ['manage'], icon: LandPlot, order: 20, hint: 'The ground under contract' },
  }),
  route('Sites', SitesScreen, {
    ...page('Sites', 'sites'),
    menu: { in: ['manage'], icon: MapPin, order: 30, hint: 'Loading and disposal' },
  }),
  route('NewSite', NewSiteScreen, page('New site', 'sites/new')),
  route('ImportSites', ImportSitesScreen, page('Import sites', 'sites/import')),
  route('Site', SiteScreen, page('Site', 'sites/:siteId')),
  route('DebrisTypes', DebrisTypesScreen, {
    ...page('Debris types', 'debris-types'),
    menu: { in: ['manage'], icon: Tags, order: 40, hint: 'What a load can be' },
  }),
  route('NewDebrisType', NewDebrisTypeScreen, page('New debris type', 'debris-types/new')),
  route('DebrisType', DebrisTypeScreen, page('Debris type', 'debris-types/:typeId')),
];
