import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import Svg, { Circle, G, Path, Rect, Text as SvgText } from "react-native-svg";
import { COLORS } from "@/theme/colors";
import { FONT } from "@/theme/fonts";

// A print has its own inks, the same in both themes.
const { page: INK, text: PAPER, accentFill: ORANGE } = COLORS.dark;
const SAGE = "#9aa88b";
const LINEN = "#e3d9c6";
const FOREST = "#2f4a3c";
const OCHRE = "#d9a03a";
const WALNUT = "#5d4333";

const PINS = [
  { label: "1", x: 204, y: 150 },
  { label: "2", x: 268, y: 246 },
];

/** A room whose wall is half painted, with advice pinned on it. The edges bleed, to be cropped. */
export const RoomPoster = (): ReactElement => (
  <Svg
    viewBox="0 0 400 400"
    width="100%"
    height="100%"
    preserveAspectRatio="xMidYMax meet"
    style={StyleSheet.absoluteFill}
    aria-hidden
  >
    <Rect x={-1000} y={-1000} width={2400} height={1400} fill={LINEN} />
    <Path d="M-1000-1000H236V40h-18v52h26v44h-34v64h22v200H-1000z" fill={SAGE} />
    <Rect x={-1000} y={352} width={2400} height={50} fill={WALNUT} />
    <Rect x={-1000} y={344} width={2400} height={8} fill={PAPER} />

    <Rect x={62} y={92} width={84} height={104} fill={PAPER} stroke={INK} strokeWidth={4} />
    <Circle cx={116} cy={126} r={13} fill={ORANGE} />
    <Path d="M74 184v-14a30 30 0 0 1 60 0v14z" fill={FOREST} />

    <Path d="M300-1000V104" stroke={INK} strokeWidth={3} />
    <Circle cx={300} cy={144} r={10} fill={OCHRE} />
    <Path d="M260 142a40 40 0 0 1 80 0z" fill={INK} />

    <Path d="M34 364h268l14 24H16z" fill={PAPER} />
    <Path d="M64 346l-6 28M264 346l6 28" stroke={INK} strokeWidth={7} />
    <Rect x={56} y={238} width={216} height={80} rx={18} fill={FOREST} />
    <Path d="M164 240v64" stroke={INK} strokeWidth={2} />
    <Rect
      x={80}
      y={258}
      width={48}
      height={48}
      rx={6}
      fill={ORANGE}
      transform="rotate(-10 104 282)"
    />
    <Rect
      x={202}
      y={264}
      width={42}
      height={42}
      rx={6}
      fill={OCHRE}
      transform="rotate(8 223 285)"
    />
    <Path
      d="M40 288a14 14 0 0 1 28 0v16h192v-16a14 14 0 0 1 28 0v52a10 10 0 0 1-10 10H50a10 10 0 0 1-10-10z"
      fill="#24392e"
    />

    <Path
      d="M350 324c-26-26-26-70-4-108 18 36 20 74 4 108zM350 324c0-34 14-58 40-70 0 34-12 58-40 70zM348 324c-24-4-36-22-38-44 22 6 34 20 38 44z"
      fill={FOREST}
    />
    <Path d="M326 322h48l-7 52h-34z" fill={INK} />

    {PINS.map(({ label, x, y }) => (
      <G key={label}>
        <Circle cx={x} cy={y} r={16} fill={ORANGE} stroke={PAPER} strokeWidth={3} />
        <SvgText
          x={x}
          y={y + 6}
          fontFamily={FONT.display}
          fontSize={17}
          fill={INK}
          textAnchor="middle"
        >
          {label}
        </SvgText>
      </G>
    ))}
  </Svg>
);
