import { type Bounds, intersectsBounds } from '../../drawing/bounds';
import { createLabel, getLabelBoxes, type StationLabel } from '../../drawing/labels';
import type { Station } from '../../survey/networkTypes';
import type { Sheet } from './sheetLayout';

export interface SheetLabel extends StationLabel {
  /** True if every position about the station was taken, so the label covers another. */
  isOverlapping: boolean;
}

const CELL_SIZE = 64;

/** Returns a key for each grid cell that `box` touches. */
function getCellKeys(box: Bounds, columnCount: number): number[] {
  const keys: number[] = [];
  for (let row = Math.floor(box.minY / CELL_SIZE); row * CELL_SIZE <= box.maxY; row++) {
    for (let column = Math.floor(box.minX / CELL_SIZE); column * CELL_SIZE <= box.maxX; column++) {
      keys.push(row * columnCount + column);
    }
  }
  return keys;
}

/** Labels every one of `stations`. A grid of the used boxes keeps the time linear in their count. */
export function layOutSheetLabels(stations: readonly Station[], sheet: Sheet): SheetLabel[] {
  const columnCount = Math.ceil(sheet.frame.width / CELL_SIZE);
  const boxesByCell = new Map<number, Bounds[]>();
  const isFree = (box: Bounds): boolean =>
    getCellKeys(box, columnCount).every(
      (key) => !boxesByCell.get(key)?.some((used) => intersectsBounds(box, used)),
    );

  return stations.map((station) => {
    const boxes = getLabelBoxes(station, sheet.content.view, sheet.frame);
    const freeBox = boxes.find(isFree);
    if (freeBox) {
      for (const key of getCellKeys(freeBox, columnCount)) {
        boxesByCell.set(key, [...(boxesByCell.get(key) ?? []), freeBox]);
      }
    }
    return { ...createLabel(station, freeBox ?? boxes[0]), isOverlapping: !freeBox };
  });
}
