import { FIELD_LABELS } from '@debris/core/setup/field-words';
import { SETUP_VALUES } from '@debris/core/setup/rows';
import { dequal } from 'dequal';
import { useState } from 'react';
import { useClient } from '../../app/client-context';
import { useSetup } from '../../app/use-data';
import { useDialogs } from '../../kit/dialogs';
import { Section } from '../../kit/layout';
import { counted } from '../../kit/counted';
import { sitesInUse } from '../sites/describe-site';
import { useGoBack } from '../use-go-back';
import { ProjectForm } from './project-form';
import { projectValues, type CheckedProject } from './project-values';

export function CreateProjectScreen() {
  const client = useClient();
  const [id] = useState(client.newId);

  async function create({ shortCode, boundary, ...values }: CheckedProject) {
    await client.session.createProject(id, shortCode, values);
    if (boundary) await client.edits.save('boundary', id, { geometry: boundary }, 0);
  }

  return <ProjectForm project={null} savedBoundary={null} sites={[]} onSave={create} />;
}

const STATUSES = [
  { value: 'active', label: 'Active' },
  { value: 'closed', label: 'Closed' },
];

export function ProjectScreen() {
  const client = useClient();
  const dialogs = useDialogs();
  const setup = useSetup();
  const goBack = useGoBack('Manage');
  const [opened] = useState(() => ({
    project: setup.project,
    boundary: client.data.boundary(),
    boundaryVersion: client.data.boundaryVersion(),
  }));
  const { project } = opened;

  function confirmClosing() {
    const open = client.data.tickets().filter(({ status }) => status === 'open').length;
    const unfinished = open > 0 ? `${counted(open, 'ticket is', 'tickets are')} still open. ` : '';
    return dialogs.warn({
      title: `Close ${project.name}?`,
      message: `${unfinished}Monitors can no longer write tickets, and work that arrives later is held for review. You can reopen it here.`,
      confirm: 'Close project',
    });
  }

  async function save({ shortCode, boundary, ...values }: CheckedProject) {
    const closing = values.status === 'closed' && project.status === 'active';
    if (closing && !(await confirmClosing())) return false;
    const edits: Parameters<typeof client.edits.saveMany>[0][number][] = [];
    if (!dequal(values, SETUP_VALUES.project.parse(projectValues(project)))) {
      edits.push({ entity: 'project', rowId: project.id, values, baseVersion: project.version });
    }
    if (boundary && boundary !== opened.boundary) {
      edits.push({
        entity: 'boundary',
        rowId: project.id,
        values: { geometry: boundary },
        baseVersion: opened.boundaryVersion,
      });
    }
    await client.edits.saveMany(edits);
    goBack();
  }

  return (
    <ProjectForm
      project={project}
      savedBoundary={opened.boundary}
      sites={sitesInUse(setup)}
      onSave={save}
      more={(form) => (
        <Section title="Close or reopen">
          <form.AppField name="status">
            {(f) => (
              <f.Choice
                label={FIELD_LABELS.status}
                hint="A closed project keeps its records and takes no new work."
                options={STATUSES}
              />
            )}
          </form.AppField>
        </Section>
      )}
    />
  );
}
