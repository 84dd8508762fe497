import type { Shot, Vector } from './types';
import type { ReductionOptions } from './vectors';

/** A named station. Its position (metres from the origin) is meaningful only if `isConnected`. */
export interface Station extends Vector {
  name: string;
  /** Index in `Network.stations`. */
  index: number;
  isConnected: boolean;
  /** Every leg that touches the station, in entry order. */
  legs: Leg[];
  /** The tree leg through which the walk reached the station; null at the origin. */
  incomingLeg: Leg | null;
  parent: Station | null;
  /** Number of tree legs between the station and the origin. */
  treeDepth: number;
  /** Horizontal coordinate in the extended elevation, in metres. */
  extendedX: number;
  /** Direction that the legs beyond the station inherit in the elevation: 1 right, -1 left. */
  extendSign: 1 | -1;
}

/** All shots between two stations. `from` and `to` follow the first of them. */
export interface Leg {
  from: Station;
  to: Station;
  shots: Shot[];
  /** Mean displacement from `from` to `to`, in metres. */
  vector: Vector;
  lengthMetres: number;
  /** True if the two stations were already joined when the leg was entered. */
  isClosing: boolean;
}

/** Everything derived from a survey's shots. Treat it as read-only: it is cached and shared. */
export interface Network {
  options: ReductionOptions;
  /** All stations, in order of first appearance. */
  stations: Station[];
  stationsByName: Map<string, Station>;
  /** Stations reached from the origin. A parent precedes its children. */
  connectedStations: Station[];
  /** All legs, disconnected ones included, in entry order. */
  legs: Leg[];
  /** The connected legs outside the spanning tree, in entry order. Each defines one loop. */
  closingLegs: Leg[];
  /** Splay shots by `Station.index`; undefined for a station that has none. */
  splaysByStation: (Shot[] | undefined)[];
}
