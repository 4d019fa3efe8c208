import { bandedBy, MAX_BANDS, type RateValues } from '@debris/core/billing/rate';
import { formatBandName, paidPer } from '@debris/core/billing/rate-words';
import { parseDecimal } from '@debris/core/input/decimal';
import { useSelector } from '@tanstack/react-form';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';
import { Button, IconButton } from '../../kit/button';
import type { SchemaForm } from '../../kit/form/use-schema-form';
import { Columns, Panel, Row, Section } from '../../kit/layout';
import { Text } from '../../kit/text';

export type RateDraft = Omit<RateValues, 'bands'> & {
  bands: { upTo: number | null; cents: number | null }[];
};

export const EMPTY_BAND = { upTo: null, cents: null };

const BAND_DIMENSIONS = {
  distance: {
    title: 'Mileage bands',
    hint: 'Miles are a straight line from load to close. For “0–15, 16–30”, enter 15 and 30: 15.4 miles is then in the second band.',
    unit: 'miles',
    decimals: 1,
  },
  size: {
    title: 'Size bands',
    hint: 'By diameter. For “6–12, 13–24”, enter 12 and 24.',
    unit: 'in',
    decimals: 0,
  },
} as const;

export function BandFields({ form }: { form: SchemaForm<RateDraft> }) {
  const draft = useSelector(form.store, (state) => state.values);
  const dimension = bandedBy(draft.kind);
  const renderRateField = (index: number) => (
    <form.AppField name={`bands[${index}].cents`}>
      {(f) => (
        <f.Number
          label="Rate"
          unit={`$ per ${paidPer(draft)}`}
          decimals={2}
          parse={(input) => parseDecimal(input.replace('$', ''), 2)}
        />
      )}
    </form.AppField>
  );
  if (!dimension) return renderRateField(0);

  const { title, hint, ...upperBoundProps } = BAND_DIMENSIONS[dimension];
  const lastIndex = draft.bands.length - 1;
  return (
    <Section title={title}>
      <Text kind="hint">{hint}</Text>
      {draft.bands.map((_, index) => (
        <View key={index} role="group" aria-label={`Band ${index + 1}`}>
          <Panel gap="s">
            <Row spread wrap={false}>
              <Text kind="strong">{formatBandName(draft, index)}</Text>
              {lastIndex > 0 && (
                <IconButton
                  label={`Remove band ${index + 1}`}
                  icon={X}
                  onPress={() => form.removeFieldValue('bands', index)}
                />
              )}
            </Row>
            <Columns min={200} gap="m">
              <form.AppField name={`bands[${index}].upTo`}>
                {(f) => (
                  <f.Number
                    label="Up to"
                    placeholder={index === lastIndex ? 'No limit' : ''}
                    {...upperBoundProps}
                  />
                )}
              </form.AppField>
              {renderRateField(index)}
            </Columns>
          </Panel>
        </View>
      ))}
      {draft.bands.length < MAX_BANDS && (
        <Button
          label="Add band"
          icon={Plus}
          onPress={() => form.pushFieldValue('bands', EMPTY_BAND)}
        />
      )}
    </Section>
  );
}
