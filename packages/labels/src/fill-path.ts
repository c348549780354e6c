import type { PathCommand } from 'opentype.js';
import { fillRectangle, type Bitmap, type Point } from './bitmap';

const SEGMENTS_PER_CURVE = 4;

/** The point at which an edge crosses the center line of a row. */
interface Crossing {
  x: number;
  /** 1 for a downward edge, and -1 for an upward edge. */
  direction: number;
}

function flattenCurve(start: Point, control: Point, end: Point): Point[] {
  return Array.from({ length: SEGMENTS_PER_CURVE }, (_, index) => {
    const t = (index + 1) / SEGMENTS_PER_CURVE;
    return {
      x: (1 - t) ** 2 * start.x + 2 * (1 - t) * t * control.x + t ** 2 * end.x,
      y: (1 - t) ** 2 * start.y + 2 * (1 - t) * t * control.y + t ** 2 * end.y,
    };
  });
}

/** Returns one polygon per contour. A TrueType outline has only lines and quadratic curves. */
function flattenPath(commands: PathCommand[]): Point[][] {
  const polygons: Point[][] = [];
  let polygon: Point[] = [];
  for (const command of commands) {
    if (command.type === 'M') {
      polygon = [command];
      polygons.push(polygon);
    } else if (command.type === 'L') {
      polygon.push(command);
    } else if (command.type === 'Q') {
      const control = { x: command.x1, y: command.y1 };
      polygon.push(...flattenCurve(polygon.at(-1) ?? control, control, command));
    }
  }
  return polygons;
}

function findCrossingsByRow(polygons: Point[][]): Map<number, Crossing[]> {
  const crossingsByRow = new Map<number, Crossing[]>();
  for (const polygon of polygons) {
    polygon.forEach((end, index) => {
      const start = polygon.at(index - 1) ?? end;
      const endRow = Math.round(Math.max(start.y, end.y));
      for (let row = Math.round(Math.min(start.y, end.y)); row < endRow; row++) {
        const x = start.x + ((row + 0.5 - start.y) / (end.y - start.y)) * (end.x - start.x);
        const crossings = crossingsByRow.get(row) ?? [];
        crossings.push({ x, direction: Math.sign(end.y - start.y) });
        crossingsByRow.set(row, crossings);
      }
    });
  }
  return crossingsByRow;
}

/** A scanline fill: a dot is black if the path's winding number at its center is nonzero. */
export function fillPath(bitmap: Bitmap, commands: PathCommand[]): void {
  findCrossingsByRow(flattenPath(commands)).forEach((crossings, y) => {
    let windingNumber = 0;
    let startX = 0;
    for (const crossing of crossings.sort((left, right) => left.x - right.x)) {
      const endX = Math.round(crossing.x);
      if (windingNumber !== 0) {
        fillRectangle(bitmap, { x: startX, y, width: endX - startX, height: 1 });
      }
      windingNumber += crossing.direction;
      startX = endX;
    }
  });
}
