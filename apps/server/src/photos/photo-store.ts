/** Keys come from `photoKey`. A stored photo is never replaced. */
export interface PhotoStore {
  /** Resolves once the photo is durable. False if the key is already taken. */
  put(key: string, bytes: Buffer): Promise<boolean>;
  get(key: string): Promise<Buffer | null>;
  has(key: string): Promise<boolean>;
}
