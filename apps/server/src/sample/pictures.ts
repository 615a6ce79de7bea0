import sharp from 'sharp';

export type Palette = [wall: string, light: string, floor: string, mat: string];

const [WIDTH, HEIGHT, HORIZON, BAY] = [1200, 675, 470, 300];

/** Which colour of the palette a point has, in a room with arched windows and a mat below each. */
function shadeAt(x: number, y: number): 0 | 1 | 2 | 3 {
  const fromCentre = Math.abs((x % BAY) - BAY / 2);
  if (y >= HORIZON) return Math.hypot(Math.max(0, fromCentre - 80), y - 570) < 22 ? 3 : 2;
  const inArch = y < 410 && Math.hypot(fromCentre, Math.min(0, y - 200)) < 95;
  const onFrame = fromCentre < 4 || Math.abs(y - 250) < 4;
  return inArch && !onFrame ? 1 : 0;
}

export function drawPicture(palette: Palette): Promise<Buffer> {
  const colours = palette.map((colour) => parseInt(colour.slice(1), 16));
  const pixels = Buffer.alloc(WIDTH * HEIGHT * 3);
  for (let point = 0; point < WIDTH * HEIGHT; point += 1) {
    pixels.writeUIntBE(colours[shadeAt(point % WIDTH, Math.floor(point / WIDTH))] ?? 0, point * 3, 3);
  }
  return sharp(pixels, { raw: { width: WIDTH, height: HEIGHT, channels: 3 } })
    .blur(0.8)
    .webp()
    .toBuffer();
}
