import { create as createQrCode } from 'qrcode';
import type { Ref } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';
import { useTheme } from '../../theme';

/** The blank margin that the QR standard requires, in modules. */
const QUIET_ZONE_WIDTH = 4;

/** `size` includes the quiet zone. */
export function QrCode({ value, size, ref }: { value: string; size: number; ref?: Ref<Svg> }) {
  const { colors } = useTheme();
  const { modules } = createQrCode(value);
  const edgeLength = modules.size + 2 * QUIET_ZONE_WIDTH;
  const squares = Array.from(modules.data, (isDark, index) => {
    const x = QUIET_ZONE_WIDTH + (index % modules.size);
    const y = QUIET_ZONE_WIDTH + Math.floor(index / modules.size);
    return isDark ? `M${x} ${y}h1v1h-1z` : '';
  });

  return (
    <Svg ref={ref} width={size} height={size} viewBox={`0 0 ${edgeLength} ${edgeLength}`}>
      <Rect width={edgeLength} height={edgeLength} fill={colors.qrBackground} />
      <Path d={squares.join('')} fill={colors.qrForeground} />
    </Svg>
  );
}
