import type { Ticket } from '@debris/core/tickets/ticket';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Ban from 'lucide-react-native/icons/ban';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import Nfc from 'lucide-react-native/icons/nfc';
import Printer from 'lucide-react-native/icons/printer';
import Truck from 'lucide-react-native/icons/truck';
import { useProject, useTruck } from '../app/use-data';
import { useCan } from '../app/use-session';
import type { ButtonProps } from '../kit/button';
import { useDialogs } from '../kit/dialogs';
import { useNav } from '../navigation/route';
import type { HandOver } from './use-hand-over';
import { useVoidTicket } from './use-void-ticket';

const when = (offered: unknown, action: ButtonProps) => (offered ? [action] : []);

/** What the user may do with a ticket. `main` is the next step of the job, if there is one. */
export function useTicketActions(ticket: Ticket, handOver: HandOver, justSaved: boolean) {
  const voidTicket = useVoidTicket(ticket);
  const can = useCan();
  const nav = useNav();
  const dialogs = useDialogs();
  const active = useProject().status === 'active';
  const truck = useTruck(ticket.truckId);
  const { id: ticketId, truckId, status } = ticket;

  function explainCorrection() {
    const advice =
      status === 'open'
        ? 'If it is for the wrong truck, do not hand over its copy: scan the right truck now.'
        : 'Write down what it should have said, and keep working.';
    return dialogs.tell({
      title: 'An admin can correct or void it',
      message: `Give an admin this number:\n${ticket.ticketNo}\n\n${advice}`,
    });
  }

  const { printed, tagAgrees, printing: busy } = handOver;
  const writable = active && handOver.hasTag && (justSaved || !handOver.superseded);
  const print = when(can('printTicket'), {
    label: printed ? 'Reprint' : 'Print',
    icon: Printer,
    busy,
    onPress: handOver.print,
  });
  const write = when(writable, { label: 'Write tag', icon: Nfc, onPress: handOver.writeTag });
  const close = when(active && status === 'open' && can('closeTicket'), {
    label: 'Close ticket',
    icon: CircleCheck,
    onPress: () => truckId && nav.navigate('CloseTicket', { ticketId, truckId, via: 'list' }),
  });
  const afterSave = [
    ...when(!printed && writable && !tagAgrees, {
      label: 'Print and write tag',
      icon: Printer,
      busy,
      onPress: handOver.printAndWriteTag,
    }),
    ...(printed ? [] : print),
    ...(tagAgrees ? [] : write),
  ];
  const next = when(justSaved, {
    label: truckId ? 'Next truck' : 'Done',
    icon: ArrowRight,
    onPress: () => nav.popTo('Home', { screen: 'Scan' }),
  });

  const [main] = justSaved
    ? [...(handOver.isRequired ? afterSave : []), ...next]
    : [...close, ...print];
  const all = [
    ...print,
    ...write,
    ...close,
    ...next,
    ...when(justSaved && status !== 'void' && !can('voidTicket'), {
      label: 'Mistake?',
      icon: CircleQuestionMark,
      onPress: explainCorrection,
    }),
    ...when(truck && !justSaved, {
      label: 'View truck',
      icon: Truck,
      onPress: () => truck && nav.navigate('TruckDetail', { truckId: truck.id }),
    }),
    ...when(status !== 'void' && can('voidTicket'), {
      label: 'Void',
      icon: Ban,
      kind: 'danger',
      onPress: voidTicket,
    }),
  ];
  return { main, others: all.filter((action) => action !== main) };
}
