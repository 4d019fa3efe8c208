import { LIMITS } from '@debris/core/limits';
import { REDUCTIONS } from '@debris/core/trucks/reductions';
import type { BodyType } from '@debris/core/trucks/summary';
import { sizeWarnings } from '@debris/core/trucks/warnings';
import { useSelector } from '@tanstack/react-form';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { Button } from '../../kit/button';
import { optionsOf } from '../../kit/choice';
import { withFieldGroup } from '../../kit/form/use-schema-form';
import { Section } from '../../kit/layout';
import { Notice } from '../../kit/notice';
import { PickerSheet } from '../../kit/select';
import { Arithmetic } from './arithmetic';
import { bedOf, type Measurements } from './measurements';
import { ShapeFields, SideFields } from './shape-fields';
import { SHAPE_OPTIONS, startShape } from './usual-shapes';

const STYLES = optionsOf({ feet: 'Decimal feet', feetAndInches: 'Feet and inches' });

/** The bed, its shapes and its reductions, with the arithmetic as it stands. */
export const MeasurementFields = withFieldGroup<Measurements, unknown, { bodyType: BodyType }>({
  render: function Fields({ group, bodyType }) {
    const typed = useSelector(group.store, (state) => state.values.bed);
    const [choosing, setChoosing] = useState(false);
    const bed = bedOf(typed);
    const warnings = bed ? sizeWarnings(bed, bodyType) : [];

    return (
      <>
        <Section title="Bed, measured inside">
          <group.AppField name="bed.style">
            {(field) => <field.Choice label="Measured in" options={STYLES} />}
          </group.AppField>
          <SideFields form={group} fields="bed" style={typed.style} />
          <group.AppField name="bed.deduction">
            {(field) => <field.Number label="Deduction (optional)" unit="CY" decimals={2} />}
          </group.AppField>
          {typed.shapes.map((_, index) => (
            <ShapeFields
              key={index}
              form={group}
              fields={`bed.shapes[${index}]`}
              label={`Shape ${index + 1}`}
              style={typed.style}
              onRemove={() => group.removeFieldValue('bed.shapes', index)}
            />
          ))}
          {typed.shapes.length < LIMITS.shapes && (
            <Button label="Add or subtract a shape" icon={Plus} onPress={() => setChoosing(true)} />
          )}
          {choosing && (
            <PickerSheet
              title="Which shape?"
              options={SHAPE_OPTIONS}
              value={null}
              onChange={(name) => group.pushFieldValue('bed.shapes', startShape(name, typed))}
              onClose={() => setChoosing(false)}
            />
          )}
          {warnings.length > 0 && (
            <Notice tone="amber" title="Check the measurements" message={warnings.join(' ')} />
          )}
          {bed && <Arithmetic bed={bed} />}
        </Section>
        <Section title="Reductions" gap="xs">
          {(['noTailgate', 'handLoaded'] as const).map((name) => (
            <group.AppField key={name} name={name}>
              {(field) => (
                <field.Checkbox
                  label={REDUCTIONS[name].label}
                  hint={`Each load counts at ${REDUCTIONS[name].percent}%`}
                />
              )}
            </group.AppField>
          ))}
        </Section>
      </>
    );
  },
});
