import { randomUUID } from 'node:crypto';

export interface ResponseSerializer {
  /** Returns a placeholder, which `serializeResponse` replaces with the JSON text `json`. */
  embedJson(json: string): string;
  serializeResponse(response: unknown): string;
}

/** Lets a resolver return stored JSON text without parsing and serializing it again. */
export function createResponseSerializer(): ResponseSerializer {
  const fragments: { placeholder: string; json: string }[] = [];
  return {
    embedJson(json) {
      // Random, so that no user's text in the response can equal it.
      const placeholder = randomUUID();
      fragments.push({ placeholder, json });
      return placeholder;
    },
    serializeResponse(response) {
      let text = JSON.stringify(response);
      // A replacer function, because `$` has a special meaning in a replacement string.
      for (const { placeholder, json } of fragments)
        text = text.replace(`"${placeholder}"`, () => json);
      return text;
    },
  };
}
