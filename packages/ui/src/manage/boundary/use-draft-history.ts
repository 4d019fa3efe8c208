import type { Boundary } from '@debris/core/places/boundary';
import { useState } from 'react';
import { viewing, type Draft } from './draft';

interface Step {
  draft: Draft;
  earlier: Step | null;
}

export function useDraftHistory(saved: Boundary | null) {
  const [first] = useState<Step>({ draft: viewing(saved), earlier: null });
  const [step, setStep] = useState(first);
  const { draft, earlier } = step;
  return {
    draft,
    changed:
      draft.boundary !== first.draft.boundary || (draft.tool === 'draw' && draft.sketch.length > 0),
    canUndo: earlier !== null,
    change: (next: Draft) => setStep((now) => ({ draft: next, earlier: now })),
    undo: () => setStep((now) => now.earlier ?? now),
  };
}
export type DraftHistory = ReturnType<typeof useDraftHistory>;
