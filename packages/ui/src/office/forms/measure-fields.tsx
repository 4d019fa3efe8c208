import type { Measure } from '@debris/core/tickets/measure';
import { isUnitWork, UNIT_RULES, type Work } from '@debris/core/tickets/work';
import { useSelector } from '@tanstack/react-form';
import { withFieldGroup } from '../../kit/form/use-schema-form';
import { Columns } from '../../kit/layout';

const BLANK = {
  by: 'volume' as Measure['by'],
  percentFull: null as number | null,
  grossLb: null as number | null,
  tareLb: null as number | null,
  receiptNo: '',
  sizeIn: null as number | null,
  count: null as number | null,
};

/** The fields of every way of measuring. The schema keeps those that `by` needs. */
export const measureValues = (measure: Measure | null): typeof BLANK => ({ ...BLANK, ...measure });

export const MeasureFields = withFieldGroup({
  defaultValues: BLANK,
  props: { work: 'load' as Work },
  render: function Fields({ group, work }) {
    const by = useSelector(group.store, (state) => state.values.by);
    const rule = isUnitWork(work) ? UNIT_RULES[work] : null;
    const number = (
      name: Exclude<keyof typeof BLANK, 'by' | 'receiptNo'>,
      label: string,
      unit?: string,
    ) => (
      <group.AppField name={name}>{(f) => <f.Number label={label} unit={unit} />}</group.AppField>
    );
    return (
      <Columns min={200}>
        {by === 'volume' && number('percentFull', 'Load call', '% full')}
        {by === 'weight' && number('grossLb', 'Gross weight', 'lb')}
        {by === 'weight' && number('tareLb', 'Tare weight', 'lb')}
        {by === 'weight' && (
          <group.AppField name="receiptNo">
            {(f) => <f.Text label="Scale receipt number" autoCapitalize="characters" />}
          </group.AppField>
        )}
        {rule?.size && number('sizeIn', rule.size.label, 'in')}
        {rule?.count && number('count', rule.count.label)}
      </Columns>
    );
  },
});
