import { countVertices } from '@debris/core/places/boundary';
import { cornersOf } from '@debris/core/places/boundary-corners';
import { shapeBoundary } from '@debris/core/places/boundary-shapes';
import type { Point } from '@debris/core/places/point';
import type { Site } from '@debris/core/setup/rows';
import FileUp from 'lucide-react-native/icons/file-up';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Move from 'lucide-react-native/icons/move';
import PenTool from 'lucide-react-native/icons/pen-tool';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import Undo from 'lucide-react-native/icons/undo-2';
import X from 'lucide-react-native/icons/x';
import { useMemo, useState, type ReactNode } from 'react';
import { Button } from '../../kit/button';
import { Columns } from '../../kit/layout';
import { Screen } from '../../kit/screen';
import { Text } from '../../kit/text';
import { colors } from '../../kit/theme';
import { boundsOf } from '../../map/bounds';
import type { MapMarker } from '../../map/map-provider';
import { siteMarker } from '../../map/markers';
import { ProjectMap } from '../../map/project-map';
import { counted } from '../../kit/counted';
import { useLocate } from '../use-locate';
import { describeBoundary } from './describe-boundary';
import {
  afterTap,
  shapeOfSketch,
  viewing,
  withCornerAfter,
  withoutCorner,
  withShape,
  type Draft,
} from './draft';
import { ShapeButtons } from './shape-buttons';
import { Tool, ToolBar } from './tool-bar';
import { useBoundaryImport } from './use-boundary-import';
import type { DraftHistory } from './use-draft-history';

/** More handles than this would hide the line. A tap still finds the nearest corner. */
const MOST_HANDLES = 150;
const HANDLE = { fill: colors.sheet, stroke: colors.blue, radius: 6 };
const HELD = { fill: colors.amber, stroke: colors.ink, radius: 10 };

function handlesOf(draft: Draft): MapMarker[] {
  const at = (points: Point[]) =>
    points.map(({ lat, lng }, index) => ({ id: `corner-${index}`, lat, lng, ...HANDLE }));
  if (draft.tool !== 'corners') return draft.tool === 'draw' ? at(draft.sketch) : [];
  const { boundary, held } = draft;
  return [
    ...(countVertices(boundary.coordinates) > MOST_HANDLES ? [] : at(cornersOf(boundary))),
    ...(held ? [{ id: 'held', lat: held.lat, lng: held.lng, ...HELD }] : []),
  ];
}

function hintFor(draft: Draft): string {
  if (draft.tool === 'draw') return 'Tap the map at each corner, in order.';
  if (draft.tool === 'corners')
    return draft.held ? 'Tap where this corner belongs.' : 'Tap a corner to pick it up.';
  return draft.boundary
    ? 'To leave out a city, import or draw it, then choose Cut out.'
    : 'Import GeoJSON, KML or a zipped shapefile, or draw on the map.';
}

interface Props {
  history: DraftHistory;
  projectId: string | null;
  sites: Site[];
  /** Docked while no tool is in use. */
  action: ReactNode;
}

export function BoundaryEditor({ history, projectId, sites, action }: Props) {
  const { draft, change } = history;
  const { boundary } = draft;
  const [bounds, setBounds] = useState(() => boundsOf(boundary ? [] : sites, boundary));
  const summary = useMemo(
    () => (boundary ? describeBoundary(boundary) : 'No boundary yet'),
    [boundary],
  );
  const locate = useLocate();
  const importer = useBoundaryImport({
    projectId,
    boundary,
    onImported(imported) {
      change(viewing(imported));
      setBounds(boundsOf([], imported));
    },
  });
  const sketch = draft.tool === 'draw' ? draft.sketch : [];
  const held = draft.tool === 'corners' ? draft.held : null;

  async function showMyPosition() {
    const here = await locate({ exact: false });
    if (here) setBounds(boundsOf([here]));
  }

  const actions: Record<Draft['tool'], ReactNode> = {
    view: action,
    draw: (
      <ShapeButtons
        hasBoundary={boundary !== null}
        disabled={sketch.length < 3}
        onUse={(use) => change(viewing(withShape(boundary, shapeOfSketch(sketch), use)))}
      />
    ),
    // Moved corners may have made edges cross.
    corners: (
      <Button
        kind="main"
        label="Done"
        onPress={() => change(viewing(boundary && shapeBoundary(boundary.coordinates)))}
      />
    ),
  };

  return (
    <Screen
      scroll={false}
      width="full"
      action={
        <Columns gap="s">
          <>
            <Text kind="strong">
              {draft.tool === 'draw' ? counted(sketch.length, 'corner') : summary}
            </Text>
            <Text kind="hint">{hintFor(draft)}</Text>
          </>
          {actions[draft.tool]}
        </Columns>
      }
    >
      <ToolBar>
        {draft.tool === 'view' && (
          <>
            <Tool label="Import" icon={FileUp} onPress={importer.start} />
            <Tool
              label="Draw"
              icon={PenTool}
              onPress={() => change({ tool: 'draw', boundary, sketch: [] })}
            />
            <Tool
              label="Corners"
              icon={Move}
              disabled={!boundary}
              onPress={() => boundary && change({ tool: 'corners', boundary, held: null })}
            />
          </>
        )}
        {draft.tool === 'draw' && (
          <>
            <Tool label="Cancel" icon={X} onPress={() => change(viewing(boundary))} />
            <Tool label="My position" icon={LocateFixed} onPress={showMyPosition} />
          </>
        )}
        {draft.tool === 'corners' && (
          <>
            <Tool
              label="Add corner"
              icon={Plus}
              disabled={!held}
              onPress={() => held && change(withCornerAfter(draft.boundary, held))}
            />
            <Tool
              label="Remove corner"
              icon={Trash}
              disabled={!held}
              onPress={() => held && change(withoutCorner(draft.boundary, held))}
            />
          </>
        )}
        <Tool label="Undo" icon={Undo} disabled={!history.canUndo} onPress={history.undo} />
      </ToolBar>
      <ProjectMap
        label="Boundary map"
        boundary={boundary}
        bounds={bounds}
        markers={[...sites.map(siteMarker), ...handlesOf(draft)]}
        lines={
          sketch.length > 1
            ? [{ points: [...sketch, ...sketch.slice(0, 1)], color: colors.ink }]
            : []
        }
        onPress={draft.tool === 'view' ? undefined : (point) => change(afterTap(draft, point))}
      />
      {importer.sheet}
    </Screen>
  );
}
