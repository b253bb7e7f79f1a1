import type { ComponentType, ReactElement } from 'react';
import Svg, { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';
import { TINT_COLORS } from '../../constants/colors';
import type { DoseForm, Tint } from '../../types/supplement.type';

type ShapeProps = (typeof TINT_COLORS)[Tint];

const LINE = { fill: 'none', strokeWidth: 2, strokeLinecap: 'round' } as const;
const HIGHLIGHT = {
  ...LINE,
  stroke: 'white',
  strokeWidth: 1.8,
  opacity: 0.85,
} as const;

function Capsule({ strong, soft }: ShapeProps): ReactElement {
  return (
    <G transform="rotate(-45 20 20)">
      <Rect x={4} y={13} width={32} height={14} rx={7} fill={soft} />
      <Path d="M20 13h-9a7 7 0 0 0 0 14h9z" fill={strong} />
      <Path d="M24 16.8h5" {...HIGHLIGHT} />
    </G>
  );
}

function Tablet({ strong, soft }: ShapeProps): ReactElement {
  return (
    <G>
      <Circle cx={20} cy={21.5} r={12.5} fill={strong} />
      <Circle cx={20} cy={19} r={12.5} fill={soft} />
      <Path d="M13.5 25.5l13-13" stroke={strong} {...LINE} />
    </G>
  );
}

function Softgel({ strong, soft }: ShapeProps): ReactElement {
  return (
    <G transform="rotate(-40 20 20)">
      <Ellipse cx={20} cy={20} rx={15} ry={9.5} fill={strong} />
      <Ellipse cx={20.5} cy={21} rx={11} ry={5.8} fill={soft} opacity={0.6} />
      <Path d="M13 16.5q5-3.2 11-2" {...HIGHLIGHT} />
    </G>
  );
}

function Gummy({ strong, soft }: ShapeProps): ReactElement {
  return (
    <G fill={soft}>
      <Path
        d="M20 7c7 0 10.5 7 12 20 .4 3.5-4 5.5-12 5.5S7.6 30.5 8 27C9.5 14 13 7 20 7z"
        fill={strong}
      />
      <Circle cx={16} cy={15} r={1.4} />
      <Circle cx={23} cy={13} r={1.1} />
      <Circle cx={21} cy={20} r={1.4} />
      <Circle cx={14} cy={24} r={1.2} />
      <Circle cx={26.5} cy={24} r={1.4} />
      <Circle cx={20} cy={27.5} r={1.1} />
    </G>
  );
}

function Powder({ strong, soft }: ShapeProps): ReactElement {
  return (
    <G>
      <Path d="M6 19q9-17 19 0z" fill={soft} />
      <Path
        d="M4.5 18.5H35a1.8 1.8 0 0 1 0 3.6h-8.7V25a7 7 0 0 1-7 7h-7.8a7 7 0 0 1-7-7z"
        fill={strong}
      />
    </G>
  );
}

function Liquid({ strong, soft }: ShapeProps): ReactElement {
  return (
    <G>
      <Path
        d="M20 5c6.5 8 11 13 11 19a11 11 0 0 1-22 0c0-6 4.5-11 11-19z"
        fill={strong}
      />
      <Path d="M14 24a6 6 0 0 0 5 6" stroke={soft} {...LINE} />
    </G>
  );
}

const SHAPES: Record<DoseForm, ComponentType<ShapeProps>> = {
  capsule: Capsule,
  tablet: Tablet,
  softgel: Softgel,
  gummy: Gummy,
  powder: Powder,
  liquid: Liquid,
};

export interface DoseFormArtworkProps {
  form: DoseForm;
  tint: Tint;
  size?: number;
}

export function DoseFormArtwork({
  form,
  tint,
  size = 22,
}: DoseFormArtworkProps): ReactElement {
  const Shape = SHAPES[form];
  return (
    <Svg
      aria-hidden
      width={size}
      height={size}
      viewBox="0 0 40 40"
      style={{ flexShrink: 0 }}
    >
      <Shape {...TINT_COLORS[tint]} />
    </Svg>
  );
}
