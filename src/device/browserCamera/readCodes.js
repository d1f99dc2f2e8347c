import { BarcodeDetector, prepareZXingModule } from 'barcode-detector/ponyfill';
import decoderUrl from 'zxing-wasm/reader/zxing_reader.wasm?url';

import { CODE_FORMATS } from '../codeFormats.js';
import { isInView } from '../inView.js';

// Left alone, the library fetches its decoder from a CDN.
prepareZXingModule({ overrides: { locateFile: () => decoderUrl } });

const detector = new BarcodeDetector({ formats: CODE_FORMATS.map(name => name.replace('-', '_')) });

/** The codes that a video now shows, named as the phone's scanner names them. */
export const readCodes = async video => {
  const found = await detector.detect(video);
  const frame = { width: video.videoWidth, height: video.videoHeight };
  const view = { width: video.clientWidth, height: video.clientHeight };
  return found
    .filter(code => isInView(code.boundingBox, frame, view))
    .map(code => ({ value: code.rawValue, format: code.format.replace('_', '-') }));
};
