import { ALL_CONTRACTORS, invoiceHeadSchema } from '@debris/core/billing/invoice';
import type { Day } from '@debris/core/time';
import { useClient } from '../../app/client-context';
import { useProject } from '../../app/use-data';
import { useFactId } from '../../app/use-fact-id';
import { useToday } from '../../app/use-now';
import { Button } from '../../kit/button';
import { useDialogs } from '../../kit/dialogs';
import { FormScreen } from '../../kit/form/form-screen';
import { useSchemaForm } from '../../kit/form/use-schema-form';
import { Cell, TitleBlock } from '../../kit/title-block';
import type { TableSource } from '../../manage/imports/use-table-file';
import { useNav } from '../../navigation/route';
import { useContractors } from '../use-contractors';
import { getInvoicePath } from './invoice';

const ALL_CONTRACTORS_OPTION = {
  value: '',
  label: ALL_CONTRACTORS,
  hint: 'A prime that bills for its subcontractors',
};

/** Collects the invoice header and uploads it with the previewed file in `source`. */
export function InvoiceForm({
  source: { file, columns },
  onAnotherFile,
}: {
  source: TableSource;
  onAnotherFile(): void;
}) {
  const { api } = useClient();
  const nav = useNav();
  const dialogs = useDialogs();
  const today = useToday();
  const invoiceKey = { projectId: useProject().id, invoiceId: useFactId() };
  const contractors = [...useContractors(), ALL_CONTRACTORS_OPTION];
  const form = useSchemaForm({
    schema: invoiceHeadSchema,
    defaultValues: { number: '', contractor: null as string | null, through: null as Day | null },
    async onSubmit({ through, ...header }) {
      const query = new URLSearchParams({
        ...header,
        ...(through && { through }),
        fileName: file.name,
        choices: JSON.stringify({ columns }),
      });
      await api.fetch(`${getInvoicePath(invoiceKey)}?${query.toString()}`, {
        method: 'PUT',
        headers: { 'content-type': 'application/octet-stream' },
        body: file.bytes,
      });
      nav.replace('Invoice', { invoiceId: invoiceKey.invoiceId });
    },
  });

  async function replaceFile() {
    const confirmed =
      form.state.isDefaultValue ||
      (await dialogs.confirm({
        title: 'Start again with another file?',
        message: 'What you entered here will be lost.',
        cancel: 'Keep editing',
        confirm: 'Start again',
        danger: true,
      }));
    if (confirmed) onAnotherFile();
  }

  return (
    <FormScreen form={form} submit="Check invoice">
      <TitleBlock>
        <Cell label="File" value={file.name} />
      </TitleBlock>
      <form.AppField name="number">
        {(f) => <f.Text label="Invoice number" autoCapitalize="characters" autoFocus />}
      </form.AppField>
      <form.AppField name="contractor">
        {(f) => (
          <f.Select
            label="Contractor"
            hint="Only their tickets are approved"
            options={contractors}
          />
        )}
      </form.AppField>
      <form.AppField name="through">
        {(f) => (
          <f.Day
            label="Work through (optional)"
            hint="The last day that the invoice covers"
            today={today}
            placeholder="To date"
            onClear={() => f.handleChange(null)}
          />
        )}
      </form.AppField>
      <Button kind="quiet" label="Another file" onPress={replaceFile} />
    </FormScreen>
  );
}
