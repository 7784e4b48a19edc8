import { memo, type ReactNode } from "react";
import Svg, { Circle, Path } from "react-native-svg";

import { colors } from "@/constants/theme";
import { pointOnRim, sectorPath, sliceColor } from "@/lib/draw/wheel";

export const RIM_WIDTH = 8;

interface WheelFaceProps {
  count: number;
  size: number;
}

export const centredViewBox = (size: number): string => `${-size / 2} ${-size / 2} ${size} ${size}`;

function WheelFace({ count, size }: WheelFaceProps): ReactNode {
  const radius = size / 2 - RIM_WIDTH;
  const rimRadius = radius + RIM_WIDTH / 2;
  const indexes = Array.from({ length: count }, (_, index) => index);

  return (
    <Svg width={size} height={size} viewBox={centredViewBox(size)}>
      <Circle r={rimRadius} fill={colors.tint} />
      {indexes.map((index) => (
        <Path
          key={index}
          testID={`slice-${index}`}
          d={sectorPath(index, 1, count, radius)}
          fill={sliceColor(index, count)}
          stroke={colors.card}
          strokeWidth={2}
          strokeLinejoin="round"
        />
      ))}
      <Circle r={rimRadius} fill="none" stroke={colors.navy} strokeWidth={RIM_WIDTH} />
      {indexes.map((index) => {
        const { x, y } = pointOnRim((index + 0.5) / count, rimRadius);
        return <Circle key={index} cx={x} cy={y} r={RIM_WIDTH / 3} fill={colors.highlight} />;
      })}
    </Svg>
  );
}

export default memo(WheelFace);
