import type { Position } from '@debris/core/places/gps';
import { METRES_PER_MILE, metresBetween } from '@debris/core/places/point';
import { pickSite, sitesFor } from '@debris/core/scan/sites';
import type { Site } from '@debris/core/setup/rows';
import { isAwayFrom } from '@debris/core/tickets/setup-checks';
import { useClient } from '../app/client-context';
import { useSetup } from '../app/use-data';

interface Question {
  label: 'Loading site' | 'Disposal site';
  fits(site: Site): boolean;
  /** Null until the monitor overrules the nearest. */
  chosenId: string | null;
  position: Position | null;
}

function distanceTo(site: Site, position: Position): string {
  const miles = metresBetween(site, position) / METRES_PER_MILE;
  return isAwayFrom(site, position) ? `${miles.toFixed(1)} mi away` : 'You are here';
}

export function useSiteChoice({ label, fits, chosenId, position }: Question) {
  const { settings } = useClient();
  const setup = useSetup();
  const lastUsedId = settings.store.getState().lastUsed[label];
  const sites = sitesFor(setup, fits, position);
  const site = pickSite(sites, { chosenId, lastUsedId, position });
  const siteKind = label.toLowerCase();
  const error =
    sites.length === 0 ? `No ${siteKind} for this yet. An admin adds it under Manage.` : undefined;

  return {
    site,
    /** For a Select. */
    field: {
      label,
      value: site?.id ?? null,
      error,
      options: sites.map((each) => ({
        value: each.id,
        label: each.name,
        hint: position ? distanceTo(each, position) : undefined,
      })),
    },
    /** The first fix may come only after Save is tapped, so the nearest is found again. */
    settle(at: Position | null): Site {
      const settled = pickSite(sitesFor(setup, fits, at), { chosenId, lastUsedId, position: at });
      if (!settled) throw new Error(error ?? `Choose the ${siteKind}.`);
      settings.remember(label, settled.id);
      return settled;
    },
  };
}
