import { Button } from '../../kit/button';
import { Row } from '../../kit/layout';
import type { Use } from './draft';

interface Props {
  hasBoundary: boolean;
  disabled: boolean;
  onUse(use: Use): unknown;
}

/** Asks what a drawn or imported shape is for. */
export function ShapeButtons({ hasBoundary, disabled, onUse }: Props) {
  const offer = (use: Use) => ({ disabled, onPress: () => onUse(use) });
  if (!hasBoundary) return <Button kind="main" label="Use as boundary" {...offer('replace')} />;
  return (
    <Row>
      <Button grow label="Add" {...offer('add')} />
      <Button grow label="Cut out" {...offer('cut')} />
      <Button grow label="Replace" {...offer('replace')} />
    </Row>
  );
}
