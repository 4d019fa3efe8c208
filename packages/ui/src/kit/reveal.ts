import { createContext, useCallback, useRef, type ComponentRef } from 'react';
import type { ScrollView, View } from 'react-native';
import { space } from './theme';

export type ViewRef = ComponentRef<typeof View>;

/** Scrolls the screen to a view. Of several asked for at once, the highest wins. */
export const RevealContext = createContext<(view: ViewRef) => void>(() => {});

const ROOM_FOR_LABEL = 2 * space.l;

export function useRevealer() {
  const scroller = useRef<ComponentRef<typeof ScrollView>>(null);
  const content = useRef<ViewRef>(null);
  const asked = useRef<number[]>([]);

  const reveal = useCallback((view: ViewRef) => {
    if (!content.current) return;
    view.measureLayout(content.current, (_left, top) => {
      if (asked.current.push(top) > 1) return;
      requestAnimationFrame(() => {
        const highest = Math.min(...asked.current.splice(0));
        scroller.current?.scrollTo({ y: Math.max(0, highest - ROOM_FOR_LABEL) });
      });
    });
  }, []);

  return { scroller, content, reveal };
}
