import type { ExportFormat } from '@debris/core/reports/report';
import type { Day } from '@debris/core/time';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Table from 'lucide-react-native/icons/table';
import TowerControl from 'lucide-react-native/icons/tower-control';
import Truck from 'lucide-react-native/icons/truck';
import { useState } from 'react';
import { ticketFilterSchema } from '@debris/core/office/ticket-filter';
import { useSetup, useTrucks } from '../app/use-data';
import { useToday } from '../app/use-now';
import { DayPicker } from '../kit/day-picker';
import { Columns, Ruled } from '../kit/layout';
import { ListRow } from '../kit/list-row';
import { Screen } from '../kit/screen';
import { Select } from '../kit/select';
import { useNav } from '../navigation/route';
import { DownloadButton } from './download-button';
import { FormatChoice, EXPORT_DESCRIPTION } from './format-choice';
import { ReportCard } from './report-card';

function DailyReportCard() {
  const today = useToday();
  const [day, setDay] = useState(today);
  return (
    <ReportCard
      title="Daily report"
      icon={CalendarDays}
      fileType="PDF"
      description="Tickets and quantities for the day and to date, by debris type, site and contractor, with who was at work."
      action={<DownloadButton label="Download daily report" report={{ is: 'daily', day }} />}
    >
      <DayPicker label="Day" value={day} today={today} onChange={setDay} />
    </ReportCard>
  );
}

function TowerLogCard() {
  const today = useToday();
  const sites = [...useSetup().sites.values()]
    .filter(({ kind }) => kind === 'disposal')
    .sort((a, b) => Number(b.active) - Number(a.active) || a.name.localeCompare(b.name));
  const [siteId, setSiteId] = useState(sites[0]?.id ?? null);
  const [day, setDay] = useState(today);
  const options = sites.map(({ id, name, active }) => ({
    value: id,
    label: name,
    hint: active ? undefined : 'No longer in use',
  }));
  return (
    <ReportCard
      title="Tower log"
      icon={TowerControl}
      fileType="PDF"
      description="Every load closed at one disposal site on one day, with its truck, capacity, load call and monitor."
      action={
        <DownloadButton
          label="Download tower log"
          report={siteId ? { is: 'towerLog', siteId, day } : null}
        />
      }
    >
      <Columns min={200} gap="m">
        <Select label="Disposal site" options={options} value={siteId} onChange={setSiteId} />
        <DayPicker label="Day" value={day} today={today} onChange={setDay} />
      </Columns>
    </ReportCard>
  );
}

function TruckCertificateCard() {
  const [truckId, setTruckId] = useState<string | null>(null);
  const options = useTrucks().map(({ id, current }) => ({
    value: id,
    label: `${current.truckNumber} · ${current.contractor}`,
    hint: `Plate ${current.plate}`,
  }));
  return (
    <ReportCard
      title="Truck certificate"
      icon={Truck}
      fileType="PDF"
      description="A truck’s measurements, their arithmetic and its photos, for every certification that it has had."
      action={
        <DownloadButton
          label="Download certificate"
          report={truckId ? { is: 'certificate', truckId } : null}
        />
      }
    >
      <Select label="Truck" options={options} value={truckId} onChange={setTruckId} />
    </ReportCard>
  );
}

function TicketExportCard() {
  const today = useToday();
  const [format, setFormat] = useState<ExportFormat>('xlsx');
  const [days, setDays] = useState<{ from?: Day; to?: Day }>({});
  const { data: filter, error } = ticketFilterSchema.safeParse(days);
  const getPickerProps = (name: 'from' | 'to') => ({
    today,
    value: days[name] ?? null,
    onChange: (day: Day) => setDays({ ...days, [name]: day }),
    onClear: () => setDays({ ...days, [name]: undefined }),
  });
  return (
    <ReportCard
      title="Tickets"
      icon={Table}
      fileType="Data"
      description={EXPORT_DESCRIPTION}
      action={
        <DownloadButton
          label="Download tickets"
          report={filter ? { is: 'tickets', format, filter } : null}
        />
      }
    >
      <Columns min={130} gap="m">
        <DayPicker label="First day" {...getPickerProps('from')} />
        <DayPicker label="Last day" error={error?.issues[0]?.message} {...getPickerProps('to')} />
      </Columns>
      <FormatChoice value={format} onChange={setFormat} />
    </ReportCard>
  );
}

export function ReportsScreen() {
  const nav = useNav();
  return (
    <Screen width="page">
      <Columns min={400}>
        <DailyReportCard />
        <TowerLogCard />
      </Columns>
      <Columns min={400}>
        <TicketExportCard />
        <TruckCertificateCard />
      </Columns>
      <Ruled>
        <ListRow
          title="One ticket, or a chosen few"
          detail="Each ticket has a PDF on its own page. Search exports whatever it finds."
          onPress={() => nav.navigate('Search')}
        />
        <ListRow
          title="The whole project"
          detail="Close-out packs every record and photo into one file."
          onPress={() => nav.navigate('CloseOut')}
        />
      </Ruled>
    </Screen>
  );
}
