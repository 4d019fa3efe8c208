import { reasonSchema } from '@debris/core/facts/envelope';
import { Fragment, useMemo, useState, type ReactNode } from 'react';
import { z } from 'zod';
import { Button } from './button';
import { DialogsContext, type Dialogs, type Question } from './dialogs';
import { useSchemaForm } from './form/use-schema-form';
import { Row } from './layout';
import { Sheet } from './sheet';
import { Text } from './text';

interface Asked extends Question {
  key: number;
  kind: keyof Dialogs;
  /** Null for no; otherwise the reason, which is empty when none was asked for. */
  answer(reason: string | null): void;
}

/** Shows the app's questions one at a time. */
export function DialogHost({ children }: { children: ReactNode }) {
  const [queue, setQueue] = useState<Asked[]>([]);
  const dialogs = useMemo((): Dialogs => {
    let count = 0;
    const ask = (kind: keyof Dialogs, question: Question) =>
      new Promise<string | null>((resolve) => {
        const key = count++;
        const answer = (reason: string | null) => {
          setQueue((waiting) => waiting.filter((asked) => asked.key !== key));
          resolve(reason);
        };
        setQueue((waiting) => [...waiting, { ...question, key, kind, answer }]);
      });
    return {
      confirm: async (question) => (await ask('confirm', question)) !== null,
      warn: async (question) => (await ask('warn', question)) !== null,
      askReason: (question) => ask('askReason', question),
      tell: async (statement) => void (await ask('tell', { ...statement, confirm: 'OK' })),
    };
  }, []);

  return (
    <DialogsContext value={dialogs}>
      {children}
      {queue[0] && <Dialog key={queue[0].key} asked={queue[0]} />}
    </DialogsContext>
  );
}

const reasonForm = z.object({ reason: reasonSchema });

function Dialog({ asked }: { asked: Asked }) {
  const { kind, title, message, confirm = 'Continue', cancel = 'Cancel', danger, answer } = asked;
  const form = useSchemaForm({
    schema: reasonForm,
    defaultValues: { reason: '' },
    onSubmit: ({ reason }) => answer(reason),
  });
  const wantsReason = kind === 'askReason';
  return (
    <Sheet
      title={title}
      tone={kind === 'warn' ? 'amber' : danger ? 'red' : undefined}
      closeButton={false}
      onClose={() => answer(null)}
      action={
        <Row>
          {kind !== 'tell' && <Button grow label={cancel} onPress={() => answer(null)} />}
          <Button
            grow
            kind={danger && kind !== 'tell' ? 'danger' : 'main'}
            label={confirm}
            onPress={() => (wantsReason ? form.handleSubmit() : answer(''))}
          />
        </Row>
      }
    >
      {message || wantsReason ? (
        <Fragment>
          {message ? <Text>{message}</Text> : null}
          {wantsReason && (
            <form.AppField name="reason">
              {(field) => <field.Text label="Reason" multiline autoFocus />}
            </form.AppField>
          )}
        </Fragment>
      ) : null}
    </Sheet>
  );
}
