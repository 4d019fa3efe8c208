import { silentReporter } from '@debris/client/ports/reporter';
import type { AppPorts } from '@debris/ui/ports';
import { noPrinter, noTags } from './adapters/absent';
import { browserClock } from './adapters/clock';
import { browserFiles } from './adapters/files';
import { createBrowserLocation } from './adapters/location';
import { createBrowserMap } from './adapters/map';
import { createBrowserNetwork } from './adapters/network';
import { openBrowserPhotos } from './adapters/photos';
import { openBrowserStorage, type BrowserStorage } from './adapters/storage';
import { browserSystem } from './adapters/system';

export async function openPorts(name: string): Promise<AppPorts & { storage: BrowserStorage }> {
  const [storage, photos] = await Promise.all([openBrowserStorage(name), openBrowserPhotos(name)]);
  // Without this, a browser that runs short of space may clear unsent work.
  void navigator.storage.persist();
  return {
    storage,
    photos,
    clock: browserClock,
    system: browserSystem,
    network: createBrowserNetwork(location.origin),
    location: createBrowserLocation(),
    files: browserFiles,
    printer: noPrinter,
    tags: noTags,
    reporter: silentReporter,
    map: createBrowserMap(process.env.EXPO_PUBLIC_BASE_MAP_URL || null),
    CodeScanner: null,
    usesUrls: true,
  };
}
