import { labelOf, wordsFor } from '@debris/core/setup/field-words';
import type { Setup, SetupEntity } from '@debris/core/setup/rows';
import { dequal } from 'dequal';
import { useStore } from 'zustand';
import { useClient } from '../app/client-context';
import { useSetup } from '../app/use-data';
import { Button } from '../kit/button';
import { Row } from '../kit/layout';
import { Notice } from '../kit/notice';

type Values = Record<string, unknown>;

/** A line for each value of a lost edit that the row does not have now, so it can be typed again. */
function describeEdit(wanted: Values, now: Values | undefined): string[] {
  return Object.keys(wanted)
    .filter((field) => !dequal(wanted[field], now?.[field]))
    .map((field) => {
      const yours = `${labelOf(field)}: you set ${wordsFor(field, wanted[field])}`;
      return now ? `${yours}; it is ${wordsFor(field, now[field])}.` : `${yours}.`;
    });
}

function rowNow({ project, sites, debrisTypes, members }: Setup, rowId: string) {
  if (rowId === project.id) return project;
  return sites.get(rowId) ?? debrisTypes.get(rowId) ?? members.get(rowId);
}

/** This admin's edits that the server did not take, of one kind or of all. */
export function NotApplied({ entity, banner }: { entity?: SetupEntity; banner?: boolean }) {
  const { edits } = useClient();
  const setup = useSetup();
  return useStore(edits.store, (state) => state.notices)
    .filter((notice) => !entity || notice.entity === entity)
    .map(({ id, rowId, name, values, message }) => (
      <Notice
        key={id}
        tone="amber"
        banner={banner}
        title={`Your change to ${name} was not applied`}
        message={[message, ...describeEdit(values ?? {}, rowNow(setup, rowId))].join('\n')}
      >
        <Row>
          <Button label="Dismiss" onPress={() => edits.dismiss(id)} />
        </Row>
      </Notice>
    ));
}
