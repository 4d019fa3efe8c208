import { ROLE_LABELS, type Role } from '@debris/core/permissions';
import { useStore } from 'zustand';
import { ConditionControls } from './condition-controls';
import type { Desk } from './desk-store';
import { PaperTray } from './paper';

interface Props {
  desk: Desk;
  role: Role;
  inSight: readonly Role[];
}

/** One phone, with its surroundings and its printer. It keeps running while out of sight. */
export function Station({ desk, role, inSight }: Props) {
  const { phones, tags, inHand, heldTo } = useStore(desk.store);
  const phone = phones[role];
  const title = ROLE_LABELS[role];
  const held = heldTo === role;
  return (
    <section className="station" aria-label={title} inert={!inSight.includes(role)}>
      <h2>{title}</h2>
      <a href={`?phone=${role}`} target="_blank">
        Open alone
      </a>
      <div className="handset">
        <iframe
          title={`${title}’s phone`}
          src={`?phone=${role}`}
          onLoad={async ({ currentTarget }) =>
            desk.connect(role, await currentTarget.contentWindow!.phone)
          }
        />
      </div>
      <div className="surroundings">
        {phone && <ConditionControls phone={phone} />}
        <PaperTray desk={desk} role={role} inSight={inSight} />
      </div>
      <div className="reader">
        <button
          className={phone?.nfc.waiting() ? 'action' : 'action quiet'}
          disabled={!phone}
          onClick={() => desk.holdTagTo(role)}
        >
          {held ? 'Tap again' : 'Hold tag'}: {tags[inHand]?.name}
        </button>
        {held && (
          <button className="action quiet" onClick={desk.liftTag}>
            Lift
          </button>
        )}
      </div>
    </section>
  );
}
