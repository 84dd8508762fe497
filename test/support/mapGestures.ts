import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { PATH_UNITS_PER_POINT } from '../../src/drawing/pathBuilder';
import type { Point } from '../../src/survey/types';
import { advanceTime, MAP_SIZE } from './renderApp';

/** The `eventType` of gesture-handler's touch events. The library does not export these. */
const TOUCH_EVENT_TYPES = { down: 1, move: 2, up: 3, cancel: 4 };

/** `numberOfTouches` counts the fingers that are down after the event. */
export function createTouchEvent(
  type: keyof typeof TOUCH_EVENT_TYPES,
  point: Point,
  numberOfTouches = 1,
) {
  return { eventType: TOUCH_EVENT_TYPES[type], changedTouches: [point], numberOfTouches };
}

/** Returns the events of a finger that lands and moves along `path`: its touches, and its pan. */
export function createDragEvents(path: readonly Point[]) {
  return [
    createTouchEvent('down', path[0]),
    ...path
      .slice(1)
      .flatMap((point) => [
        createTouchEvent('move', point),
        { translationX: point.x - path[0].x, translationY: point.y - path[0].y },
      ]),
  ];
}

/** Runs one whole gesture, from its beginning through `events` to its end. */
export async function fireGesture(testId: string, events: object[]) {
  await act(() => fireGestureHandler(getByGestureTestId(testId), events));
  await advanceTime(100);
}

export function firePan(events: object[]) {
  return fireGesture('map-pan', [{ translationX: 0, translationY: 0 }, ...events]);
}

/** Sends updates of the pan and does not end it, which `fireGestureHandler` always does. */
export async function fireUnfinishedPan(events: object[]) {
  const { handlerTag } = getByGestureTestId('map-pan');
  for (const event of events) {
    await act(() =>
      DeviceEventEmitter.emit('onGestureHandlerEvent', {
        handlerTag,
        state: State.ACTIVE,
        ...event,
      }),
    );
  }
  await advanceTime(100);
}

/** Moves one finger along `path`, in points from the map's top-left corner, and lifts it. */
export function trace(path: readonly Point[]) {
  return firePan([...createDragEvents(path), createTouchEvent('up', path.at(-1)!, 0)]);
}

export function pinch({ x, y }: Point, scale: number) {
  const focus = { focalX: x, focalY: y };
  return fireGesture('map-pinch', [
    { ...focus, scale: 1 },
    { ...focus, scale },
  ]);
}

/** Returns the nodes of a map path such as `map-walls`, in points from the map's top-left corner. */
export function getPathPoints(testId: string): Point[] {
  const { bbWidth, bbHeight } = screen.getByTestId('map-scene').props;
  const commands: string[] = screen.queryByTestId(testId)?.props.d.match(/[MLC][-\d ]+/g) ?? [];
  return commands.map((command) => {
    const [x, y] = command.slice(1).split(' ').slice(-2).map(Number);
    return {
      x: x / PATH_UNITS_PER_POINT - (bbWidth - MAP_SIZE.width) / 2,
      y: y / PATH_UNITS_PER_POINT - (bbHeight - MAP_SIZE.height) / 2,
    };
  });
}

export function getStationSpacing() {
  const [first, second] = getPathPoints('map-stations');
  return second.x - first.x;
}
