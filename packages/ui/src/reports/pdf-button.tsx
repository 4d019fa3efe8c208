import type { Report } from '@debris/core/reports/report';
import FileDown from 'lucide-react-native/icons/file-down';
import { useCan } from '../app/use-session';
import { Button } from '../kit/button';
import { useFetchReport } from './use-fetch-report';

/** A button for a `Row`. Renders nothing without the `readOffice` permission. */
export function PdfButton({ label, report }: { label: string; report: Report }) {
  const fetchReport = useFetchReport();
  if (!useCan()('readOffice')) return null;
  return <Button grow label={label} icon={FileDown} onPress={() => fetchReport(report)} />;
}
