import { Circle, ClipPath, Defs, G, LinearGradient, Path, Rect, Stop, Svg } from 'react-native-svg';

import { illustrationColors } from '../../../styles';

const { sky, sun, farWater, nearWater, stripOutline, pads } = illustrationColors;

export function StripIllustration({ size }) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 264 264">
      <Defs>
        <ClipPath id="stripClip">
          <Circle cx={132} cy={132} r={132} />
        </ClipPath>
        <LinearGradient id="stripWater" x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={nearWater[0]} stopOpacity={0.88} />
          <Stop offset={1} stopColor={nearWater[1]} />
        </LinearGradient>
      </Defs>
      <G clipPath="url(#stripClip)">
        <Rect width={264} height={264} fill={sky} />
        <Circle cx={66} cy={78} r={28} fill={sun} />
        <Path d="M0 134Q44 128 88 144T176 146T264 128V264H0Z" fill={farWater} />
        <G transform="rotate(16 152 130)">
          <Rect
            x={131}
            y={20}
            width={42}
            height={222}
            rx={10}
            fill={sky}
            stroke={stripOutline}
            strokeWidth={2}
          />
          {pads.map((color, index) => (
            <Rect
              key={color}
              x={140}
              y={35 + index * 32}
              width={24}
              height={24}
              rx={6}
              fill={color}
            />
          ))}
        </G>
        <Path d="M0 188Q44 194 88 176T176 176T264 188V264H0Z" fill="url(#stripWater)" />
        <G fill={sky} opacity={0.5}>
          <Circle cx={85} cy={215} r={6} />
          <Circle cx={183} cy={209} r={4} />
          <Circle cx={169} cy={235} r={7} />
        </G>
      </G>
    </Svg>
  );
}
