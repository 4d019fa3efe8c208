import type { Boundary } from '@debris/core/places/boundary';
import type { Point } from '@debris/core/places/point';
import type { SetupValues } from '@debris/core/setup/rows';

/** Reads `lng lat` pairs and closes the ring. */
function ring(corners: string): [number, number][] {
  const pairs = corners.split(',').map((pair) => pair.trim().split(' ').map(Number));
  return [...pairs, pairs[0]] as [number, number][];
}

const MAINLAND = `
  -82.062 26.77, -81.79 26.77, -81.79 26.745, -81.62 26.745, -81.62 26.52, -81.665 26.52,
  -81.665 26.38, -81.74 26.38, -81.74 26.345, -81.848 26.345, -81.862 26.378, -81.884 26.405,
  -81.872 26.431, -81.896 26.458, -81.938 26.462, -81.975 26.484, -82.004 26.492, -82.012 26.524,
  -82.046 26.546, -82.04 26.584, -82.062 26.615, -82.054 26.652, -82.078 26.684, -82.066 26.712,
  -82.08 26.742`;
const ISLAND = `
  -82.15 26.7, -82.118 26.684, -82.104 26.63, -82.086 26.572, -82.07 26.51, -82.092 26.498,
  -82.118 26.552, -82.134 26.612, -82.158 26.66`;
/** A town that collects its own debris. */
const TOWN = '-81.8 26.49, -81.745 26.49, -81.745 26.455, -81.765 26.435, -81.8 26.435';

/** An invented county on Florida's Gulf coast, with an island and a hole. */
export const COUNTY: Boundary = {
  type: 'MultiPolygon',
  coordinates: [[ring(MAINLAND), ring(TOWN)], [ring(ISLAND)]],
};

type Site = SetupValues<'site'>;

const zone = (name: string, lat: number, lng: number): Site => ({
  name,
  lat,
  lng,
  kind: 'loading',
  radiusM: 5000,
  temporary: false,
  weighs: false,
  active: true,
});
const dump = (name: string, lat: number, lng: number, traits: Partial<Site> = {}): Site => ({
  ...zone(name, lat, lng),
  kind: 'disposal',
  radiusM: 400,
  ...traits,
});

export const SITES = {
  downtown: zone('Zone 1 Downtown', 26.6406, -81.8723),
  bayshore: zone('Zone 2 Bayshore', 26.565, -81.98),
  northside: zone('Zone 3 Northside', 26.715, -81.99),
  groves: zone('Zone 4 Groves', 26.675, -81.7),
  // So near downtown that a trip made on the dev page in seconds is not flagged for its speed.
  fairgrounds: dump('Fairgrounds Site', 26.62, -81.843, { temporary: true }),
  airfield: dump('Old Airfield Site', 26.72, -81.88, { temporary: true }),
  landfill: dump('County Landfill', 26.55, -81.68, { weighs: true }),
  mulchYard: dump('South Mulch Yard', 26.41, -81.71),
};

const at = ({ lat, lng }: Point): Point => ({ lat, lng });

/** Where a phone can be stood. */
export const PLACES = {
  curb: at(SITES.downtown),
  tower: at(SITES.fairgrounds),
  scale: at(SITES.landfill),
  finalSite: at(SITES.mulchYard),
  outside: { lat: 26.79, lng: -81.72 },
};
