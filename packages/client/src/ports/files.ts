export interface NamedFile {
  name: string;
  bytes: Uint8Array<ArrayBuffer>;
}

interface Download {
  /** Needs no header: the address carries its own short-lived permission. */
  url: string;
  name: string;
  onProgress(bytesSoFar: number): void;
}

/** Its message is fit to show. */
export class FileTooLargeError extends Error {
  constructor(maxBytes: number) {
    super(`That file is larger than ${maxBytes / 1_000_000} MB. Choose a smaller one.`);
  }
}

export interface FilePort {
  /** Null if the user cancels. Rejects, without reading it, a file larger than `maxBytes`. */
  pick(maxBytes: number): Promise<NamedFile | null>;
  /** Hands a small file to the user: the share sheet on a phone, a download in a browser. */
  share(file: NamedFile, mimeType: string): Promise<void>;
  /** Streams a file of any size to disk and hands it over. A browser shows its own progress. */
  download(download: Download): Promise<void>;
}
