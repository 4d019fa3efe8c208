import Camera from 'lucide-react-native/icons/camera';
import History from 'lucide-react-native/icons/history';
import Receipt from 'lucide-react-native/icons/receipt';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Table from 'lucide-react-native/icons/table';
import Truck from 'lucide-react-native/icons/truck';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';
import { useQuery } from 'urql';
import { useProject } from '../app/use-data';
import { Button } from '../kit/button';
import { Columns, Ruled, Section } from '../kit/layout';
import { ListRow } from '../kit/list-row';
import { Notice } from '../kit/notice';
import { Online } from '../kit/online';
import { Screen } from '../kit/screen';
import { Loading } from '../kit/states';
import { DownloadButton } from './download-button';
import { ListUnfinished, UnfinishedList } from './unfinished-list';

const CONTENTS = [
  { icon: Table, title: 'Tickets', detail: 'All of them, as Excel and CSV.' },
  { icon: Truck, title: 'Certifications', detail: 'A list, and each truck’s certificate.' },
  { icon: Receipt, title: 'Rates and invoices', detail: 'With the check of each invoice.' },
  { icon: History, title: 'History', detail: 'All that phones recorded and admins changed.' },
  { icon: Camera, title: 'Photos', detail: 'Named by ticket or truck.' },
  { icon: ShieldCheck, title: 'Checksums', detail: 'To show later that the files are intact.' },
];

export function CloseOutScreen() {
  const query = useQuery({
    query: ListUnfinished,
    variables: { projectId: useProject().id },
    pause: true,
  });
  const [{ data, error, fetching }, executeQuery] = query;
  const refetch = useCallback(
    () => executeQuery({ requestPolicy: 'network-only' }),
    [executeQuery],
  );
  useFocusEffect(refetch);
  // `unfinished` is null until the server has checked every batch of photos.
  const isIncomplete = data?.unfinished === null && !fetching && !error;
  useEffect(() => {
    if (isIncomplete) refetch();
  }, [isIncomplete, refetch]);

  const items = data?.unfinished;
  const isReady = items?.every(({ count }) => count === 0);
  return (
    <Screen
      width="page"
      action={
        items && (
          <DownloadButton
            kind="main"
            label={isReady ? 'Download close-out file' : 'Download as it stands'}
            report={{ is: 'closeOut' }}
          />
        )
      }
    >
      <Online query={query}>
        {({ unfinished }) =>
          unfinished ? (
            <>
              {isReady ? (
                <Notice
                  tone="green"
                  title="Nothing is unfinished"
                  message="The records are ready to hand over."
                />
              ) : (
                <Notice
                  tone="amber"
                  title="Some work is unfinished"
                  message="Settle it before you hand the records over. A file made now says what was left."
                />
              )}
              <Columns min={400}>
                <Section title="Before you close out">
                  <UnfinishedList items={unfinished} />
                  <Button label="Check again" icon={RefreshCw} busy={fetching} onPress={refetch} />
                </Section>
                <Section title="In the file">
                  <Ruled>
                    {CONTENTS.map((part) => (
                      <ListRow key={part.title} {...part} />
                    ))}
                  </Ruled>
                </Section>
              </Columns>
            </>
          ) : (
            <Loading label="Checking that every photo has arrived…" />
          )
        }
      </Online>
    </Screen>
  );
}
