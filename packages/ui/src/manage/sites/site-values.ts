import { siteIdentity, USUAL_RADIUS_M } from '@debris/core/imports/site-import';
import { formatPoint, typedPointSchema } from '@debris/core/places/coordinates';
import { SETUP_VALUES, type SetupValues, type Site } from '@debris/core/setup/rows';

export function siteFormSchema(otherSites: Site[]) {
  const taken = new Set(otherSites.filter(({ active }) => active).map(siteIdentity));
  return SETUP_VALUES.site
    .omit({ lat: true, lng: true })
    .extend({ point: typedPointSchema })
    .refine((site) => !site.active || !taken.has(siteIdentity(site)), {
      path: ['name'],
      message: 'Another site already has this name',
    })
    .transform(({ point, ...site }): SetupValues<'site'> => {
      const disposal = site.kind === 'disposal';
      return {
        ...site,
        ...point,
        temporary: disposal && site.temporary,
        weighs: disposal && site.weighs,
      };
    });
}

/** `preset` is what a new site starts as: `loading`, `disposal` or `temporary`. */
export function siteValues(site: Site | undefined, preset = 'loading') {
  const kind = site?.kind ?? (preset === 'loading' ? 'loading' : 'disposal');
  return {
    name: site?.name ?? '',
    kind,
    point: site ? formatPoint(site) : '',
    radiusM: (site?.radiusM ?? USUAL_RADIUS_M[kind]) as number | null,
    temporary: site?.temporary ?? preset === 'temporary',
    weighs: site?.weighs ?? false,
    active: site?.active ?? true,
  };
}
export type SiteValues = ReturnType<typeof siteValues>;
