import { formatQuantity } from '@debris/core/tickets/units';
import { KINDS, type Kind } from '@debris/core/tickets/work';
import { Figure } from '../kit/title-block';

const LONGEST_FIGURE = '99.9 CY'.length;

interface Props {
  kind: Kind;
  quantity: number;
  size?: 'figure' | 'id';
}

export function Quantity({ kind, quantity, size }: Props) {
  const text = formatQuantity(quantity, KINDS[kind].unit);
  const [amount = '', unit] = text.split(' ');
  return <Figure kind={text.length > LONGEST_FIGURE ? 'id' : size} value={amount} unit={unit} />;
}
