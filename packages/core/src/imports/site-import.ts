import type { z } from 'zod';
import { SETUP_VALUES, type SetupValues } from '../setup/rows';

type SiteValues = SetupValues<'site'>;

export const MAX_IMPORTED_SITES = 2000;
export const USUAL_RADIUS_M = { loading: 1000, disposal: 300 } as const;

/** A row of a list of sites. What the list leaves out stays as it is. */
export const siteImportSchema = SETUP_VALUES.site.partial({
  radiusM: true,
  temporary: true,
  weighs: true,
  active: true,
});
export type SiteImport = z.infer<typeof siteImportSchema>;

/** Sites of one kind and name are one site, which makes an import safe to repeat. */
export const siteIdentity = ({ kind, name }: Pick<SiteValues, 'kind' | 'name'>): string =>
  `${kind} ${name.trim().toLowerCase().replace(/\s+/g, ' ')}`;

export function siteAfterImport(row: SiteImport, existing: SiteValues | undefined): SiteValues {
  const disposal = row.kind === 'disposal';
  return {
    name: row.name,
    kind: row.kind,
    lat: row.lat,
    lng: row.lng,
    radiusM: row.radiusM ?? existing?.radiusM ?? USUAL_RADIUS_M[row.kind],
    temporary: disposal && (row.temporary ?? existing?.temporary ?? false),
    weighs: disposal && (row.weighs ?? existing?.weighs ?? false),
    active: row.active ?? existing?.active ?? true,
  };
}

export function changesSite(row: SiteImport, existing: SiteValues): boolean {
  const after = siteAfterImport(row, existing);
  return SETUP_VALUES.site.keyof().options.some((key) => after[key] !== existing[key]);
}

/** Finds the site that a row stands for. One in use comes before a retired namesake. */
export function siteFinder<S extends SiteValues>(sites: Iterable<S>) {
  const inUseLast = [...sites].sort((a, b) => Number(a.active) - Number(b.active));
  const known = new Map(inUseLast.map((site) => [siteIdentity(site), site]));
  return (row: SiteImport) => known.get(siteIdentity(row));
}
