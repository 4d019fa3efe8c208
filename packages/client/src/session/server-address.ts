import { refused } from '../client-error';

function parse(address: string): URL | null {
  try {
    return /\s/.test(address) ? null : new URL(address);
  } catch {
    return null;
  }
}

/** The origin of an address as people type or paste it. */
export function parseServerAddress(typed: string): string {
  const address = typed.trim();
  const url = parse(address.includes('://') ? address : `https://${address}`);
  if (!url || url.username || url.password) {
    throw refused('Enter the server’s address, such as debris.example.com');
  }
  if (url.protocol !== 'https:') throw refused('The address must start with https://');
  return url.origin;
}
