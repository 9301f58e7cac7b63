export type Coordinates = { latitude: number; longitude: number };

/** `zoom` is MapLibre's: the world is 512 × 2^zoom points wide. */
export type MapCamera = { center: [longitude: number, latitude: number]; zoom: number };

/** The base map fills its parent and takes no gestures. The app draws the pins over it. */
export type CaseMapProps = {
  camera: MapCamera;
  /** Called when the tiles or the renderer fail to load. */
  onError: () => void;
};
