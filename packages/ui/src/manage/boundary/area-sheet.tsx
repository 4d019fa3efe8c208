import type { BoundaryPreview } from '@debris/core/imports/preview';
import { useState } from 'react';
import { View } from 'react-native';
import { Checkbox } from '../../kit/checkbox';
import { messageOf } from '../../kit/failure';
import { SearchField } from '../../kit/input';
import { Rule } from '../../kit/layout';
import { Notice } from '../../kit/notice';
import { Sheet } from '../../kit/sheet';
import { Text } from '../../kit/text';
import { counted } from '../../kit/counted';
import { formatSquareMiles } from './describe-boundary';
import type { Use } from './draft';
import { ShapeButtons } from './shape-buttons';

const SEARCH_ABOVE = 8;
const MOST_SHOWN = 100;

interface Props {
  preview: BoundaryPreview;
  hasBoundary: boolean;
  /** Takes a flag for each of the file's areas. */
  onUse(chosen: boolean[], use: Use): Promise<void>;
  onClose(): void;
}

export function AreaSheet({ preview: { areas, leftOut }, hasBoundary, onUse, onClose }: Props) {
  const [search, setSearch] = useState('');
  const [chosen, setChosen] = useState(() => areas.map(() => areas.length === 1));
  const [failure, setFailure] = useState<string | null>(null);
  const matches = areas.map(({ name }) => name.toLowerCase().includes(search.trim().toLowerCase()));
  const found = areas.flatMap((area, index) => (matches[index] ? [{ ...area, index }] : []));
  const names = areas.filter((_, index) => chosen[index]).map(({ name }) => name);
  const setWhere = (applies: (index: number) => unknown) => (on: boolean) =>
    setChosen(chosen.map((was, index) => (applies(index) ? on : was)));

  return (
    <Sheet
      title="Choose areas"
      onClose={onClose}
      top={
        areas.length > SEARCH_ABOVE && (
          <SearchField label="Search areas" value={search} onChange={setSearch} />
        )
      }
      action={
        <>
          {failure ? <Notice tone="red" message={failure} /> : null}
          <Text kind="hint" numberOfLines={1}>
            {names.length === 0
              ? 'None chosen yet'
              : `${names.length} chosen: ${names.slice(0, 9).join(', ')}`}
          </Text>
          <ShapeButtons
            hasBoundary={hasBoundary}
            disabled={names.length === 0}
            onUse={(use) => onUse(chosen, use).catch((error) => setFailure(messageOf(error)))}
          />
        </>
      }
    >
      <View>
        {found.length > 1 && (
          <>
            <Checkbox
              label={`All ${counted(found.length, 'area')}`}
              value={found.every(({ index }) => chosen[index])}
              onChange={setWhere((index) => matches[index])}
            />
            <Rule />
          </>
        )}
        {found.slice(0, MOST_SHOWN).map(({ name, squareMiles, index }) => (
          <Checkbox
            key={index}
            label={name}
            hint={formatSquareMiles(squareMiles)}
            value={chosen[index] ?? false}
            onChange={setWhere((other) => other === index)}
          />
        ))}
      </View>
      {found.length === 0 && <Text color="softInk">No area has that name.</Text>}
      {found.length > MOST_SHOWN && (
        <Text kind="hint">Search to reach the other {found.length - MOST_SHOWN}.</Text>
      )}
      {leftOut > 0 && (
        <Text kind="hint">Left out: {counted(leftOut, 'point or line', 'points and lines')}.</Text>
      )}
    </Sheet>
  );
}
