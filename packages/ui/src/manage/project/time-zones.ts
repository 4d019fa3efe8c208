import { isTimeZone } from '@debris/core/time';
import type { Option } from '../../kit/choice';

const FAMILIAR: Record<string, string> = {
  'America/New_York': 'Eastern',
  'America/Chicago': 'Central',
  'America/Denver': 'Mountain',
  'America/Phoenix': 'Arizona',
  'America/Los_Angeles': 'Pacific',
  'America/Anchorage': 'Alaska',
  'America/Adak': 'Aleutian Islands',
  'Pacific/Honolulu': 'Hawaii',
  'America/Puerto_Rico': 'Puerto Rico and Virgin Islands',
  'Pacific/Guam': 'Guam and Northern Marianas',
  'Pacific/Pago_Pago': 'American Samoa',
};

export function deviceTimeZone(): string | null {
  const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();
  return isTimeZone(timeZone) ? timeZone : null;
}

/** The zones of the United States first. Only a browser can list the rest of the world's. */
export function timeZoneOptions(current: string | null): Option<string | null>[] {
  const everywhere = 'supportedValuesOf' in Intl ? Intl.supportedValuesOf('timeZone') : [];
  const near = [current ?? [], deviceTimeZone() ?? []].flat();
  return [...new Set([...Object.keys(FAMILIAR), ...near, ...everywhere])].map((zone) => {
    const place = zone.replaceAll('_', ' ');
    return { value: zone, label: FAMILIAR[zone] ?? place, hint: FAMILIAR[zone] && place };
  });
}
