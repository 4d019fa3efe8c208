import type { Code } from '../codes/code';
import type { FactOf } from '../facts/fact';
import type { TicketSerial } from '../tickets/ticket-id';
import type { TruckSummary } from '../trucks/summary';

/** A truck or ticket that was chosen on a screen rather than scanned. */
type Picked =
  { is: 'truck'; truckId: string } | { is: 'ticket'; ticketId: string; truckId: string | null };

export type Scanned = Code | Picked;

/** How the tower found the ticket. */
export type Via = FactOf<'closed'>['via'];

export interface CloseTarget {
  ticketId: string;
  truckId: string;
  via: Via;
}

export interface Choice {
  title: string;
  detail: string;
  pick: Picked;
}

export type RefusalReason =
  | 'expired'
  | 'revoked'
  | 'projectClosed'
  | 'notAllowed'
  | 'alreadyClosed'
  | 'notOnThisPhone'
  | 'noMatch'
  | 'damaged'
  | 'newerFormat'
  | 'otherProject';

/** What happened, and what to do next. */
export interface Wording {
  message: string;
  advice: string;
}

/** A scan that stays on the Scan screen, because it needs something more or is refused. */
export type Halt = Wording &
  (
    | {
        to: 'blocked';
        truckId: string;
        ticketId: string;
        /** When "Truck is back empty" may be offered. Null if the truck could not load anyway. */
        backEmptyFrom: number | null;
        /** For a role that may also close the ticket that is in the way. */
        close: CloseTarget | null;
      }
    | { to: 'needPlacard'; truckId: string; canCertify: boolean }
    /** The tower has the truck. `choices` are its tickets that the driver's copy might name. */
    | { to: 'needTicket'; truckId: string; choices: Choice[] }
    /** The tower has a number that this phone has never heard of. */
    | { to: 'needTruck'; serial: TicketSerial }
    | { to: 'choose'; choices: Choice[] }
    | { to: 'repairTag'; uid: string; truckId: string; ticketId: string | null }
    | { to: 'unknownTag'; uid: string; canCertify: boolean }
    | { to: 'refused'; because: RefusalReason; truckId?: string }
  );

export type Route =
  /** `oldPlacard`: the scanned placard is not the certification in force, which `truck` is. */
  | { to: 'newTicket'; truck: TruckSummary; oldPlacard: boolean }
  | ({ to: 'closeTicket' } & CloseTarget)
  | { to: 'ticket'; ticketId: string }
  | { to: 'truck'; truckId: string }
  | Halt;

export type RouteTo<T extends Route['to']> = Extract<Route, { to: T }>;
