import { createCanvas, type Canvas, type SKRSContext2D } from '@napi-rs/canvas';

export interface Scene {
  /** From the top down to the horizon. */
  sky: string[];
  sun: { x: number; y: number; colour: string };
  /** From the farthest to the nearest. */
  ridges: string[];
  /** 0 for rolling hills, 1 for peaks. */
  roughness: number;
  seed: number;
  pines?: boolean;
  lake?: boolean;
  stars?: boolean;
}

const scene = (
  seed: number,
  sky: string,
  sun: [number, number, string],
  ridges: string,
  roughness: number,
  extras: Partial<Scene> = {},
): Scene => ({
  seed,
  sky: sky.split(' '),
  sun: { x: sun[0], y: sun[1], colour: sun[2] },
  ridges: ridges.split(' '),
  roughness,
  ...extras,
});

export const SCENES = {
  'alpine-dawn': scene(
    3,
    '#46508f #d98ba3 #ffd9a8',
    [0.68, 0.33, '#fff4d6'],
    '#c58fa8 #96729c #65578a #3d3d6b #1f2347',
    1,
    { pines: true },
  ),
  'autumn-hills': scene(
    8,
    '#79aebd #e9e0c0 #fbd9a0',
    [0.3, 0.27, '#fffbe8'],
    '#e6b980 #dd9550 #c46a32 #924224 #55261a',
    0.2,
    { pines: true },
  ),
  'blue-ridges': scene(
    14,
    '#6ea8dc #bcdcf2 #f3f7f5',
    [0.76, 0.2, '#ffffff'],
    '#b1cee6 #85add2 #5b88b7 #386193 #1c3a63',
    0.6,
  ),
  'desert-dunes': scene(
    21,
    '#3f8fa8 #f0cf9f #ffb877',
    [0.42, 0.32, '#fff7dc'],
    '#f2b277 #e8985a #d57a43 #b35a33 #7f3b27',
    0,
  ),
  'lake-at-dusk': scene(27, '#2b2a5e #b4527d #ffab6b', [0.52, 0.37, '#ffe7b0'], '#b85f80 #74406f #382651', 0.8, {
    lake: true,
  }),
  'moonlit-pines': scene(
    35,
    '#070d24 #16305a #3d6a8c',
    [0.28, 0.2, '#f2f4e6'],
    '#335b7e #244767 #18334f #0e2238 #06111f',
    0.7,
    { pines: true, stars: true },
  ),
  'spring-valley': scene(
    41,
    '#5db2e6 #b9e4f2 #f6f8dc',
    [0.2, 0.22, '#fffde9'],
    '#a9d3c0 #86c28f #5fab63 #3b8a4c #1d5a38',
    0.25,
    { pines: true },
  ),
  'winter-peaks': scene(
    52,
    '#35599a #93b4dc #fde3d8',
    [0.8, 0.28, '#fff6ec'],
    '#ffffff #d3dff2 #9db4d8 #6482b2 #2b426b',
    1,
    { pines: true },
  ),
  'old-harbour': scene(60, '#35707a #a9c9b4 #f6e3b0', [0.33, 0.33, '#fffae0'], '#8fb3a2 #55867f #27515a', 0.4, {
    lake: true,
  }),
};

const SHORE = 0.66;

/** A repeatable number from 0 to 1. */
function scatter(n: number): number {
  const wave = Math.sin(n * 127.1) * 43758.5453;
  return wave - Math.floor(wave);
}

function relief(x: number, seed: number, roughness: number): number {
  let height = 0;
  for (let octave = 0; octave < 5; octave++) {
    const at = x * 2.1 ** octave;
    const [cell, part] = [Math.floor(at), at - Math.floor(at)];
    const blend = part * roughness + part * part * (3 - 2 * part) * (1 - roughness);
    const corner = (n: number): number => scatter(n + seed * 31 + octave * 17) - 0.5;
    height += (corner(cell) * (1 - blend) + corner(cell + 1) * blend) * (0.12 + 0.34 * roughness) ** octave;
  }
  return height;
}

