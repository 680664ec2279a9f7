import { useState } from 'react';
import surveyLimits from '../../generated/surveyLimits.json';
import { useAdapters } from '../../hooks/useAdapters';
import type { GestureMessage } from '../../models/map/mapProtocol';
import { applySiteChanges } from '../../models/site/siteChanges';
import type { Position } from '../../types/api';
import { useDraft, useUpdateDraft } from '../wizard/useDraft';

export interface PolygonEditor {
  /** The polygon during a drag, which is stored only when the point is dropped. */
  draggedPolygon: Position[] | null;
  selectedPointIndex: number | null;
  canUndo: boolean;
  handleGesture: (message: GestureMessage) => void;
  replacePoints: (points: Position[]) => void;
  removeSelectedPoint: () => void;
  undoEdit: () => void;
}

function movePoint(points: Position[], movedIndex: number, position: Position): Position[] {
  return points.map((point, index) => (index === movedIndex ? position : point));
}

/** Edits the draft's polygon, with an undo history. */
export function usePolygonEditor(): PolygonEditor {
  const { haptics } = useAdapters();
  const polygon = useDraft((draft) => draft.site.polygon);
  const updateDraft = useUpdateDraft();
  const [undoStack, setUndoStack] = useState<Position[][]>([]);
  const [selectedPointIndex, setSelectedPointIndex] = useState<number | null>(null);
  const [draggedPolygon, setDraggedPolygon] = useState<Position[] | null>(null);

  // Reads the points from the store, since two messages can arrive between renders.
  function storePoints(getPoints: (points: Position[]) => Position[]): void {
    updateDraft(({ site }) => ({
      site: applySiteChanges(site, { polygon: getPoints(site.polygon) }),
    }));
    setSelectedPointIndex(null);
    setDraggedPolygon(null);
    haptics.playFeedback('tap');
  }

  function editPoints(getPoints: (points: Position[]) => Position[]): void {
    storePoints((points) => {
      const editedPoints = getPoints(points);
      if (editedPoints.length > surveyLimits.maxPolygonPointCount) {
        return points;
      }
      setUndoStack((stack) => [...stack, points]);
      return editedPoints;
    });
  }

  function handleGesture(message: GestureMessage): void {
    switch (message.type) {
      case 'pointAdded':
        return editPoints((points) => [...points, message.position]);
      case 'pointInserted':
        return editPoints((points) => [
          ...points.slice(0, message.index),
          message.position,
          ...points.slice(message.index),
        ]);
      case 'pointSelected':
        return setSelectedPointIndex(message.index === selectedPointIndex ? null : message.index);
      case 'pointDragged':
        return setDraggedPolygon(movePoint(polygon, message.index, message.position));
      case 'pointDropped':
        return editPoints((points) => movePoint(points, message.index, message.position));
    }
  }

  return {
    draggedPolygon,
    selectedPointIndex,
    canUndo: undoStack.length > 0,
    handleGesture,
    replacePoints: (points) => editPoints(() => points),
    removeSelectedPoint: () =>
      editPoints((points) => points.filter((_, index) => index !== selectedPointIndex)),
    undoEdit: () => {
      storePoints((points) => undoStack.at(-1) ?? points);
      setUndoStack(undoStack.slice(0, -1));
    },
  };
}
