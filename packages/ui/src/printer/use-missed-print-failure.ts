import type { PrintFailure } from '@debris/client/printing/print-faults';
import { useDialogs } from '../kit/dialogs';
import { useNav } from '../navigation/route';

/** Returns a function that shows `failure` in a dialog if the user has left the calling screen. */
export function useMissedPrintFailure(): (failure: PrintFailure, labelName: string) => void {
  const dialogs = useDialogs();
  const nav = useNav();
  return (failure, labelName) => {
    if (nav.isFocused()) return;
    void dialogs.tell({
      title: failure.message,
      message: `${labelName} may not have printed. ${failure.advice}`,
      danger: true,
    });
  };
}
