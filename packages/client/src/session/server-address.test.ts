import { expect, test } from 'vitest';
import { parseServerAddress } from './server-address';

test.each([
  ['debris.example.com', 'https://debris.example.com'],
  [' HTTPS://Debris.Example.com/graphql ', 'https://debris.example.com'],
  ['debris.example.com:8443/', 'https://debris.example.com:8443'],
])('%s is %s', (typed, origin) => expect(parseServerAddress(typed)).toBe(origin));

test.each([
  ['http://debris.example.com', 'must start with https://'],
  ['http://localhost:3000', 'must start with https://'],
  ['', 'such as debris.example.com'],
  ['county server', 'such as debris.example.com'],
  ['monitor@example.com', 'such as debris.example.com'],
])('"%s" is refused', (typed, message) => expect(() => parseServerAddress(typed)).toThrow(message));
