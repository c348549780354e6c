import { isColourKey, type DeviceType } from '@phone-shop/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Rect } from 'react-native-svg';
import { useTheme } from './theme';
import { deviceColors, type ColorName } from './tokens';

const OUTLINE = { stroke: deviceColors.outline, strokeWidth: 0.6 };

function PhoneShape({ fill }: { fill: string }): ReactNode {
  return (
    <>
      <Rect x={14.5} y={7} width={19} height={34} rx={4.2} fill={fill} {...OUTLINE} />
      <Rect
        x={16.2}
        y={8.7}
        width={8.6}
        height={8.6}
        rx={2.6}
        fill={deviceColors.lens}
        opacity={0.16}
      />
      <Circle cx={18.8} cy={11.3} r={1.65} fill={deviceColors.lens} />
      <Circle cx={22.2} cy={14.7} r={1.65} fill={deviceColors.lens} />
    </>
  );
}

function TabletShape({ fill }: { fill: string }): ReactNode {
  return (
    <>
      <Rect x={10.5} y={7} width={27} height={34} rx={3.2} fill={fill} {...OUTLINE} />
      <Circle cx={14.4} cy={10.9} r={1.6} fill={deviceColors.lens} />
    </>
  );
}

function WatchShape({ fill }: { fill: string }): ReactNode {
  return (
    <>
      <Rect x={18.5} y={6} width={11} height={36} rx={3.5} fill={fill} {...OUTLINE} />
      <Rect x={32} y={19} width={2.6} height={4.5} rx={1} fill={fill} {...OUTLINE} />
      <Rect x={15} y={13.5} width={18} height={21} rx={5.5} fill={fill} {...OUTLINE} />
      <Rect x={16.6} y={15.1} width={14.8} height={17.8} rx={4.2} fill={deviceColors.lens} />
    </>
  );
}

const SHAPES = { phone: PhoneShape, tablet: TabletShape, smart: WatchShape };

interface DeviceIllustrationProps {
  type: DeviceType;
  colour?: string | null;
  size?: number;
  background?: ColorName;
}

export function DeviceIllustration({
  type,
  colour,
  size = 44,
  background = 'background',
}: DeviceIllustrationProps): ReactNode {
  const { colors } = useTheme();
  const Shape = SHAPES[type];
  return (
    <View aria-hidden style={{ borderRadius: size / 4, backgroundColor: colors[background] }}>
      <Svg width={size} height={size} viewBox="0 0 48 48">
        <Shape fill={deviceColors[colour && isColourKey(colour) ? colour : 'unknown']} />
      </Svg>
    </View>
  );
}
