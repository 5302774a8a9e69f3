export interface Extent {
  width: number;
  height: number;
}

/** `x` and `y` are the top left corner; `y` grows downwards. */
export interface Rect extends Extent {
  x: number;
  y: number;
}

/** A rectangle around text, in the photo's pixels. `width` runs along it. */
export interface Box extends Rect {
  /** Radians it is then turned clockwise about its centre. Absent when level. */
  angle?: number;
}
