import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import { route, type Route } from '../navigation/route';
import { ProjectsScreen } from './projects-screen';

declare module '../navigation/route' {
  interface RouteParams {
    Projects: undefined;
  }
}

export const projectRoutes: Route[] = [
  route('Projects', ProjectsScreen, {
    title: 'Projects',
    path: 'choose-project',
    when: 'signedIn',
    menu: { in: ['settings'], icon: ArrowLeftRight, order: 50, hint: 'Switch to another' },
  }),
];
