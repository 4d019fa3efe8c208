import { TAG_PROMPTS } from '@debris/client/tags/tag-sessions';
import type { Role } from '@debris/core/permissions';
import { persist } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';
import { createTag } from '../../stand-ins/nfc/simulated-tag';
import { readLabel } from '../../stand-ins/printer/printed-label';
import type { PhoneControls } from '../phone/simulated-phone';
import type { Demo, NamedTag } from '../profile';

const KEPT_LABELS = 40;

export interface Printout {
  id: string;
  by: Role;
  zpl: string;
}

interface DeskState {
  phones: Partial<Record<Role, PhoneControls>>;
  tags: NamedTag[];
  /** The index of the tag in hand. */
  inHand: number;
  heldTo: Role | null;
  /** Newest first. */
  printouts: Printout[];
}

function blankTag(number: number): NamedTag {
  const uid = `04${crypto.randomUUID().slice(-12).toUpperCase()}`;
  return { name: `Spare ${number}`, tag: createTag({ uid }) };
}

/** What lies on the desk and passes between phones: tags and paper. Both outlast a reload. */
export function createDesk(demo: Demo) {
  const store = createStore<DeskState>()(
    persist(
      (): DeskState => ({
        phones: {},
        tags: [blankTag(1), ...demo.tags],
        inHand: Math.min(1, demo.tags.length),
        heldTo: null,
        printouts: [],
      }),
      {
        name: `${demo.projectId}-desk`,
        partialize: ({ tags, inHand, printouts }) => ({ tags, inHand, printouts }),
      },
    ),
  );

  function liftTag() {
    const { phones, heldTo } = store.getState();
    if (heldTo) phones[heldTo]?.nfc.remove();
    store.setState({ heldTo: null });
  }

  return {
    store,
    liftTag,
    connect(role: Role, phone: PhoneControls) {
      // A phone writes a tag in place.
      phone.nfc.subscribe(() => store.setState(({ tags }) => ({ tags: [...tags] })));
      phone.printer.onPrinted((zpl) => {
        const printout = { id: crypto.randomUUID(), by: role, zpl };
        store.setState(({ printouts }) => ({
          printouts: [printout, ...printouts].slice(0, KEPT_LABELS),
        }));
      });
      store.setState(({ phones }) => ({ phones: { ...phones, [role]: phone } }));
    },
    pickUp(inHand: number) {
      liftTag();
      store.setState({ inHand });
    },
    addBlankTag() {
      liftTag();
      store.setState(({ tags }) => {
        const spares = tags.filter(({ name }) => name.startsWith('Spare')).length;
        return { tags: [blankTag(spares + 1), ...tags], inHand: 0 };
      });
    },
    holdTagTo(role: Role) {
      liftTag();
      const { phones, tags, inHand } = store.getState();
      const nfc = phones[role]?.nfc;
      const { tag } = tags[inHand]!;
      // A tag held for a pending write is removed afterwards, or Scan would read it as the next truck.
      if (nfc?.waiting() === TAG_PROMPTS.write) {
        void nfc.tap(tag);
        return;
      }
      void nfc?.hold(tag);
      store.setState({ heldTo: role });
    },
    showPaperTo(role: Role, { zpl }: Printout) {
      store.getState().phones[role]?.showCodes(readLabel(zpl).codes.slice(-1));
    },
  };
}

export type Desk = ReturnType<typeof createDesk>;
