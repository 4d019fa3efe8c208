let collator: Intl.Collator | undefined;

/** Orders names for display, with `Zone 9` before `Zone 10`. */
export function compareNames(first: string, second: string): number {
  // Created on first use, because constructing a collator is slow on Hermes.
  collator ??= new Intl.Collator('en-US', { numeric: true });
  return collator.compare(first, second);
}
