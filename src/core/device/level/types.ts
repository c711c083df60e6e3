/** Along the screen's right, top and front. Its sign and unit differ between platforms. */
export interface Acceleration {
  readonly x: number;
  readonly y: number;
  readonly z: number;
}

export interface Level {
  /** Returns a function that unsubscribes. Without a sensor, `listener` is never called. */
  subscribe(listener: (acceleration: Acceleration) => void): () => void;
}
