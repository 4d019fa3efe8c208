import type { FactBody } from './fact';

export const PHOTO_LABELS = {
  truck: 'Truck',
  load: 'At loading',
  tower: 'At the tower',
  receipt: 'Scale receipt',
  before: 'Before',
  after: 'After',
} as const;

export interface Photo {
  id: string;
  of: keyof typeof PHOTO_LABELS;
}

/** Facts cite a photo by id alone, so none can point into another project. */
export const photoKey = (projectId: string, photoId: string): string =>
  `projects/${projectId}/${photoId}.jpg`;

const photo = (of: Photo['of'], id: string | undefined): Photo[] => (id ? [{ id, of }] : []);

export function photosOf(fact: FactBody): Photo[] {
  switch (fact.type) {
    case 'certified':
      return fact.photoIds.flatMap((id) => photo('truck', id));
    case 'opened':
      return 'truck' in fact.job
        ? photo('load', fact.photoId)
        : [...photo('before', fact.job.beforePhotoId), ...photo('after', fact.job.afterPhotoId)];
    case 'closed':
      return [...photo('tower', fact.photoId), ...photo('receipt', fact.receiptPhotoId)];
    default:
      return [];
  }
}
