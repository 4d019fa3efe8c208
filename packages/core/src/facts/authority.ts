import { isAdminOnly, type Action } from '../permissions';
import type { FactBody, FactType } from './fact';

const NEEDS: Record<FactType, Action | null> = {
  certified: 'certify',
  tagBound: 'certify',
  placardPrinted: 'certify',
  revoked: 'revoke',
  certificationCorrected: 'review',
  certificationReviewed: 'review',
  certificationNoted: null,
  opened: 'openTicket',
  closed: 'closeTicket',
  tagWritten: 'updateTag',
  printed: 'printTicket',
  voided: 'voidTicket',
  corrected: 'review',
  reviewed: 'review',
  closeChosen: 'review',
  closeMoved: 'review',
  noted: null,
};

/** The permission that recording this takes. Null if no person may. */
export function actionFor(fact: FactBody): Action | null {
  return 'entered' in fact && fact.entered ? 'review' : NEEDS[fact.type];
}

/** Field facts may be handed in by the next person on a phone; the rest wait for their author. */
export function isFieldFact(fact: FactBody): boolean {
  const action = actionFor(fact);
  return action !== null && !isAdminOnly(action);
}

export const isServerFactType = (type: FactType): boolean => NEEDS[type] === null;
