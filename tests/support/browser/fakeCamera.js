import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import bwipjs from 'bwip-js';

import { scratchFolder } from './cleanUp.js';

const WIDTH = 960;
const HEIGHT = 720;
const PAPER = 225;
const INK = 30;
const NO_COLOUR = 128;
const MODULE_PIXELS = 3;
const LABEL_PITCH = 136;
const HEADER = `YUV4MPEG2 W${WIDTH} H${HEIGHT} F15:1 Ip A1:1 C420jpeg\nFRAME\n`;
const GROUP_SEPARATOR = '\x1d';

const ENCODERS = {
  'ean-13': 'ean13',
  'ean-8': 'ean8',
  'upc-a': 'upca',
  'upc-e': 'upce',
  'code-128': 'code128',
  'qr-code': 'qrcode',
  'data-matrix': 'datamatrix',
};

const guessFormat = value => {
  if (value.includes(GROUP_SEPARATOR)) return 'data-matrix';
  return /^\d{13}$/.test(value) ? 'ean-13' : 'code-128';
};

/** A symbol's dark modules as rectangles, with its size. */
const encode = code => {
  const { value, format = guessFormat(value) } = typeof code === 'string' ? { value: code } : code;
  // GS1 symbols write each separator, and their own opening mark, as FNC1.
  const isGs1 = value.includes(GROUP_SEPARATOR);
  const text = value.replaceAll(GROUP_SEPARATOR, '^FNC1');
  const [{ sbs, pixs, pixx, pixy }] = bwipjs.raw(ENCODERS[format], text, { parsefnc: isGs1 });
  if (pixs) {
    const size = 2;
    const boxes = [...pixs].flatMap((isDark, at) =>
      isDark ? [[(at % pixx) * size, Math.floor(at / pixx) * size, size, size]] : []
    );
    return { boxes, width: pixx * size, height: pixy * size };
  }
  const height = 40;
  const boxes = [];
  let width = 0;
  [...sbs].forEach((stripe, at) => {
    if (at % 2 === 0) boxes.push([width, 0, stripe, height]);
    width += stripe;
  });
  return { boxes, width, height };
};

const drawFrame = (codes, middle = HEIGHT / 2) => {
  const frame = Buffer.alloc(WIDTH * HEIGHT * 1.5, NO_COLOUR).fill(PAPER, 0, WIDTH * HEIGHT);
  codes.map(encode).forEach(({ boxes, width, height }, at) => {
    const left = Math.floor((WIDTH - width * MODULE_PIXELS) / 2);
    const offset = LABEL_PITCH * (at - (codes.length - 1) / 2);
    const top = Math.floor(middle + offset - (height * MODULE_PIXELS) / 2);
    if (left < 0 || top < 0) throw new Error('These codes do not fit in one frame');
    for (const [x, y, w, h] of boxes.map(box => box.map(n => n * MODULE_PIXELS))) {
      for (let row = top + y; row < top + y + h; row += 1) {
        frame.fill(INK, row * WIDTH + left + x, row * WIDTH + left + x + w);
      }
    }
  });
  return Buffer.concat([Buffer.from(HEADER), frame]);
};

/**
 * What lies before Chromium's fake camera. It is a film of one frame, which Chromium reads again
 * for each frame that it shows, so writing over it changes the live picture.
 */
export const createFakeCamera = () => {
  const file = join(scratchFolder(), 'camera.y4m');
  writeFileSync(file, drawFrame([]));
  return {
    file,
    /** Puts codes in view until the next call: text, or `{ value, format }`. None is blank paper. */
    show: (...codes) => writeFileSync(file, drawFrame(codes), { flag: 'r+' }),
    /** Puts a barcode at the top of the frame, which a strip of the page does not show. */
    showAside: code => writeFileSync(file, drawFrame([code], LABEL_PITCH / 2), { flag: 'r+' }),
  };
};
