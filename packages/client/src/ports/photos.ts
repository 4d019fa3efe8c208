/** Why a photo could not be taken. Its message is fit to show. */
export class PhotoError extends Error {}

/** JPEG files in the app's own storage, each under the id that facts cite. */
export interface PhotoPort {
  /** Opens the camera and keeps the compressed photo under `id`. False if the user cancels. */
  take(id: string): Promise<boolean>;
  /** Keeps under `id` a photo that was taken while the system had killed the app, if any. */
  recover(id: string): Promise<boolean>;
  /** An address that an `Image` can show, or null if this device lacks the photo. */
  uri(id: string): Promise<string | null>;
  read(id: string): Promise<Uint8Array<ArrayBuffer> | null>;
  save(id: string, bytes: Uint8Array<ArrayBuffer>): Promise<void>;
  delete(id: string): Promise<void>;
}
