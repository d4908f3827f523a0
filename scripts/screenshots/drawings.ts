import type { PictureFile } from '@/tests/browser/support/actions';

function drawing(ground: string, shapes: string): PictureFile {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="900" height="900" viewBox="-50 -50 100 100">
    <rect x="-50" y="-50" width="100" height="100" fill="${ground}"/>${shapes}</svg>`;
  return { name: 'drawing.svg', mimeType: 'image/svg+xml', buffer: Buffer.from(svg) };
}

const repeat = (count: number, shape: (at: number) => string): string =>
  Array.from({ length: count }, (_, at) => shape(at)).join('');

export const BOARDS = drawing(
  '#5d6660',
  `<g transform="rotate(-58)">${repeat(
    3,
    (board) => `<g transform="translate(${board * 9 - 52} ${board * 23 - 33})">
      <rect width="110" height="20" fill="#e3c18d"/>
      ${repeat(4, (line) => `<path d="M0 ${3 + line * 4.5}q30 -3 55 0t55 0" fill="none" stroke="#c79c5e" stroke-width=".7"/>`)}
      <ellipse cx="${30 + board * 14}" cy="10" rx="3.5" ry="2" fill="#9c6f38"/></g>`,
  )}</g>`,
);

export const SCREW = drawing(
  '#27413c',
  `<g transform="rotate(-35)" fill="#d8ac4e">
    <path d="M-14 -38h28v3l-9 9v50l-5 16l-5 -16v-50l-9 -9z"/>
    <rect x="-2.5" y="-38" width="5" height="4" fill="#8a6a24"/>
    ${repeat(8, (turn) => `<path d="M-8 ${turn * 5 - 11}l16 -4v2l-16 4z" fill="#f3d98b"/>`)}</g>`,
);

export const PAINT = drawing(
  '#e4ded2',
  `<path d="M-26 -22v48a26 7 0 0 0 52 0v-48z" fill="#aab0b4"/>
   <path d="M-26 -8a26 7 0 0 0 52 0v26a26 7 0 0 1 -52 0z" fill="#8c3b2e"/>
   <ellipse cy="-22" rx="26" ry="7" fill="#d2d6d9"/><ellipse cy="-22" rx="21" ry="5" fill="#8c3b2e"/>`,
);