function drawSky(pen: SKRSContext2D, { sky, sun, stars }: Scene, width: number, height: number): void {
  const wash = pen.createLinearGradient(0, 0, 0, height * 0.52);
  sky.forEach((colour, index) => wash.addColorStop(index / (sky.length - 1), colour));
  pen.fillStyle = wash;
  pen.fillRect(0, 0, width, height);
  for (let star = 1; stars && star < 220; star++) {
    pen.fillStyle = `rgba(255,255,255,${scatter(star + 0.7).toFixed(2)})`;
    pen.fillRect(scatter(star) * width, scatter(star + 0.3) * height * 0.45, height / 450, height / 450);
  }
  const [x, y] = [sun.x * width, sun.y * height];
  const glow = pen.createRadialGradient(x, y, 0, x, y, height * 0.4);
  for (const [stop, alpha] of [
    [0.13, 'ff'],
    [0.135, '66'],
    [0.45, '1c'],
    [1, '00'],
  ] as const)
    glow.addColorStop(stop, sun.colour + alpha);
  pen.fillStyle = glow;
  pen.fillRect(0, 0, width, height);
}

function drawPine(pen: SKRSContext2D, x: number, ground: number, size: number): void {
  pen.beginPath();
  for (let tier = 0; tier < 4; tier++) {
    const [top, spread] = [ground - size * (1 - tier * 0.2), size * (0.11 + tier * 0.05)];
    pen.moveTo(x, top);
    pen.lineTo(x + spread, top + size * (0.3 + tier * 0.07));
    pen.lineTo(x - spread, top + size * (0.3 + tier * 0.07));
  }
  pen.fill();
}

function drawLake(canvas: Canvas, { ridges }: Scene): void {
  const { width, height } = canvas;
  const pen = canvas.getContext('2d');
  const shore = Math.round(height * SHORE);
  for (let depth = 0; depth < height - shore; depth++) {
    const ripple = Math.sin(depth * 0.6 + scatter(depth) * 3) * depth * 0.03;
    const row = pen.getImageData(0, Math.max(0, shore - 1 - Math.round(depth * 1.5)), width, 1);
    for (const x of [0, ripple]) pen.putImageData(row, x, shore + depth);
  }
  pen.fillStyle = `${ridges.at(-1)}44`;
  pen.fillRect(0, shore, width, height);
}

/** `travel` moves the viewpoint sideways, near ridges faster than far ones. */
export function paintLandscape(pen: SKRSContext2D, view: Scene, width: number, height: number, travel = 0): void {
  drawSky(pen, view, width, height);
  view.ridges.forEach((colour, layer) => {
    const shift = travel * height * (layer + 1) ** 1.5;
    const roughness = view.roughness * (1 - layer * 0.16);
    const ground = (x: number): number =>
      height *
      (0.46 +
        layer * 0.1 +
        relief(((x + shift) / height) * (3 - layer * 0.35), view.seed + layer, roughness) * (0.2 - layer * 0.02));
    pen.fillStyle = colour;
    pen.beginPath();
    pen.moveTo(0, height);
    for (let x = 0; x <= width + 2; x += 2) pen.lineTo(x, ground(x));
    pen.lineTo(width + 2, height);
    pen.fill();

    const size = height * 0.05 * (layer - 2) ** 1.5;
    const gap = size * 0.3;
    for (let tree = Math.floor(shift / gap) - 3; view.pines && layer > 2 && tree * gap < shift + width + size; tree++) {
      const x = (tree + scatter(tree)) * gap - shift;
      if (relief(tree / 7, view.seed + layer, 0) > 0)
        drawPine(pen, x, ground(x), size * (0.6 + scatter(tree + 0.5) * 0.7));
    }
  });
}

export function drawLandscape(view: Scene, width: number, height: number, travel = 0): Canvas {
  const canvas = createCanvas(width, height);
  paintLandscape(canvas.getContext('2d'), view, width, height, travel);
  if (view.lake) drawLake(canvas, view);
  return canvas;
}
