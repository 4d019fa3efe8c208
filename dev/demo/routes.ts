import type { HauledWork } from '@debris/core/tickets/work';
import type { SITES } from './county';
import type { Job } from './staff';

/** Where a truck runs, and who stands at each end. */
export interface Route {
  work: HauledWork;
  from: keyof typeof SITES;
  loader: Job;
  to: keyof typeof SITES;
  tower: Job;
  /** Debris codes, the usual ones repeated. */
  carries: string[];
}

const CURBSIDE = ['VEG', 'VEG', 'VEG', 'VEG', 'C&D', 'C&D', 'MIXED'];
const toFairgrounds = {
  work: 'load',
  to: 'fairgrounds',
  tower: 'Tower 1',
  carries: CURBSIDE,
} as const;
const toLandfill = { to: 'landfill', tower: 'Scale House' } as const;
const haulOut = { work: 'haulOut', from: 'fairgrounds', loader: 'Loader 5' } as const;

export const ROUTES = {
  downtown: { ...toFairgrounds, from: 'downtown', loader: 'Loader 1' },
  bayshore: { ...toFairgrounds, from: 'bayshore', loader: 'Loader 2' },
  northside: {
    work: 'load',
    from: 'northside',
    loader: 'Loader 3',
    to: 'airfield',
    tower: 'Tower 2',
    carries: CURBSIDE,
  },
  groves: {
    ...toLandfill,
    work: 'load',
    from: 'groves',
    loader: 'Loader 4',
    carries: ['C&D', 'C&D', 'SAND'],
  },
  mulch: { ...haulOut, to: 'mulchYard', tower: 'Tower 3', carries: ['VEG'] },
  landfill: { ...haulOut, ...toLandfill, carries: ['C&D'] },
} satisfies Record<string, Route>;
