import { useStore } from 'zustand';
import { PLACES, SITES } from '../../demo/county';
import { PRINTER_CONDITIONS } from '../../stand-ins/printer/printer-stand-in';
import type { PhoneControls } from '../phone/simulated-phone';
import type { Conditions } from '../profile';

type Choices = Record<string, Partial<Conditions>>;

interface Control {
  label: string;
  fair: Choices;
  troubled: Choices;
  getHint?(conditions: Conditions): string | null;
}

function getPositionHint({ position }: Conditions): string | null {
  const isDefault = [PLACES.curb, PLACES.tower].some(
    ({ lat, lng }) => lat === position?.lat && lng === position.lng,
  );
  return position && !isDefault ? 'A long haul done in seconds is flagged for its speed.' : null;
}

const { ready, ...printerFaults } = PRINTER_CONDITIONS;

const CONTROLS: Control[] = [
  {
    label: 'Signal',
    fair: { Online: { signal: true } },
    troubled: { 'No signal': { signal: false } },
  },
  {
    label: 'Position',
    fair: Object.fromEntries(
      Object.values(SITES).map(({ name, lat, lng }) => [name, { position: { lat, lng } }]),
    ),
    troubled: { 'Outside the county': { position: PLACES.outside }, 'No fix': { position: null } },
    getHint: getPositionHint,
  },
  {
    label: 'Accuracy',
    fair: { '5 m': { accuracyM: 5, mocked: false }, '30 m': { accuracyM: 30, mocked: false } },
    troubled: {
      '80 m': { accuracyM: 80, mocked: false },
      '800 m': { accuracyM: 800, mocked: false },
      Unknown: { accuracyM: null, mocked: false },
      'Mock location': { accuracyM: 5, mocked: true },
    },
  },
  {
    label: 'Location access',
    fair: { Allowed: { locationAccess: 'precise' } },
    troubled: {
      Approximate: { locationAccess: 'approximate' },
      Denied: { locationAccess: 'denied' },
      'Switched off': { locationAccess: 'servicesOff' },
    },
  },
  {
    label: 'NFC',
    fair: { On: { nfc: 'ready' } },
    troubled: { Off: { nfc: 'off' }, 'Not fitted': { nfc: 'absent' } },
  },
  {
    label: 'Printer',
    fair: { [ready]: { printer: 'ready' } },
    troubled: Object.fromEntries(
      Object.entries(printerFaults).map(([printer, name]) => [
        name,
        { printer: printer as Conditions['printer'] },
      ]),
    ),
  },
];

/** Compared as text, since the phone's objects come from another window. */
const holds = (now: Conditions, choice?: Partial<Conditions>) =>
  JSON.stringify(now) === JSON.stringify({ ...now, ...choice });

export function ConditionControls({ phone }: { phone: PhoneControls }) {
  const now = useStore(phone.conditions);
  return CONTROLS.map(({ label, fair, troubled, getHint }) => {
    const hint = getHint?.(now);
    const choices = { ...fair, ...troubled };
    const chosen = Object.keys(choices).find((name) => holds(now, choices[name])) ?? '';
    return (
      <label key={label} className="cell" data-troubled={chosen in troubled}>
        <span className="caps">{label}</span>
        <select
          aria-label={label}
          value={chosen}
          onChange={({ target }) => phone.conditions.setState(choices[target.value] ?? {})}
        >
          {Object.keys(choices).map((name) => (
            <option key={name}>{name}</option>
          ))}
        </select>
        {hint && <small>{hint}</small>}
      </label>
    );
  });
}
