import { EXPORT_FORMATS, type ExportFormat } from '@debris/core/reports/report';
import { ChoiceGrid, type Choosing } from '../kit/choice';

const FORMAT_LABELS: Record<ExportFormat, string> = {
  xlsx: 'Excel',
  csv: 'CSV',
  geojson: 'GeoJSON',
};
const OPTIONS = EXPORT_FORMATS.map((value) => ({ value, label: FORMAT_LABELS[value] }));

export const EXPORT_DESCRIPTION =
  'A row for each ticket, with every input to its quantity, its rate and its amount. Void and held tickets are marked.';

export function FormatChoice(props: Omit<Choosing<ExportFormat>, 'options'>) {
  return <ChoiceGrid label="Format" columns="fit" options={OPTIONS} {...props} />;
}
