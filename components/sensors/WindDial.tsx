import { range } from "es-toolkit";
import Svg, { Circle, Line, Path, Text as SvgText } from "react-native-svg";
import { FONT_FAMILIES } from "@/constants/theme";
import { getDownwindDeg } from "@/domain/weather/wind";
import { usePalette } from "@/hooks/usePalette";

const CARDINAL_LABELS = [
  { text: "N", x: 0, y: -39 },
  { text: "E", x: 43, y: 4 },
  { text: "S", x: 0, y: 48 },
  { text: "W", x: -42, y: 4 },
];

/** The arrow points where the wind goes. Calm or unknown wind has none. */
export function WindDial({
  fromDeg,
  isMuted,
}: {
  fromDeg: number | undefined;
  isMuted: boolean;
}) {
  const palette = usePalette();
  return (
    <Svg aria-hidden width={116} height={116} viewBox="-60 -60 120 120">
      {range(0, 360, 10).map((degrees) => (
        <Line
          key={degrees}
          y1={-59}
          y2={degrees % 90 === 0 ? -51 : -54}
          stroke={degrees % 90 === 0 ? palette.muted : palette.line}
          strokeWidth={2}
          transform={`rotate(${degrees})`}
        />
      ))}
      {CARDINAL_LABELS.map(({ text, x, y }) => (
        <SvgText
          key={text}
          x={x}
          y={y}
          textAnchor="middle"
          fill={palette.muted}
          fontSize={12}
          fontFamily={FONT_FAMILIES.semibold}
        >
          {text}
        </SvgText>
      ))}
      {fromDeg === undefined ? (
        <Circle r={7} fill="none" stroke={palette.muted} strokeWidth={2} />
      ) : (
        <Path
          d="M0-33 15 25 0 16-15 25Z"
          fill={isMuted ? palette.muted : palette.accent}
          transform={`rotate(${getDownwindDeg(fromDeg)})`}
        />
      )}
    </Svg>
  );
}
