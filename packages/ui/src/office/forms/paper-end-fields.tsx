import type { Site } from '@debris/core/setup/rows';
import { useSetup } from '../../app/use-data';
import { useToday } from '../../app/use-now';
import { withFieldGroup } from '../../kit/form/use-schema-form';
import { Columns } from '../../kit/layout';
import { monitorOptions, siteOptions } from '../options';

export const BLANK_END = {
  siteId: null as string | null,
  monitorId: null as string | null,
  day: null as string | null,
  time: '',
  point: '',
};

interface Props {
  /** The prefix of each label. Omitted for unit work, whose site is optional. */
  end?: 'Loading' | 'Disposal';
  fits(site: Site): boolean;
  onSite?(site: Site | undefined): void;
}

/** What the paper says of either end of a trip. */
export const PaperEndFields = withFieldGroup({
  defaultValues: BLANK_END,
  props: {} as Props,
  render: function Fields({ group, end, fits, onSite }) {
    const setup = useSetup();
    const today = useToday();
    const getLabel = (name: string) => (end ? `${end} ${name.toLowerCase()}` : name);
    return (
      <>
        <Columns min={260}>
          <group.AppField
            name="siteId"
            listeners={{ onChange: ({ value }) => onSite?.(setup.sites.get(value ?? '')) }}
          >
            {(f) => (
              <f.Select
                label={end ? getLabel('Site') : 'Site (optional)'}
                options={siteOptions(setup, fits)}
              />
            )}
          </group.AppField>
          <group.AppField name="monitorId">
            {(f) => <f.Select label={getLabel('Monitor')} options={monitorOptions(setup)} />}
          </group.AppField>
        </Columns>
        <Columns min={140}>
          <group.AppField name="day">
            {(f) => <f.Day label={getLabel('Day')} placeholder="Choose…" today={today} />}
          </group.AppField>
          <group.AppField name="time">
            {(f) => <f.Text label={getLabel('Time')} hint="Such as 2:35 PM" />}
          </group.AppField>
        </Columns>
        <group.AppField name="point">
          {(f) => (
            <f.Text label={getLabel('Position (optional)')} hint="Latitude, then longitude." />
          )}
        </group.AppField>
      </>
    );
  },
});
