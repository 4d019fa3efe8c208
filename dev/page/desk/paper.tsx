import { ROLE_LABELS, type Role } from '@debris/core/permissions';
import { useRef } from 'react';
import { useStore } from 'zustand';
import { readLabel } from '../../stand-ins/printer/printed-label';
import type { Desk, Printout } from './desk-store';

interface Props {
  desk: Desk;
  /** The phones that paper can be shown to. */
  inSight: readonly Role[];
}

function Sheet({ desk, inSight, printout }: Props & { printout: Printout }) {
  const dialog = useRef<HTMLDialogElement>(null);
  const { zpl } = printout;
  const picture = (
    <img
      src={`/dev/label.png?${new URLSearchParams({ zpl })}`}
      alt={readLabel(zpl).text.join(', ')}
    />
  );
  return (
    <li>
      <button
        className="sheet"
        title="Enlarge, or show to a phone"
        onClick={() => dialog.current?.showModal()}
      >
        {picture}
      </button>
      <dialog ref={dialog} aria-label="Printed label">
        {picture}
        <form method="dialog">
          <h2>Show this paper to a phone</h2>
          <p>Its code stays in view until that phone opens its camera on the Scan screen.</p>
          {inSight.map((role) => (
            <button key={role} className="action" onClick={() => desk.showPaperTo(role, printout)}>
              {ROLE_LABELS[role]}
            </button>
          ))}
          <button className="action quiet">Put it down</button>
        </form>
      </dialog>
    </li>
  );
}

/** What one phone's printer has printed, newest at the slot. */
export function PaperTray({ role, ...props }: Props & { role: Role }) {
  const printouts = useStore(props.desk.store, (state) => state.printouts);
  const own = printouts.filter(({ by }) => by === role);
  return (
    <div className="paper">
      {own.length === 0 ? (
        <p>Labels come out here.</p>
      ) : (
        <ol aria-label="Printed labels">
          {own.map((printout) => (
            <Sheet key={printout.id} printout={printout} {...props} />
          ))}
        </ol>
      )}
    </div>
  );
}
