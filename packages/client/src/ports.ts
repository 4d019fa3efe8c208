import type { Clock } from './ports/clock';
import type { FilePort } from './ports/files';
import type { LocationPort } from './ports/location';
import type { NetworkPort } from './ports/network';
import type { PhotoPort } from './ports/photos';
import type { PrinterPort } from './ports/printer';
import type { Reporter } from './ports/reporter';
import type { StoragePort } from './ports/storage';
import type { SystemPort } from './ports/system';
import type { TagPort } from './ports/tags';

/** Everything the client needs from the machine it runs on. An entry point hands these in. */
export interface ClientPorts {
  clock: Clock;
  system: SystemPort;
  storage: StoragePort;
  network: NetworkPort;
  location: LocationPort;
  photos: PhotoPort;
  files: FilePort;
  printer: PrinterPort;
  tags: TagPort;
  reporter: Reporter;
}
