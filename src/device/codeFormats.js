/** The symbologies that the camera reads. The phone's scanner restarts if given another array. */
export const CODE_FORMATS = [
  'ean-13',
  'ean-8',
  'upc-a',
  'upc-e',
  'code-128',
  'qr-code',
  'data-matrix',
];
