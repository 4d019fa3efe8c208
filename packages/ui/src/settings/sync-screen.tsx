import { formatDecimal } from '@debris/core/input/decimal';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useClient } from '../app/client-context';
import { SYNC_BADGES, useSync } from '../app/sync-status';
import { ago } from '../app/sync-words';
import { useNow } from '../app/use-now';
import { Badge } from '../kit/badge';
import { Button } from '../kit/button';
import { SectionHeading } from '../kit/layout';
import { List } from '../kit/list';
import { ListRow } from '../kit/list-row';
import { Notice } from '../kit/notice';
import { Screen } from '../kit/screen';
import { Empty } from '../kit/states';
import { Text } from '../kit/text';
import { space } from '../kit/theme';
import { Cell, TitleBlock } from '../kit/title-block';
import { SyncNow, useSyncTrouble } from './sync-now';

export function SyncScreen() {
  const { sync, edits } = useClient();
  const { pending, photos, lastSuccessAt, setAside } = useSync();
  const notices = useStore(edits.store, (state) => state.notices);
  const trouble = useSyncTrouble();
  const now = useNow();
  const waiting = sync.waiting();

  const summary = (
    <View style={styles.summary}>
      {trouble && <Notice icon={CloudOff} message={trouble} />}
      <TitleBlock>
        <Cell label="Records waiting" value={formatDecimal(pending, 0)} kind="id" />
        <Cell label="Photos waiting" value={formatDecimal(photos, 0)} kind="id" />
        <Cell label="Last sync" value={lastSuccessAt ? ago(lastSuccessAt, now) : 'Not yet'} />
      </TitleBlock>
      {notices.map(({ id, name, message }) => (
        <Notice key={id} tone="amber" title={`Not applied: ${name}`} message={message}>
          <Button label="Dismiss" onPress={() => edits.dismiss(id)} />
        </Notice>
      ))}
      {setAside.map(({ id, title, message }) => (
        <Notice key={id} tone="amber" title={`Kept for an admin: ${title}`} message={message}>
          <Button label="Dismiss" onPress={() => sync.dismiss(id)} />
        </Notice>
      ))}
      {waiting.length > 0 && <SectionHeading title="Saved on this phone" />}
      {waiting.length === 0 && (
        <Empty
          drawing="ticket"
          title="Nothing is waiting"
          message="The server has everything that was saved on this phone."
        />
      )}
    </View>
  );

  return (
    <Screen scroll={false} action={<SyncNow />}>
      <List
        data={waiting}
        keyExtractor={({ key }) => key}
        ListHeaderComponent={summary}
        renderItem={({ item }) => (
          <ListRow
            title={item.title}
            aside={<Badge {...SYNC_BADGES[item.state]} />}
            detail={item.why}
          >
            {item.at !== null && <Text kind="hint">Saved {ago(item.at, now)}</Text>}
          </ListRow>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ summary: { padding: space.l, gap: space.l } });
