import type { Point } from '@debris/core/places/point';
import type { MapProvider, MapViewProps } from '@debris/ui/map/map-provider';
import { useEffect, useRef, useState, type MouseEvent, type PointerEvent } from 'react';
import { drawMap, type Drawing } from './draw-map';
import { fit, toPoint, toScreen, type Size, type Viewpoint } from './viewpoint';

/** How far a finger may slip, or miss a marker, in screen points. */
const SLACK = 8;

const drawn = new WeakMap<HTMLCanvasElement, { view: Viewpoint; drawing: Drawing }>();

function CanvasMap({ boundary, lines, markers, bounds, onPress }: MapViewProps) {
  const canvas = useRef<HTMLCanvasElement>(null);
  const dragged = useRef(0);
  const [{ width, height }, setSize] = useState<Size>({ width: 0, height: 0 });
  const [view, setView] = useState<Viewpoint | null>(null);
  const [west, south, east, north] = bounds;

  useEffect(() => {
    const observer = new ResizeObserver(([entry]) => {
      // A map on a hidden screen has no size, and keeps its view.
      if (entry?.contentRect.width) setSize(entry.contentRect);
    });
    observer.observe(canvas.current!);
    return () => observer.disconnect();
  }, []);

  useEffect(() => {
    if (width > 0) setView(fit([west, south, east, north], { width, height }));
  }, [west, south, east, north, width, height]);

  useEffect(() => {
    if (!view || !canvas.current) return;
    const drawing = { boundary, lines, markers, bounds };
    drawMap(canvas.current, view, drawing);
    drawn.set(canvas.current, { view, drawing });
  }, [view, boundary, lines, markers, bounds]);

  function pan({ buttons, movementX, movementY }: PointerEvent) {
    if (buttons === 0) return;
    dragged.current += Math.hypot(movementX, movementY);
    setView(
      (from) =>
        from && { ...from, centre: toPoint(from, width / 2 - movementX, height / 2 - movementY) },
    );
  }

  function press({ nativeEvent: { offsetX, offsetY } }: MouseEvent) {
    if (!view || dragged.current > SLACK) return;
    const [nearest] = markers
      .map((marker) => {
        const { x, y } = toScreen(view, marker);
        return { marker, distance: Math.hypot(x - offsetX, y - offsetY) };
      })
      .filter(({ marker, distance }) => distance <= marker.radius + SLACK)
      .reverse()
      .sort((a, b) => a.distance - b.distance);
    onPress?.(toPoint(view, offsetX, offsetY), nearest?.marker.id ?? null);
  }

  return (
    <canvas
      ref={canvas}
      role="img"
      aria-label="Map"
      style={{ position: 'absolute', width: '100%', height: '100%', touchAction: 'none' }}
      onPointerDown={() => (dragged.current = 0)}
      onPointerMove={pan}
      onClick={press}
      onWheel={({ deltaY }) =>
        setView((from) => from && { ...from, scale: from.scale * 2 ** (-deltaY / 400) })
      }
    />
  );
}

/** Draws the shapes on a plain canvas, with no base map. Drag pans and the wheel zooms. */
export const canvasMap: MapProvider = { baseMapUrl: null, View: CanvasMap };

/** The map that the user can see, for tests to read. */
export function visibleMap() {
  const canvas = [...document.querySelectorAll('canvas')].findLast(
    (each) => drawn.has(each) && each.checkVisibility() && !each.closest('[aria-hidden=true]'),
  );
  const map = canvas && drawn.get(canvas);
  if (!map) return null;
  return {
    drawing: map.drawing,
    /** Where a place is in the window. */
    locate(point: Point) {
      const { left, top } = canvas.getBoundingClientRect();
      const { x, y } = toScreen(map.view, point);
      return { x: left + x, y: top + y };
    },
  };
}
