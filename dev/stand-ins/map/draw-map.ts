import type { Point } from '@debris/core/places/point';
import type { MapViewProps } from '@debris/ui/map/map-provider';
import { toScreen, type Viewpoint } from './viewpoint';

export type Drawing = Pick<MapViewProps, 'boundary' | 'lines' | 'markers' | 'bounds'>;

const GROUND = '#F1F5F9';
const INSIDE = '#DDE8F6';
const OUTLINE = '#0B3B75';

export function drawMap(canvas: HTMLCanvasElement, view: Viewpoint, drawing: Drawing): void {
  canvas.width = view.width * devicePixelRatio;
  canvas.height = view.height * devicePixelRatio;
  const pen = canvas.getContext('2d')!;
  pen.scale(devicePixelRatio, devicePixelRatio);
  pen.fillStyle = GROUND;
  pen.fillRect(0, 0, view.width, view.height);
  pen.lineWidth = 2;
  pen.lineJoin = 'round';

  const trace = (points: Point[]) =>
    points.forEach((point, index) => {
      const { x, y } = toScreen(view, point);
      if (index === 0) pen.moveTo(x, y);
      else pen.lineTo(x, y);
    });
  const paint = (stroke: string, fill?: string) => {
    if (fill) {
      pen.fillStyle = fill;
      pen.fill('evenodd');
    }
    pen.strokeStyle = stroke;
    pen.stroke();
    pen.beginPath();
  };

  for (const ring of drawing.boundary?.coordinates.flat() ?? []) {
    trace(ring.map(([lng, lat]) => ({ lat, lng })));
  }
  paint(OUTLINE, INSIDE);
  for (const { points, color } of drawing.lines) {
    trace(points);
    paint(color);
  }
  for (const marker of drawing.markers) {
    const { x, y } = toScreen(view, marker);
    pen.arc(x, y, marker.radius, 0, 2 * Math.PI);
    paint(marker.stroke, marker.fill);
  }
}
