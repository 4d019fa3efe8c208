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
import { useTableFile, type TableSource } from './use-table-file';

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
  /** Overrides the default "Import N rows" when `onApply` does not save yet. */
  applyLabel?: string;
  onApply(rows: ImportRows[Kind][], source: TableSource): unknown;
}

const ERROR_BADGE: BadgeProps = { label: 'Error', tone: 'red' };

/** A screen that takes a CSV or XLSX file, shows what it holds, and applies all of it or none. */
export function TableImport<Kind extends keyof ImportRows>(props: Props<Kind>) {
  const { kind, title, noun, help, example, describe, overview, applyLabel, onApply } = props;
  const { files } = useClient().ports;
  const { fileState, pickFile, retryPreview, selectColumn } = useTableFile(kind);
  const [columnsVisible, setColumnsVisible] = useState(false);
  const pickButton = <Button kind="main" label="Choose file" icon={FileUp} onPress={pickFile} />;

  if (!fileState) {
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
  const { file, preview, busy, failure } = fileState;
  if (!preview) {
    return (
      <Screen action={!busy && pickButton}>
        {busy ? (
          <Loading label={`Reading ${file.name}…`} />
        ) : (
          <Failed title={`${file.name} was not read`} message={failure} onRetry={retryPreview} />
        )}
      </Screen>
    );
  }

  const rows = preview.rows.map(({ values }) => values);
  const ready = preview.errors.length === 0;
  const tableErrors = preview.errors.flatMap(({ row, message }) => (row === null ? [message] : []));
  const rowErrors = preview.errors.flatMap(({ row, message }) =>
    row === null ? [] : [{ title: `Row ${row}`, detail: message, status: ERROR_BADGE }],
  );
  const header = (
    <View style={styles.header}>
      <TitleBlock>
        <Cell label="File" value={file.name} />
      </TitleBlock>
      <Row>
        {rowErrors.length === 0 && <Button grow label="Another file" onPress={pickFile} />}
        {tableErrors.length === 0 && (
          <Button
            grow
            label={columnsVisible ? 'Hide columns' : 'Columns'}
            onPress={() => setColumnsVisible(!columnsVisible)}
          />
        )}
      </Row>
      {tableErrors.length > 0 && (
        <Notice tone="amber" title="Check the columns" message={tableErrors.join(' ')} />
      )}
      {(columnsVisible || tableErrors.length > 0) && (
        <ColumnChoices
          {...preview}
          onChoose={(key, index) => {
            setColumnsVisible(true);
            selectColumn(key, index);
          }}
        />
      )}
      {rowErrors.length > 0 && (
        <Notice
          tone="red"
          title={counted(rowErrors.length, 'row has an error', 'rows have errors')}
          message="Nothing is imported until every row is right. Correct the file and choose it again."
        />
      )}
      {ready && overview?.(rows)}
    </View>
  );
  const applyButton = (
    <Button
      kind="main"
      label={applyLabel ?? (ready ? `Import ${counted(rows.length, ...noun)}` : 'Import')}
      busy={busy}
      disabled={!ready}
      onPress={() => onApply(rows, fileState)}
    />
  );
  return (
    <Screen scroll={false} action={rowErrors.length > 0 ? pickButton : applyButton}>
      <List
        tabIndex={0}
        data={ready ? rows.map(describe) : rowErrors}
        ListHeaderComponent={header}
        renderItem={({ item: { status, ...rowProps } }) => (
          <ListRow {...rowProps} aside={status && <Badge {...status} />} />
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    gap: space.m,
    padding: space.l,
    borderBottomWidth: size.rule,
    borderColor: colors.rule,
  },
});
