import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../kit/icon';
import { Row, Stack } from '../kit/layout';
import { Heading, Text } from '../kit/text';
import { colors, sheet, size, space } from '../kit/theme';

interface Props {
  title: string;
  icon: LucideIcon;
  fileType: string;
  description: string;
  /** Inputs for the report's parameters. */
  children: ReactNode;
  action: ReactNode;
}

/** Grows to the height of its row, so that the actions of adjacent cards align. */
export function ReportCard({ title, icon, fileType, description, children, action }: Props) {
  return (
    <View role="group" aria-label={title} style={styles.card}>
      <View style={styles.header}>
        <Row wrap={false}>
          <Icon of={icon} />
          <Stack grow>
            <Heading>{title}</Heading>
          </Stack>
          <Text kind="label">{fileType}</Text>
        </Row>
      </View>
      <View style={styles.body}>
        <View style={styles.description}>
          <Text color="softInk">{description}</Text>
        </View>
        {children}
        {action}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { ...sheet, flexGrow: 1 },
  header: {
    paddingHorizontal: space.l,
    paddingVertical: space.m,
    borderBottomWidth: size.rule,
    borderColor: colors.rule,
  },
  body: { flexGrow: 1, gap: space.m, padding: space.l },
  description: { flexGrow: 1 },
});
