import { createApi } from './api/api';
import { createCorrectedClock } from './corrected-clock';
import { followProject } from './data/current-replica';
import { createProjectData } from './data/project-data';
import { createDrafts } from './drafts';
import { createGpsWatcher } from './gps';
import { createOutbox } from './outbox/outbox';
import { createPhotoFiles } from './photos/photo-files';
import { createPhotos } from './photos/photos';
import type { ClientPorts } from './ports';
import { createPrinting } from './printing/create-printing';
import { createCounter } from './recording/counter';
import { createEdits } from './recording/edits';
import { createRecorder } from './recording/recorder';
import { createScan } from './scan/create-scan';
import { createAccount } from './session/account';
import { createSession } from './session/session';
import { createSettings } from './settings';
import { section } from './storage/section';
import { createSync } from './sync/sync';
import { createTags } from './tags/create-tags';

/** A phone without a screen. It starts from what its storage holds, and syncs until stopped. */
export function createClient(ports: ClientPorts) {
  const { storage, clock } = ports;
  const time = createCorrectedClock(ports);
  const { now } = time;
  const account = createAccount(ports);
  const api = createApi(ports, account);
  const session = createSession({ ports, account, api, time });

  const outbox = createOutbox(ports);
  const drafts = createDrafts(storage, account, outbox);
  const current = followProject(ports, account, outbox);
  const data = createProjectData(current, api);
  const counter = createCounter(ports);
  const recorder = createRecorder({ clock, account, time, outbox, counter, current, data });
  const files = createPhotoFiles(ports, outbox, drafts);
  const sync = createSync({ ports, account, session, api, time, outbox, counter, current, files });
  const gps = createGpsWatcher(ports);

  /** A durable store of this device's own, for what is never sent. */
  const kept = (name: string) => section(storage.stores.own, 'kept', name);
  const field = { ports, now, session, data, recorder, kept };

  return {
    ...field,
    api,
    drafts,
    gps,
    sync,
    newId: () => ports.system.newId(),
    edits: createEdits({ ports, account, outbox, current }),
    photos: createPhotos({ ports, account, api, files, now }),
    settings: createSettings(storage),
    printing: createPrinting(field),
    tags: createTags(field),
    scan: createScan(field),
    stop: () => [sync, gps, counter, current].forEach((part) => part.stop()),
  };
}
export type Client = ReturnType<typeof createClient>;
