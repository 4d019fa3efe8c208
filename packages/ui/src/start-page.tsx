import { ScrollView, StyleSheet } from 'react-native';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';
import { Button, type ButtonProps } from './kit/button';
import { DialogHost } from './kit/dialog-host';
import { useDialogs, type Question } from './kit/dialogs';
import { Empty } from './kit/states';
import { colors } from './kit/theme';

interface Action extends ButtonProps {
  /** Asked first. */
  question?: Question;
}

function ActionButton({ question, onPress, ...button }: Action) {
  const dialogs = useDialogs();
  const press = async () => (!question || (await dialogs.confirm(question))) && onPress();
  return <Button {...button} onPress={press} />;
}

/** What an entry point shows in place of the app while it cannot open the data. */
export function StartPage(props: { title: string; message: string; actions: Action[] }) {
  return (
    <SafeAreaProvider>
      <DialogHost>
        <SafeAreaView role="main" style={styles.page}>
          <ScrollView contentContainerStyle={styles.content}>
            <Empty drawing="truck" title={props.title} message={props.message}>
              {props.actions.map((action) => (
                <ActionButton key={action.label} {...action} />
              ))}
            </Empty>
          </ScrollView>
        </SafeAreaView>
      </DialogHost>
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.ground },
  content: { flexGrow: 1 },
});
