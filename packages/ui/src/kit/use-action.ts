import { useRef, useState } from 'react';
import { useDialogs } from './dialogs';
import { messageOf } from './failure';

/** Runs `action` once at a time, and shows whatever it throws. */
export function useAction(action: () => unknown): { run(): void; busy: boolean } {
  const dialogs = useDialogs();
  const running = useRef(false);
  const [busy, setBusy] = useState(false);

  async function attempt() {
    running.current = true;
    try {
      const outcome = action();
      if (outcome instanceof Promise) {
        setBusy(true);
        await outcome;
      }
    } catch (error) {
      void dialogs.tell({ title: 'That did not work', message: messageOf(error), danger: true });
    } finally {
      running.current = false;
      setBusy(false);
    }
  }

  return { busy, run: () => void (running.current || attempt()) };
}
