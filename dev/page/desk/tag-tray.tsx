import { decodeTag } from '@debris/core/codes/tag-code';
import { useStore } from 'zustand';
import type { SimulatedTag } from '../../stand-ins/nfc/simulated-tag';
import type { Desk } from './desk-store';

function contentsOf({ uid, text }: SimulatedTag) {
  const code = decodeTag(uid, text);
  if (code.is === 'tag') return code.ticketId ? 'Open ticket' : 'No ticket';
  return code.is === 'blankTag' ? 'Blank' : 'Unreadable';
}

export function TagTray({ desk }: { desk: Desk }) {
  const { tags, inHand } = useStore(desk.store);
  return (
    <section className="tags" aria-label="Truck tags">
      <div>
        <h2>Truck tags</h2>
        <button className="link" onClick={desk.addBlankTag}>
          Add a blank one
        </button>
      </div>
      <ul>
        {tags.map(({ name, tag }, index) => (
          <li key={tag.uid}>
            <button aria-pressed={index === inHand} onClick={() => desk.pickUp(index)}>
              <strong>{name}</strong> {contentsOf(tag)}
            </button>
          </li>
        ))}
      </ul>
    </section>
  );
}
