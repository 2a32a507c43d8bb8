import { loadInterFont } from '../interFont';

/** Gradient stops from top to bottom; the last value colours the extruded edge. */
const COLORS = {
  blue: ['#2E9BFF', '#0066CC', '#003E80'],
  green: ['#34C759', '#15923A', '#0B5522'],
  orange: ['#FF9A1F', '#F05A0A', '#933200'],
  pink: ['#FF5C9E', '#E51E73', '#8C0C44'],
  purple: ['#9B72FF', '#6A35F0', '#3A1796'],
  red: ['#FF5A52', '#D70015', '#80000D'],
} as const;

export interface Lettering {
  text: string;
  color: keyof typeof COLORS;
}

const FONT = loadInterFont('900Black');
const FONT_OPTIONS = { letterSpacing: -0.02 };
const MAX_FONT_SIZE = 84;
const MAX_LINE_WIDTH = 256;
const MAX_SINGLE_LINE_LENGTH = 11;
const MAX_WRAPPED_FONT_SIZE = 54;
const LINE_HEIGHT_RATIO = 0.94;
const LAST_BASELINE = 268;
const TILT_DEGREES = -7;
const EXTRUSION_DEPTH = 3;

/** Wraps long text at its last space. */
export function splitLines(text: string): string[] {
  const spaceIndex = text.lastIndexOf(' ');
  if (text.length <= MAX_SINGLE_LINE_LENGTH || spaceIndex === -1) return [text];
  return [text.slice(0, spaceIndex), text.slice(spaceIndex + 1)];
}

function createPathData(text: string, centerX: number): string {
  const lines = splitLines(text);
  const fontSize = Math.min(
    lines.length > 1 ? MAX_WRAPPED_FONT_SIZE : MAX_FONT_SIZE,
    ...lines.map((line) => MAX_LINE_WIDTH / FONT.getAdvanceWidth(line, 1, FONT_OPTIONS)),
  );

  return lines
    .map((line, lineIndex) => {
      const left = centerX - FONT.getAdvanceWidth(line, fontSize, FONT_OPTIONS) / 2;
      const baseline =
        LAST_BASELINE - (lines.length - 1 - lineIndex) * fontSize * LINE_HEIGHT_RATIO;
      return FONT.getPath(line, left, baseline, fontSize, FONT_OPTIONS).toPathData(2);
    })
    .join('');
}

/** Returns a square SVG with the tilted text along its bottom edge. */
export function createLetteringSvg({ text, color }: Lettering, canvasSize: number): Buffer {
  const [topColor, bottomColor, edgeColor] = COLORS[color];
  const centerX = canvasSize / 2;

  return Buffer.from(`
    <svg xmlns="http://www.w3.org/2000/svg" width="${canvasSize}" height="${canvasSize}">
      <defs>
        <path id="text" d="${createPathData(text, centerX)}" stroke-linejoin="round"/>
        <linearGradient id="fill" x2="0" y2="1">
          <stop stop-color="${topColor}"/><stop offset="1" stop-color="${bottomColor}"/>
        </linearGradient>
      </defs>
      <g transform="rotate(${TILT_DEGREES} ${centerX} ${LAST_BASELINE})">
        <use href="#text" y="${EXTRUSION_DEPTH / 2}" stroke="white" stroke-width="17"/>
        <use href="#text" y="${EXTRUSION_DEPTH}" fill="${edgeColor}"/>
        <use href="#text" fill="url(#fill)"/>
      </g>
    </svg>`);
}
