import Svg, { Path, Rect } from 'react-native-svg';
import { encode } from 'uqr';

const QUIET_SQUARES = 4;

/** A QR code of `text`, black on white whatever the palette, as cameras need. */
export const QrCode = ({ text, size, label }) => {
  const { data, size: squares } = encode(text, { ecc: 'M', border: QUIET_SQUARES });
  const darkSquares = data.flatMap((row, y) =>
    row.map((isDark, x) => (isDark ? `M${x},${y}h1v1h-1z` : ''))
  );

  return (
    <Svg
      width={size}
      height={size}
      viewBox={`0 0 ${squares} ${squares}`}
      role="img"
      aria-label={label}
    >
      <Rect width={squares} height={squares} fill="white" />
      <Path d={darkSquares.join('')} fill="black" />
    </Svg>
  );
};
