import type { Boundary } from '@debris/core/places/boundary';
import type { Project, Site } from '@debris/core/setup/rows';
import { useState, type ReactNode } from 'react';
import { FormScreen } from '../../kit/form/form-screen';
import { useSchemaForm, type SchemaForm } from '../../kit/form/use-schema-form';
import { Columns, Stack } from '../../kit/layout';
import { BoundarySection, BoundaryStep } from './boundary-section';
import { ClaimFields, NameFields, WorkFields } from './project-fields';
import {
  projectFormSchema,
  projectValues,
  type CheckedProject,
  type ProjectValues,
} from './project-values';

interface Props {
  /** As it was when the form opened. Null for a new one. */
  project: Project | null;
  savedBoundary: Boundary | null;
  sites: Site[];
  onSave(project: CheckedProject): Promise<unknown>;
  /** Further fields, shown last. */
  more?(form: SchemaForm<ProjectValues>): ReactNode;
}

export function ProjectForm({ project, savedBoundary, sites, onSave, more }: Props) {
  // Kept beside the form, which would compare every corner at each keystroke.
  const [boundary, setBoundary] = useState(savedBoundary);
  const [drawing, setDrawing] = useState(false);
  const [defaultValues] = useState(() => projectValues(project));
  const form = useSchemaForm({
    schema: projectFormSchema,
    defaultValues,
    onSubmit: (values) => onSave({ ...values, boundary }),
  });
  const boundaryProps = {
    projectId: project?.id ?? null,
    boundary,
    onChange(next: Boundary) {
      setBoundary(next);
      form.setFieldValue('boundaryChanged', true);
    },
  };

  if (drawing)
    return <BoundaryStep {...boundaryProps} sites={sites} onClose={() => setDrawing(false)} />;
  return (
    <FormScreen form={form} width="page" submit={project ? 'Save' : 'Create project'}>
      <Columns min={380} gap="xl">
        <NameFields form={form} isNew={!project} />
        <form.AppField name="boundaryChanged">
          {() => <BoundarySection {...boundaryProps} onDraw={() => setDrawing(true)} />}
        </form.AppField>
      </Columns>
      <Columns min={380} gap="xl">
        <WorkFields form={form} />
        <Stack gap="xl">
          <ClaimFields form={form} />
          {more?.(form)}
        </Stack>
      </Columns>
    </FormScreen>
  );
}
