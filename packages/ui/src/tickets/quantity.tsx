import { formatQuantity } from '@debris/core/tickets/units';
import { KINDS, type Kind } from '@debris/core/tickets/work';
import { Figure } from '../kit/title-block';

interface Props {
  kind: Kind;
  quantity: number;
  size?: 'figure' | 'id';
}

export function Quantity({ kind, quantity, size }: Props) {
  const [amount = '', unit] = formatQuantity(quantity, KINDS[kind].unit).split(' ');
  return <Figure kind={size} value={amount} unit={unit} />;
}
