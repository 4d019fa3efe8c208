import { silentReporter } from '@debris/client/ports/reporter';
import { ALL_ROUTES } from '@debris/ui/navigation/all-routes';
import type { AppPorts } from '@debris/ui/ports';
import { browserFiles } from '@debris/web/adapters/files';
import { openBrowserPhotos } from '@debris/web/adapters/photos';
import { openBrowserStorage } from '@debris/web/adapters/storage';
import { browserSystem } from '@debris/web/adapters/system';
import { persist } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';
import { createCodeScanner } from '../../stand-ins/camera/code-scanner';
import { snapshot } from '../../stand-ins/camera/snapshot';
import { createLocation } from '../../stand-ins/location';
import { canvasMap, visibleMap } from '../../stand-ins/map/canvas-map';
import { createMovableClock } from '../../stand-ins/movable-clock';
import { createNetworkSwitch } from '../../stand-ins/network-switch';
import { createNfcStandIn } from '../../stand-ins/nfc/nfc-stand-in';
import { createPrinterStandIn } from '../../stand-ins/printer/printer-stand-in';
import type { Conditions, PhoneProfile } from '../profile';

const FAIR: Conditions = {
  signal: true,
  locationAccess: 'precise',
  position: null,
  accuracyM: 5,
  mocked: false,
  nfc: 'ready',
  printer: 'ready',
  subject: 'loadedTruck',
  clockAheadMs: 0,
};

/** Builds one phone's ports, and the controls with which the page and tests work its hardware. */
export async function createSimulatedPhone({
  serial,
  deviceName,
  paired,
  ...profile
}: PhoneProfile) {
  const conditions = createStore<Conditions>()(
    persist(() => ({ ...FAIR, ...profile.conditions }), { name: `${serial}-conditions` }),
  );
  const [storage, photos] = await Promise.all([
    openBrowserStorage(serial),
    openBrowserPhotos(serial),
  ]);
  const clock = createMovableClock(() => conditions.getState().clockAheadMs);
  const scanner = createCodeScanner();
  const nfc = createNfcStandIn();
  const printer = createPrinterStandIn();
  if (paired) printer.pairIn(storage);

  function applyConditions(now: Conditions) {
    if (nfc.state() !== now.nfc) nfc.setState(now.nfc);
    if (printer.condition() !== now.printer) printer.setCondition(now.printer);
  }
  applyConditions(conditions.getState());
  conditions.subscribe(applyConditions);

  const ports: AppPorts = {
    clock,
    storage,
    tags: { ...nfc.port, openSettings: () => conditions.setState({ nfc: 'ready' }) },
    system: { ...browserSystem, deviceName, vibrate() {} },
    network: createNetworkSwitch(location.origin, conditions),
    location: createLocation(conditions, clock, () =>
      conditions.setState({ locationAccess: 'precise' }),
    ),
    photos: {
      ...photos,
      async take(id) {
        const { subject } = conditions.getState();
        const caption = new Date(clock.now()).toLocaleString('en-US');
        await photos.save(id, await snapshot({ subject, caption, variant: id.charCodeAt(0) }));
        return true;
      },
    },
    files: browserFiles,
    printer: printer.port,
    reporter: { ...silentReporter, crash: console.error },
    map: canvasMap,
    CodeScanner: scanner.CodeScanner,
    // With `&urls` in the address, a test can open any screen through the History API.
    usesUrls: new URLSearchParams(location.search).has('urls'),
  };

  const skewClock = (ms: number) =>
    conditions.setState(({ clockAheadMs }) => ({ clockAheadMs: clockAheadMs + ms }));

  const controls = {
    conditions,
    nfc,
    printer,
    visibleMap,
    routes: ALL_ROUTES.map(({ name, path, title }) => ({ name, path, title })),
    showCodes: scanner.show,
    skewClock,
    advanceClock(ms: number) {
      skewClock(ms);
      clock.hurry(ms);
    },
  };
  return { ports, controls };
}

export type PhoneControls = Awaited<ReturnType<typeof createSimulatedPhone>>['controls'];
