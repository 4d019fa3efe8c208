import { FORMS, type Form } from '@debris/core/trucks/capacity';
import type { LengthStyle } from '@debris/core/trucks/length';
import Trash from 'lucide-react-native/icons/trash-2';
import { View } from 'react-native';
import { IconButton } from '../../kit/button';
import { optionsOf } from '../../kit/choice';
import { withFieldGroup } from '../../kit/form/use-schema-form';
import { Columns, Panel } from '../../kit/layout';
import { LengthField } from './length-field';
import { SIDES, type TypedShape } from './measurements';

const EFFECTS = optionsOf({ add: 'Add', subtract: 'Subtract' });
const FORM_OPTIONS = (Object.keys(FORMS) as Form[]).map((value) => ({
  value,
  label: FORMS[value].label,
}));

type Sides = Pick<TypedShape, keyof typeof SIDES>;

export const SideFields = withFieldGroup<Sides, unknown, { style: LengthStyle }>({
  render: function Sides({ group, style }) {
    return (
      <Columns min={style === 'feet' ? 88 : 400} gap="s">
        {optionsOf(SIDES).map(({ value: side, label }) => (
          <group.AppField key={side} name={side}>
            {() => <LengthField label={label} style={style} />}
          </group.AppField>
        ))}
      </Columns>
    );
  },
});

interface ShapeProps {
  label: string;
  style: LengthStyle;
  onRemove(): void;
}

const OWN_SIDES = { length: 'length', width: 'width', height: 'height' } as const;

export const ShapeFields = withFieldGroup<TypedShape, unknown, ShapeProps>({
  render: ({ group, label, style, onRemove }) => (
    <View role="group" aria-label={label}>
      <Panel>
        <group.AppField name="name">
          {(field) => (
            <field.Text
              label="Shape name"
              button={
                <IconButton label="Remove this shape" icon={Trash} color="red" onPress={onRemove} />
              }
            />
          )}
        </group.AppField>
        <SideFields form={group} fields={OWN_SIDES} style={style} />
        <group.AppField name="form">
          {(field) => <field.Choice label="Form" options={FORM_OPTIONS} columns="fit" />}
        </group.AppField>
        <group.AppField name="effect">
          {(field) => <field.Choice label="Effect" options={EFFECTS} />}
        </group.AppField>
      </Panel>
    </View>
  ),
});
