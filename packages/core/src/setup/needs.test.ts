import { expect, test } from 'vitest';
import { shapeBoundary } from '../places/boundary-shapes';
import { isFarFromProject, listProjectNeeds } from './needs';

const rows = (...list) => new Map(list.map((row, id) => [id, { active: true, ...row }]));

function listUnmetNeeds(work, ...sites) {
  const setup = {
    project: { work },
    sites: rows(...sites),
    debrisTypes: rows({}),
    members: rows({}, {}),
  };
  return listProjectNeeds(setup, true).flatMap(({ need, met }) => (met ? [] : need));
}

test('the sites that a project needs follow from its kinds of work', () => {
  expect(listUnmetNeeds(['load'], { kind: 'loading', active: false })).toEqual([
    'loadingSite',
    'disposalSite',
  ]);
  expect(listUnmetNeeds(['stump'], { kind: 'loading' })).toEqual([]);
  expect(listUnmetNeeds(['haulOut'], { kind: 'disposal', temporary: true })).toEqual(['finalSite']);
});

test('a landfill in the next county is not far, and a lost minus sign is', () => {
  const county = shapeBoundary([
    [
      [
        [-82, 26],
        [-81, 26],
        [-81, 27],
      ],
    ],
  ]);
  expect(isFarFromProject(county, { lat: 27.3, lng: -80.7 })).toBe(false);
  expect(isFarFromProject(county, { lat: 26.6, lng: 81.8 })).toBe(true);
  expect(isFarFromProject(null, { lat: 26.6, lng: 81.8 })).toBe(false);
});
