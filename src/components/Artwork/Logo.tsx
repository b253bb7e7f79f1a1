import type { ReactElement } from 'react';
import Svg, { G, Path } from 'react-native-svg';
import { useTheme } from '../../hooks/appearance/useTheme';

export function Logo({ size }: { size: number }): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 40 40">
      <G transform="rotate(40 20 20)">
        <Path d="M12.5 22.5h15v7a7.5 7.5 0 0 1-15 0z" fill={colors.action} />
        <Path
          d="M12.5 20.8C10.5 12 14.5 5.5 20 1.5c5.5 4 9.5 10.5 7.5 19.3z"
          fill={colors.brand}
        />
        <Path
          d="M20 20.8V9m0 8l3.6-3.4M20 14l-3-2.8"
          stroke={colors.white}
          strokeWidth={1.3}
          strokeLinecap="round"
          fill="none"
        />
      </G>
    </Svg>
  );
}
