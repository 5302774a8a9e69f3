/** Android's adaptive canvas. Launchers show only the middle 72 of its 108. */
const CANVAS = 108;
const SHOWN = 72;
const CENTRE = CANVAS / 2;
const INSET = (CANVAS - SHOWN) / 2;
const TILT = -14;

const OUTLINE =
  'M44.5 37H73a6 6 0 0 1 6 6V65a6 6 0 0 1 -6 6H44.5a7 7 0 0 1 -5.2 -2.3' +
  'L29.2 57.4a5 5 0 0 1 0 -6.8L39.3 39.3a7 7 0 0 1 5.2 -2.3Z';
const HOLE = 'M35.6 54a2.9 2.9 0 1 0 5.8 0a2.9 2.9 0 1 0 -5.8 0Z';

const bar = (left: number, top: number) =>
  `M${left} ${top}a2.7 2.7 0 0 1 5.4 0V61.6a2.7 2.7 0 0 1 -5.4 0Z`;

/** A price tag with a falling price history cut out of it. */
const TAG = OUTLINE + HOLE + bar(48.4, 46.4) + bar(57.4, 52) + bar(66.4, 57.6);

interface Plate {
  color: string;
  /** The corners' radius, as a share of the side. */
  rounding: number;
}

/** The tag as a square SVG of `pixels` a side, on `plate` or on nothing. */
export function tagSvg(pixels: number, color: string, plate?: Plate): string {
  const behind = plate
    ? `<rect x="${INSET}" y="${INSET}" width="${SHOWN}" height="${SHOWN}"
        rx="${plate.rounding * SHOWN}" fill="${plate.color}" />`
    : '';
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${pixels}" height="${pixels}"
      viewBox="${INSET} ${INSET} ${SHOWN} ${SHOWN}">
    ${behind}
    <path d="${TAG}" fill="${color}" fill-rule="evenodd"
      transform="rotate(${TILT} ${CENTRE} ${CENTRE})" />
  </svg>`;
}

/** The tag as an Android vector drawable, on the whole adaptive canvas. */
export function tagDrawable(color: string): string {
  return `<!-- Written by \`npm run icons\`. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="${CANVAS}dp"
    android:height="${CANVAS}dp"
    android:viewportWidth="${CANVAS}"
    android:viewportHeight="${CANVAS}">
    <group android:pivotX="${CENTRE}" android:pivotY="${CENTRE}" android:rotation="${TILT}">
        <path
            android:fillColor="${color}"
            android:fillType="evenOdd"
            android:pathData="${TAG}" />
    </group>
</vector>
`;
}
