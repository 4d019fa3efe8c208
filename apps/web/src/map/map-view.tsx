/// <reference types="expo/types" />
import type { Point } from '@debris/core/places/point';
import { Empty } from '@debris/ui/kit/states';
import {
  SOURCES,
  boundaryShapes,
  lineShapes,
  markerShapes,
  pressedMarkerId,
} from '@debris/ui/map/map-layers';
import type { MapViewProps } from '@debris/ui/map/map-provider';
import type { Feature } from 'geojson';
import 'maplibre-gl/dist/maplibre-gl.css';
import { useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { DrawnMap } from './draw-map';

export function MapView({ boundary, lines, markers, bounds, baseMapUrl, onPress }: MapViewProps) {
  const [container, setContainer] = useState<HTMLElement | null>(null);
  const [hasSize, setHasSize] = useState(false);
  const [map, setMap] = useState<DrawnMap | null>(null);
  const [failed, setFailed] = useState(false);
  const press = useEffectEvent((point: Point, inReach: Feature[]) =>
    onPress?.(point, pressedMarkerId(markers, inReach, point)),
  );

  useEffect(() => {
    // A screen beneath another has no size, and bounds cannot be fitted to it.
    if (!container || !hasSize) return;
    let drawn: DrawnMap | undefined;
    let wanted = true;
    import('./draw-map')
      .then(({ drawMap }) => {
        if (!wanted) return;
        drawn = drawMap(container, (point, inReach) => press(point, inReach));
        setMap(drawn);
      })
      .catch(() => setFailed(true));
    return () => {
      wanted = false;
      drawn?.remove();
    };
  }, [container, hasSize]);

  const [west, south, east, north] = bounds;
  useEffect(() => void map?.fit([west, south, east, north]), [map, west, south, east, north]);
  useEffect(() => void map?.setShapes(SOURCES.boundary, boundaryShapes(boundary)), [map, boundary]);
  useEffect(() => void map?.setShapes(SOURCES.lines, lineShapes(lines)), [map, lines]);
  useEffect(() => void map?.setShapes(SOURCES.markers, markerShapes(markers)), [map, markers]);
  useEffect(() => void map?.setBaseMap(baseMapUrl), [map, baseMapUrl]);

  return (
    <View
      style={styles.frame}
      onLayout={({ nativeEvent }) => nativeEvent.layout.height > 0 && setHasSize(true)}
    >
      {failed ? (
        <Empty
          drawing="map"
          title="The map could not be drawn"
          message="Reload the page, and check that this browser allows WebGL."
        />
      ) : (
        <div ref={setContainer} style={{ position: 'absolute', inset: 0 }} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1 } });
