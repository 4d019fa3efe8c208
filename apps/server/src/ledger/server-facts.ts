import type { Fact } from '@debris/core/facts/fact';
import { readSetup } from '../setup/read-setup';
import { createChanges, saveChanges } from './changes';
import { openIntake } from './intake';
import type { ProjectWrite } from './project-write';
import { recomputeRecords } from './recompute';
import type { Sender } from './submission';

/** Stores facts that the server itself created, which need no admission check. */
export async function appendServerFacts(write: ProjectWrite, sender: Sender, facts: Fact[]) {
  const setup = await readSetup(write.trx, write.projectId);
  const { addFact, factRows, records } = await openIntake(write, setup.project.shortCode, facts);
  for (const fact of facts) addFact(fact, sender, []);
  const revisions = await recomputeRecords(write, {
    setup,
    trucks: new Map(),
    factRows,
    records,
    createdRowIds: [],
  });
  await saveChanges(createChanges(write, factRows, revisions, setup.project.timeZone));
}
