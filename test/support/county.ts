import type { Boundary } from '@debris/core/places/boundary';
import type { SetupValues } from '@debris/core/setup/rows';

export const CURB = { lat: 26.64, lng: -81.87 };
/** 4.7 miles from the curb. */
export const DUMP = { lat: 26.6, lng: -81.808 };
export const LANDFILL = { lat: 26.52, lng: -81.7 };
export const OUTSIDE = { lat: 26.9, lng: -81.87 };

// prettier-ignore
export const COUNTY: Boundary = {
  type: 'MultiPolygon',
  coordinates: [[[[-82.1, 26.4], [-81.6, 26.4], [-81.6, 26.8], [-82.1, 26.8], [-82.1, 26.4]]]],
};

export const PROJECT_VALUES: SetupValues<'project'> = {
  name: 'Test County',
  eventName: 'Test Storm',
  timeZone: 'America/New_York',
  applicant: 'Test County Public Works',
  disasterNo: 'DR-0000',
  contractNo: 'C-1',
  certValidityDays: 90,
  status: 'active',
  work: ['load'],
  minimumSizesIn: {},
};

const site = {
  kind: 'disposal',
  radiusM: 400,
  temporary: false,
  weighs: false,
  active: true,
} as const;

export const SITE_VALUES = {
  curb: { ...site, ...CURB, name: 'Zone 1', kind: 'loading', radiusM: 5000 },
  dump: { ...site, ...DUMP, name: 'Fairground', temporary: true },
  landfill: { ...site, ...LANDFILL, name: 'County Landfill', weighs: true },
} satisfies Record<string, SetupValues<'site'>>;
