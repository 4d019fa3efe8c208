import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useClient, usePorts } from '../app/client-context';
import { useBoundary } from '../app/use-data';
import { colors, sheet } from '../kit/theme';
import { boundsOf } from './bounds';
import type { MapViewProps } from './map-provider';

interface Props extends Partial<Omit<MapViewProps, 'baseMapUrl'>> {
  /** What it shows, for screen readers. */
  label: string;
  /** Without one it fills its parent. */
  height?: number;
  /** Laid over the map. */
  children?: ReactNode;
}

const NONE: never[] = [];

/** Unless told otherwise it draws the project's boundary, and opens on that and the markers. */
export function ProjectMap({ label, height, children, markers = NONE, ...view }: Props) {
  const { map } = usePorts();
  const online = useStore(useClient().sync.store, (sync) => sync.online);
  const ofProject = useBoundary();
  const { boundary = ofProject, lines = NONE, onPress } = view;
  // Markers that arrive later must not move the view from under the user's finger.
  const [firstMarkers] = useState(markers);
  const bounds = useMemo(
    () => view.bounds ?? boundsOf(firstMarkers, boundary),
    [view.bounds, firstMarkers, boundary],
  );
  return (
    <View
      role="group"
      aria-label={label}
      style={[styles.map, height ? [styles.framed, { height }] : styles.fill]}
    >
      <map.View
        boundary={boundary}
        lines={lines}
        markers={markers}
        bounds={bounds}
        baseMapUrl={online ? map.baseMapUrl : null}
        onPress={onPress}
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  map: { overflow: 'hidden', backgroundColor: colors.ground },
  framed: sheet,
  fill: { flex: 1 },
});
