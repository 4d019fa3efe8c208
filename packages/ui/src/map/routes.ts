import { route, type Route } from '../navigation/route';
import { MapScreen } from './map-screen';

export const mapRoutes: Route[] = [route('Map', MapScreen, { title: 'Map', path: 'map' })];
