import { ALL_MEDIA, LABEL_WIDTHS, MEDIA, type Paper } from '@debris/core/labels/paper';
import { Checkbox } from '../kit/checkbox';
import { ChoiceGrid } from '../kit/choice';
import { Panel } from '../kit/layout';
import { Select } from '../kit/select';

const WIDTHS = LABEL_WIDTHS.map((value) => ({ value, label: `${value} in` }));
const KINDS = ALL_MEDIA.map((value) => ({ value, label: MEDIA[value].label }));

interface Props {
  paper: Paper;
  onChange(changes: Partial<Paper>): void;
}

export function PaperSettings({ paper, onChange }: Props) {
  return (
    <Panel gap="l">
      <ChoiceGrid
        label="Label width"
        columns={3}
        large
        options={WIDTHS}
        value={paper.widthIn}
        onChange={(widthIn) => onChange({ widthIn })}
      />
      <Select
        label="Paper"
        hint={
          paper.media === 'continuous'
            ? undefined
            : 'A usual ticket is 4 to 8 inches long. A shorter label cuts it off.'
        }
        options={KINDS}
        value={paper.media}
        onChange={(media) => onChange({ media })}
      />
      <Checkbox
        label="Turn labels around"
        hint="If they come out upside down."
        value={paper.upsideDown}
        onChange={(upsideDown) => onChange({ upsideDown })}
      />
    </Panel>
  );
}
