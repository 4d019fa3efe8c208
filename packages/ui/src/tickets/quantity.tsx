import { quantityText } from '@debris/core/tickets/ticket';
import { UNITS } from '@debris/core/tickets/units';
import { KINDS, type Kind } from '@debris/core/tickets/work';
import { Figure } from '../kit/title-block';

interface Props {
  kind: Kind;
  /** Null while it cannot be computed yet. */
  quantity: number | null;
  size?: 'figure' | 'id';
}

export function Quantity({ kind, quantity, size }: Props) {
  const [amount = '—', unit = UNITS[KINDS[kind].unit].many] =
    quantityText({ kind, quantity })?.split(' ') ?? [];
  return (
    <Figure kind={size} value={amount} unit={unit} color={quantity === null ? 'softInk' : 'ink'} />
  );
}
