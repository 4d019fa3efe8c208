import { expect, test } from 'vitest';
import { createResponseSerializer } from './response-serializer';

test('embedded JSON is unchanged, including replacement patterns', () => {
  const { embedJson, serializeResponse } = createResponseSerializer();
  const embedded = { notes: `$& $' $$ "quoted"` };
  const response = { first: embedJson(JSON.stringify(embedded)), second: embedJson('[1]') };
  expect(JSON.parse(serializeResponse(response))).toEqual({ first: embedded, second: [1] });
});
