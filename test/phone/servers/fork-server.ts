import { fork } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';

/** Runs `script` from this directory in a child process, because Jest's globals are a phone's. */
export async function forkServer(script, args = []) {
  const child = fork(join(__dirname, script), args, { execArgv: ['--import', 'tsx'] });
  const exited = once(child, 'exit');

  async function readMessage() {
    const [message] = await Promise.race([once(child, 'message'), exited]);
    if (child.exitCode !== null) throw new Error(`${script} exited with code ${child.exitCode}`);
    return message;
  }

  return {
    ...(await readMessage()),
    runCommand(command) {
      child.send(command);
      return readMessage();
    },
    async stop() {
      child.disconnect();
      const [exitCode] = await exited;
      expect(exitCode).toBe(0);
    },
  };
}
