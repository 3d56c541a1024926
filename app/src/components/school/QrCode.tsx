import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { encode } from 'uqr';

/** Black on white in either theme, which is what scanners read best. */
export function QrCode({ text, label }: { text: string; label: string }): ReactElement {
  const { data, size } = encode(text, { ecc: 'M', border: 4 });
  const modules = data
    .flatMap((row, y) => row.map((dark, x) => (dark ? `M${x} ${y}h1v1h-1z` : '')))
    .join('');
  return (
    <View role="img" accessible aria-label={label}>
      <Svg width={232} height={232} viewBox={`0 0 ${size} ${size}`}>
        <Rect width={size} height={size} rx={1.5} fill="#ffffff" />
        <Path d={modules} fill="#000000" />
      </Svg>
    </View>
  );
}
