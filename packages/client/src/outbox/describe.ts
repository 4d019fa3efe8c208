import type { Fact, FactType } from '@debris/core/facts/fact';
import type { Edit } from '@debris/core/setup/edit';
import type { SetupEntity } from '@debris/core/setup/rows';

const FACT_NAMES: Record<FactType, string> = {
  certified: 'Certification',
  certificationCorrected: 'Correction',
  certificationReviewed: 'Review',
  certificationNoted: 'Note',
  revoked: 'Revocation',
  tagBound: 'New tag',
  placardPrinted: 'Placard print',
  opened: 'New ticket',
  closed: 'Close',
  tagWritten: 'Tag write',
  printed: 'Print',
  voided: 'Void',
  corrected: 'Correction',
  reviewed: 'Review',
  closeChosen: 'Choice of close',
  closeMoved: 'Moved close',
  noted: 'Note',
};

export const ENTITY_NAMES: Record<SetupEntity, string> = {
  project: 'Project',
  boundary: 'Boundary',
  site: 'Site',
  debrisType: 'Debris type',
  member: 'Member',
};

export const nameOfFact = (fact: Fact): string => FACT_NAMES[fact.type];

/** What the admin called the row. */
export function nameOfEdit({
  entity,
  values,
}: {
  entity: SetupEntity;
  values: Edit['values'] | null;
}) {
  if (!values || 'geometry' in values) return ENTITY_NAMES[entity];
  return 'name' in values ? values.name : 'label' in values ? values.label : values.displayName;
}
