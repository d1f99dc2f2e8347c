import Svg, { Path, Rect } from 'react-native-svg';

import { PALETTE } from '../../globalStyles/palette.js';

const AWNING = 'M37,32h34l7,14a6,6 0 0 1 -12,0a6,6 0 0 1 -12,0a6,6 0 0 1 -12,0a6,6 0 0 1 -12,0z';
const BARCODE =
  'M35,56h4v20h-4zM41,56h2v20h-2zM45,56h2v20h-2zM50,56h5v20h-5z' +
  'M57,56h2v20h-2zM62,56h2v20h-2zM66,56h2v20h-2zM70,56h3v20h-3z';

/** The app's icon: a shop's awning over a barcode. */
export const BrandMark = ({ size }) => (
  <Svg width={size} height={size} viewBox="18 18 72 72" aria-hidden>
    <Rect x={18} y={18} width={72} height={72} rx={12} fill={PALETTE.accent} />
    <Path d={AWNING + BARCODE} fill={PALETTE.white} />
  </Svg>
);
