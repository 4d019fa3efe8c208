import { useEffect, useId, useState, type ReactNode } from 'react';
import { createStore, useStore } from 'zustand';
import { Dialog, type Asked } from './dialog';
import { DialogOutletContext, DialogsContext, type Dialogs, type Question } from './dialogs';

function createDialogs() {
  const queue = createStore<Asked[]>(() => []);
  const outlets = createStore<string[]>(() => []);
  let count = 0;

  const ask = (kind: keyof Dialogs, question: Question) =>
    new Promise<string | null>((resolve) => {
      const key = count++;
      const answer = (reason: string | null) => {
        queue.setState((waiting) => waiting.filter((asked) => asked.key !== key), true);
        resolve(reason);
      };
      queue.setState((waiting) => [...waiting, { ...question, key, kind, answer }], true);
    });

  function Outlet() {
    const id = useId();
    const asked = useStore(queue, ([first]) => first);
    const topmost = useStore(outlets, (ids) => ids.at(-1) === id);
    useEffect(() => {
      outlets.setState((ids) => [...ids, id], true);
      return () => outlets.setState((ids) => ids.filter((other) => other !== id), true);
    }, [id]);
    return (
      <DialogOutletContext value={null}>
        {asked && topmost && <Dialog key={asked.key} asked={asked} />}
      </DialogOutletContext>
    );
  }

  const dialogs: Dialogs = {
    confirm: async (question) => (await ask('confirm', question)) !== null,
    warn: async (question) => (await ask('warn', question)) !== null,
    askReason: (question) => ask('askReason', question),
    tell: async (statement) => void (await ask('tell', { ...statement, confirm: 'OK' })),
  };
  return { dialogs, outlet: <Outlet /> };
}

/** Shows the app's questions one at a time. */
export function DialogHost({ children }: { children: ReactNode }) {
  const [{ dialogs, outlet }] = useState(createDialogs);
  return (
    <DialogsContext value={dialogs}>
      {outlet}
      <DialogOutletContext value={outlet}>{children}</DialogOutletContext>
    </DialogsContext>
  );
}
