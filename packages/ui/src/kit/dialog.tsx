import { reasonSchema } from '@debris/core/facts/envelope';
import { Platform } from 'react-native';
import { z } from 'zod';
import { Button } from './button';
import type { Dialogs, Question } from './dialogs';
import { DoubleTapGuard } from './double-tap-guard';
import { useSchemaForm } from './form/use-schema-form';
import { Row } from './layout';
import { Sheet } from './sheet';
import { Text } from './text';

export interface Asked extends Question {
  key: number;
  kind: keyof Dialogs;
  /** Null for no; otherwise the reason, which is empty when none was asked for. */
  answer(reason: string | null): void;
}

const reasonForm = z.object({ reason: reasonSchema });

export function Dialog({ asked }: { asked: Asked }) {
  const { kind, title, message, confirm = 'Continue', cancel = 'Cancel', danger, answer } = asked;
  const form = useSchemaForm({
    schema: reasonForm,
    defaultValues: { reason: '' },
    onSubmit: ({ reason }) => answer(reason),
  });
  const requiresReason = kind === 'askReason';
  return (
    <Sheet
      title={title}
      tone={kind === 'warn' ? 'amber' : danger ? 'red' : undefined}
      closeButton={false}
      // UIKit drops a modal presented during another transition, which would block the dialog queue.
      inline={Platform.OS === 'ios'}
      // Back or Escape is too easily pressed to throw away a typed reason.
      onClose={() => form.state.values.reason === '' && answer(null)}
      action={
        kind === 'tell' ? (
          <Button kind="main" label={confirm} onPress={() => answer('')} />
        ) : (
          <DoubleTapGuard>
            <Row>
              <Button grow label={cancel} onPress={() => answer(null)} />
              <Button
                grow
                kind={danger ? 'danger' : 'main'}
                label={confirm}
                onPress={() => (requiresReason ? form.handleSubmit() : answer(''))}
              />
            </Row>
          </DoubleTapGuard>
        )
      }
    >
      {message || requiresReason ? (
        <>
          {message ? <Text>{message}</Text> : null}
          {requiresReason && (
            <form.AppField name="reason">
              {(field) => <field.Text label="Reason" multiline autoFocus />}
            </form.AppField>
          )}
        </>
      ) : null}
    </Sheet>
  );
}
