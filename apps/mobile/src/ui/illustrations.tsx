import Svg, { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';
import { useTheme } from './theme';

/** A product stands on `y`, with its left edge at `x`. */
interface ProductProps {
  x: number;
  y: number;
  body: string;
  detail: string;
}

function Carton({ x, y, body, detail }: ProductProps) {
  return (
    <G transform={`translate(${x} ${y})`}>
      <Path d="M0 0v-70l4-11h22l4 11v70z" fill={body} />
      <Path d="M0-70l4-11v-4h22v4l4 11zM0 0v-24q15-10 30 0v24z" fill={detail} />
      <Circle cx={15} cy={-42} r={8} fill={detail} />
      <Rect x={6} y={-63} width={18} height={3.5} rx={1.5} fill={detail} />
    </G>
  );
}

function Bottle({ x, y, body, detail }: ProductProps) {
  return (
    <G transform={`translate(${x} ${y})`}>
      <Path
        d="M11-88h8v9c0 9 11 12 11 25v50q0 4-4 4h-22q-4 0-4-4v-50c0-13 11-16 11-25z"
        fill={body}
      />
      <Rect x={9.5} y={-94} width={11} height={8} rx={2} fill={detail} />
      <Rect y={-47} width={30} height={28} fill={detail} />
      <Circle cx={15} cy={-36} r={6} fill={body} />
      <Rect x={7} y={-27} width={16} height={2.5} rx={1} fill={body} />
    </G>
  );
}

function Cans({ x, y, body, detail }: ProductProps) {
  return [0, -43].map((offsetY) => (
    <G key={offsetY} transform={`translate(${x + 1} ${y + offsetY})`}>
      <Rect y={-42} width={28} height={42} rx={4} fill={body} />
      <Path d="M2-43h24v3h-24zM0-14v-12l28-6v12z" fill={detail} />
    </G>
  ));
}

export function EmptyShelfIllustration() {
  const { surface, border } = useTheme().colors;
  return (
    <Svg width={220} height={132}>
      <Carton x={22} y={112} body={surface} detail={border} />
      <Bottle x={58} y={112} body={border} detail={surface} />
      <Bottle x={132} y={112} body={border} detail={surface} />
      <Cans x={168} y={112} body={border} detail={surface} />
      <Rect y={112} width={220} height={8} rx={4} fill={border} />
    </Svg>
  );
}

const PRODUCT_PITCH = 37;

const STOCKED_SHELVES = [
  {
    y: 102,
    groups: [
      { Product: Carton, firstSlot: 0, count: 4, body: '#43797B', detail: '#2B585B' },
      { Product: Bottle, firstSlot: 4, count: 4, body: '#22494C', detail: '#35676A' },
      { Product: Cans, firstSlot: 8, count: 3, body: '#22494C', detail: '#35676A' },
    ],
  },
  {
    y: 226,
    groups: [
      { Product: Cans, firstSlot: 0, count: 3, body: '#2B585B', detail: '#43797B' },
      { Product: Bottle, firstSlot: 3, count: 3, body: '#FFD23C', detail: '#FFF6D6' },
      { Product: Carton, firstSlot: 6, count: 5, body: '#35676A', detail: '#22494C' },
    ],
  },
];

/** Fills its parent's width, and crops from the top when the parent is short. */
export function StockedShelfIllustration() {
  const { brand, onBrand } = useTheme().baseColors;
  return (
    <Svg width="100%" height="100%" viewBox="0 0 390 256" preserveAspectRatio="xMidYMax slice">
      {STOCKED_SHELVES.map(({ y, groups }) => (
        <G key={y}>
          {groups.flatMap(({ Product, firstSlot, count, body, detail }) =>
            Array.from({ length: count }, (_, index) => {
              const x = (firstSlot + index) * PRODUCT_PITCH - 6;
              return <Product key={x} x={x} y={y} body={body} detail={detail} />;
            }),
          )}
          <Rect y={y} width={390} height={12} fill="#1A4144" />
        </G>
      ))}
      <Rect x={131} y={229} width={52} height={24} rx={5} fill={onBrand} />
      <Path
        d="M163 236.5l-8.25 8.25-3.75-3.75"
        fill="none"
        stroke={brand}
        strokeWidth={2.4}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}

/** The app's mark: a price tag standing as a map pin. */
export function Logo({ height }: { height: number }) {
  const { brand, primary } = useTheme().baseColors;
  return (
    <Svg width={(height * 448) / 664} height={height} viewBox="288 196 448 664">
      <Ellipse cx={512} cy={796} rx={212} ry={64} fill="#2F6265" />
      <Path
        d="M376 196H648Q736 196 736 284V560Q736 598 709 625L548 786Q512 822 476 786L315 625Q288 598 288 560V284Q288 196 376 196Z"
        fill={primary}
      />
      <Path
        d="M404 424l78 78 142-150"
        fill="none"
        stroke={brand}
        strokeWidth={64}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Circle cx={512} cy={672} r={32} fill={brand} />
    </Svg>
  );
}
