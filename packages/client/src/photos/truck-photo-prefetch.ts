import { MINUTE } from '@debris/core/time';
import { truckStatus, type Truck } from '@debris/core/trucks/truck';
import type { Client } from '../client';

/** At about 400 KB a photo, this limits the cache to 200 MB. */
const MAX_TRUCK_COUNT = 500;
/** A photo is missing from the server until the certifier's phone has uploaded it. */
const RETRY_INTERVAL_MS = 10 * MINUTE;

/** Returns the first photo of each certified truck, newest certification first. */
function selectPhotoIds(trucks: readonly Truck[], now: number): string[] {
  return trucks
    .filter((truck) => truckStatus(truck, now) === 'certified')
    .sort((a, b) => b.current.certifiedAt - a.current.certifiedAt)
    .slice(0, MAX_TRUCK_COUNT)
    .flatMap(({ current }) => current.photoIds.slice(0, 1));
}

/**
 * Downloads certification photos between syncs, one at a time, so that the close form can show them
 * offline. Returns a function that stops it.
 */
export function startTruckPhotoPrefetch({ data, photos, sync, now }: Client): () => void {
  const attemptTimes = new Map<string, number>();
  let selection: { trucks: readonly Truck[]; photoIds: string[] } | undefined;
  let isRunning = false;
  let isStopped = false;

  function canDownload(): boolean {
    const { online, running, problem, lastSuccessAt } = sync.store.getState();
    return !isStopped && online && !running && !problem && lastSuccessAt !== null;
  }

  function listDuePhotoIds(): string[] {
    const trucks = data.trucks();
    const currentTime = now();
    // This runs after every sync, and sorting 2,000 trucks takes a frame.
    if (selection?.trucks !== trucks) {
      selection = { trucks, photoIds: selectPhotoIds(trucks, currentTime) };
    }
    return selection.photoIds.filter(
      (photoId) => currentTime - (attemptTimes.get(photoId) ?? -Infinity) >= RETRY_INTERVAL_MS,
    );
  }

  async function downloadPhotos(): Promise<void> {
    if (isRunning || !canDownload()) return;
    isRunning = true;
    for (const photoId of listDuePhotoIds()) {
      if (!canDownload()) break;
      attemptTimes.set(photoId, now());
      await photos.prefetch(photoId);
    }
    isRunning = false;
  }

  const unsubscribe = sync.store.subscribe(() => void downloadPhotos());
  void downloadPhotos();
  return () => {
    isStopped = true;
    unsubscribe();
  };
}
