import type { Coordinates } from '@garaa/domain/common/geo';
import { useRef, useState, type DOMAttributes, type MouseEvent } from 'react';
import { getScale, projectCoordinates, type Point } from './projection';

export const MAX_ZOOM = 17;
const MIN_ZOOM = 3;
const WHEEL_PX_PER_ZOOM_LEVEL = 200;
const MAX_CLICK_DISTANCE_PX = 4;

/** The centre of the view, in map units. */
interface Camera extends Point {
  zoom: number;
}

interface CameraControls {
  camera: Camera;
  setCamera: (camera: Camera) => void;
  /** The map point under the pointer. */
  getEventPoint: (event: MouseEvent) => Point;
  gestureHandlers: DOMAttributes<Element>;
}

/** A camera that follows `center` and `zoom`, drags and the wheel. */
export function useCamera(center: Coordinates, zoom: number): CameraControls {
  const targetKey = `${center.lat},${center.lng},${zoom}`;
  const target = { ...projectCoordinates(center), zoom };
  const [state, setState] = useState({ targetKey, camera: target });
  if (state.targetKey !== targetKey) setState({ targetKey, camera: target });
  const { camera } = state;
  const setCamera = (nextCamera: Camera): void => setState({ targetKey, camera: nextCamera });
  const drag = useRef({ clientX: 0, clientY: 0, camera, hasMoved: false });
  const scale = getScale(camera.zoom);

  function getEventPoint(event: MouseEvent): Point {
    const { left, top, width, height } = event.currentTarget.getBoundingClientRect();
    return {
      x: camera.x + (event.clientX - left - width / 2) / scale,
      y: camera.y + (event.clientY - top - height / 2) / scale,
    };
  }

  const gestureHandlers: DOMAttributes<Element> = {
    onPointerDown({ clientX, clientY }) {
      drag.current = { clientX, clientY, camera, hasMoved: false };
    },
    onPointerMove(event) {
      if (event.buttons === 0) return;
      const start = drag.current;
      const deltaX = event.clientX - start.clientX;
      const deltaY = event.clientY - start.clientY;
      start.hasMoved ||= Math.hypot(deltaX, deltaY) > MAX_CLICK_DISTANCE_PX;
      if (!start.hasMoved) return;
      event.currentTarget.setPointerCapture(event.pointerId);
      const { x, y } = start.camera;
      setCamera({ zoom: camera.zoom, x: x - deltaX / scale, y: y - deltaY / scale });
    },
    onClickCapture(event) {
      if (drag.current.hasMoved) event.stopPropagation();
    },
    onWheel(event) {
      const requestedZoom = camera.zoom - event.deltaY / WHEEL_PX_PER_ZOOM_LEVEL;
      const nextZoom = Math.min(MAX_ZOOM, Math.max(MIN_ZOOM, requestedZoom));
      const anchor = getEventPoint(event);
      const ratio = scale / getScale(nextZoom);
      setCamera({
        zoom: nextZoom,
        x: anchor.x + (camera.x - anchor.x) * ratio,
        y: anchor.y + (camera.y - anchor.y) * ratio,
      });
    },
  };

  return { camera, setCamera, getEventPoint, gestureHandlers };
}
