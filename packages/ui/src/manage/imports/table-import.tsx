import type { ImportRows } from '@debris/core/imports/preview';
import FileDown from 'lucide-react-native/icons/file-down';
import FileUp from 'lucide-react-native/icons/file-up';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useClient } from '../../app/client-context';
import { Badge, type BadgeProps } from '../../kit/badge';
import { Button } from '../../kit/button';
import { Row } from '../../kit/layout';
import { List } from '../../kit/list';
import { ListRow } from '../../kit/list-row';
import { Notice } from '../../kit/notice';
import { Screen } from '../../kit/screen';
import { Empty, Failed, Loading } from '../../kit/states';
import { colors, size, space } from '../../kit/theme';
import { Cell, TitleBlock } from '../../kit/title-block';
import { counted } from '../../kit/counted';
import { ColumnChoices } from './column-choices';
import { useTableFile } from './use-table-file';

export interface RowDescription {
  title: string;
  detail: string;
  status?: BadgeProps;
}

interface Props<Kind extends keyof ImportRows> {
  kind: Kind;
  title: string;
  noun: [one: string, many: string];
  /** What the file must hold. */
  help: string;
  /** A CSV file to start from. */
  example: string;
  describe(values: ImportRows[Kind]): RowDescription;
  /** Shown above rows that can be imported: a map or totals. */
  overview?(rows: ImportRows[Kind][]): ReactNode;
  onApply(rows: ImportRows[Kind][]): Promise<unknown>;
}

const FAULT: BadgeProps = { label: 'Error', tone: 'red' };

/** A screen that takes a CSV or XLSX file, shows what it holds, and applies all of it or none. */
export function TableImport<Kind extends keyof ImportRows>(props: Props<Kind>) {
  const { kind, title, noun, help, example, describe, overview, onApply } = props;
  const { files } = useClient().ports;
  const { reading, pick, retry, choose } = useTableFile(kind);
  const [columnsWanted, setColumnsWanted] = useState(false);
  const pickButton = <Button kind="main" label="Choose file" icon={FileUp} onPress={pick} />;

  if (!reading) {
    const file = {
      name: `${kind}-example.csv`,
      bytes: new TextEncoder().encode(`\ufeff${example}`),
    };
    return (
      <Screen action={pickButton}>
        <Empty title={title} message={help}>
          <Button
            label="Get an example"
            icon={FileDown}
            onPress={() => files.share(file, 'text/csv')}
          />
        </Empty>
      </Screen>
    );
  }
  const { file, preview, busy, failure } = reading;
  if (!preview) {
    return (
      <Screen action={!busy && pickButton}>
        {busy ? (
          <Loading label={`Reading ${file.name}…`} />
        ) : (
          <Failed title={`${file.name} was not read`} message={failure} onRetry={retry} />
        )}
      </Screen>
    );
  }

  const rows = preview.rows.map(({ values }) => values);
  const ready = preview.errors.length === 0;
  const ofTable = preview.errors.flatMap(({ row, message }) => (row === null ? [message] : []));
  const faults = preview.errors.flatMap(({ row, message }) =>
    row === null ? [] : [{ title: `Row ${row}`, detail: message, status: FAULT }],
  );
  const head = (
    <View style={styles.head}>
      <TitleBlock>
        <Cell label="File" value={file.name} />
      </TitleBlock>
      {ofTable.length === 0 && (
        <Row>
          {ready && <Button grow label="Another file" onPress={pick} />}
          <Button
            grow
            label={columnsWanted ? 'Hide columns' : 'Columns'}
            onPress={() => setColumnsWanted(!columnsWanted)}
          />
        </Row>
      )}
      {ofTable.length > 0 && (
        <Notice tone="amber" title="Check the columns" message={ofTable.join(' ')} />
      )}
      {(columnsWanted || ofTable.length > 0) && (
        <ColumnChoices
          {...preview}
          onChoose={(key, index) => {
            setColumnsWanted(true);
            choose(key, index);
          }}
        />
      )}
      {faults.length > 0 && (
        <Notice
          tone="red"
          title={counted(faults.length, 'row has an error', 'rows have errors')}
          message="Nothing is imported until every row is right. Correct the file and choose it again."
        />
      )}
      {ready && overview?.(rows)}
    </View>
  );
  const applyButton = (
    <Button
      kind="main"
      label={`Import ${counted(rows.length, ...noun)}`}
      busy={busy}
      onPress={() => onApply(rows)}
    />
  );
  return (
    <Screen scroll={false} action={ready ? applyButton : pickButton}>
      <List
        tabIndex={0}
        data={ready ? rows.map(describe) : faults}
        ListHeaderComponent={head}
        renderItem={({ item: { status, ...words } }) => (
          <ListRow {...words} aside={status && <Badge {...status} />} />
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  head: { gap: space.m, padding: space.l, borderBottomWidth: size.rule, borderColor: colors.rule },
});
