import { password } from '@debris/core/input/fields';
import { createInterface } from 'node:readline';
import { read } from 'read';
import { z } from 'zod';
import { checked, Refusal } from '../errors';

const longEnough = (typed: string) => checked(z.object({ password }), { password: typed }).password;

function askUnseen(prompt: string): Promise<string> {
  const output = process.stderr;
  return read({ prompt, output, silent: true, terminal: true }).finally(() => output.write('\n'));
}

/** Asks twice at a terminal, without echo. From a script it takes standard input's first line. */
export async function askPassword(): Promise<string> {
  if (process.stdin.isTTY) {
    const typed = longEnough(await askUnseen('Password:'));
    if (typed === (await askUnseen('Password again:'))) return typed;
    throw new Refusal('BAD_INPUT', 'The two passwords differ. Nothing was changed.');
  }
  for await (const line of createInterface({ input: process.stdin })) {
    process.stdin.destroy();
    return longEnough(line);
  }
  throw new Refusal('BAD_INPUT', 'Give the password on standard input, or run this at a terminal.');
}
