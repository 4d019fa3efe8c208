import type { Boundary } from '@debris/core/places/boundary';
import type { Site } from '@debris/core/setup/rows';
import { usePreventRemove } from '@react-navigation/native';
import FileUp from 'lucide-react-native/icons/file-up';
import PenTool from 'lucide-react-native/icons/pen-tool';
import { useMemo } from 'react';
import { Button } from '../../kit/button';
import { useDialogs } from '../../kit/dialogs';
import { Row, Section } from '../../kit/layout';
import { Text } from '../../kit/text';
import { boundsOf } from '../../map/bounds';
import { ProjectMap } from '../../map/project-map';
import { BoundaryEditor } from '../boundary/boundary-editor';
import { describeBoundary } from '../boundary/describe-boundary';
import { useBoundaryImport } from '../boundary/use-boundary-import';
import { useDraftHistory } from '../boundary/use-draft-history';

interface Props {
  projectId: string | null;
  boundary: Boundary | null;
  onChange(boundary: Boundary): void;
}

export function BoundarySection({
  projectId,
  boundary,
  onChange,
  onDraw,
}: Props & { onDraw(): void }) {
  const importer = useBoundaryImport({ projectId, boundary, onImported: onChange });
  const picture = useMemo(
    () =>
      boundary && (
        <>
          <ProjectMap
            label="Boundary map"
            boundary={boundary}
            bounds={boundsOf([], boundary)}
            markers={[]}
            height={240}
          />
          <Text kind="strong">{describeBoundary(boundary)}</Text>
        </>
      ),
    [boundary],
  );
  return (
    <Section title="Boundary">
      {picture ?? (
        <Text color="softInk">
          Monitors are warned when they work outside it. Import GeoJSON, KML or a zipped shapefile,
          or draw it, now or later.
        </Text>
      )}
      <Row>
        <Button grow label="Import file" icon={FileUp} onPress={importer.start} />
        <Button grow label={boundary ? 'Edit' : 'Draw'} icon={PenTool} onPress={onDraw} />
      </Row>
      {importer.sheet}
    </Section>
  );
}

/** The editor in place of the form. Back returns to the form, with all that was typed there. */
export function BoundaryStep({
  projectId,
  boundary,
  sites,
  onChange,
  onClose,
}: Props & { sites: Site[]; onClose(): void }) {
  const dialogs = useDialogs();
  const history = useDraftHistory(boundary);
  const drawn = history.changed ? history.draft.boundary : null;

  usePreventRemove(true, () => {
    if (!history.changed) return onClose();
    void dialogs
      .confirm({
        title: 'Discard the changes to the boundary?',
        cancel: 'Keep editing',
        confirm: 'Discard',
        danger: true,
      })
      .then((agreed) => agreed && onClose());
  });

  function finish() {
    if (drawn) onChange(drawn);
    onClose();
  }

  return (
    <BoundaryEditor
      history={history}
      projectId={projectId}
      sites={sites}
      action={
        <Button
          kind={drawn ? 'main' : 'outline'}
          label={drawn ? 'Keep this boundary' : 'Return to the form'}
          onPress={finish}
        />
      }
    />
  );
}
