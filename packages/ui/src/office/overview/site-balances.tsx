import { LEFT_AFTER, type SiteBalance } from '@debris/core/office/site-balance';
import { siteName } from '@debris/core/setup/row-names';
import { formatQuantity } from '@debris/core/tickets/units';
import { useSetup } from '../../app/use-data';
import { Badge } from '../../kit/badge';
import { DataTable, type Column } from '../../kit/data-table';
import { Section, Stack } from '../../kit/layout';
import { Text } from '../../kit/text';
import { useNav } from '../../navigation/route';

const amount = (cy: number, tons = 0) =>
  formatQuantity(cy, 'cy') + (tons > 0 ? `\nand ${formatQuantity(tons, 'ton')}` : '');

export function SiteBalances({ balances }: { balances: SiteBalance[] }) {
  const setup = useSetup();
  const nav = useNav();
  const site = ({ siteId, inCy, inTons, outCy }: SiteBalance) => (
    <Stack gap="xs">
      <Text kind="strong">{siteName(setup, siteId)}</Text>
      {outCy > inCy && inTons === 0 && <Badge tone="amber" label="More out than in" />}
    </Stack>
  );
  const figures: Column<SiteBalance>[] = [
    { title: 'Hauled in', cell: (b) => amount(b.inCy, b.inTons) },
    { title: 'Left if ground', cell: (b) => amount(b.groundCy) },
    { title: 'Left if burned', cell: (b) => amount(b.burnedCy) },
    { title: 'Hauled out', cell: (b) => amount(b.outCy, b.outTons) },
  ];
  return (
    <Section title="Temporary sites">
      <DataTable
        label="Temporary sites"
        rows={balances}
        keyOf={({ siteId }) => siteId}
        onPress={({ siteId }) => nav.navigate('Search', { siteId })}
        columns={[
          { title: 'Site', cell: site, flex: 1.6 },
          ...figures.map((column) => ({ ...column, align: 'right' as const })),
        ]}
      />
      <Text kind="hint">
        Grinding leaves about {LEFT_AFTER.grinding}% of the volume hauled in, and burning about{' '}
        {LEFT_AFTER.burning}%. Tons are not converted.
      </Text>
    </Section>
  );
}
