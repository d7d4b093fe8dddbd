import type { PropsWithChildren, ReactNode } from 'react';
import type { ViewStyle } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';

import { MARKER_SIZE } from '../../../src/components/findHelp/MapMarkers';
import { useColors } from '../../../src/theme';
import type { Point, Projection } from './projection';

const GRID_ANCHOR = { lat: 4.6, lon: -74.08 };
const MIN_BLOCK_SIZE_PX = 24;
const BLOCKS_PER_AVENUE = 4;
const BLOCKS_PER_PARK = 23;

export function getMarkerStyle({ x, y }: Point): ViewStyle {
  return { position: 'absolute', left: x - MARKER_SIZE / 2, top: y - MARKER_SIZE / 2 };
}

type GridLine = { index: number; offsetPx: number };

function getGridLines(anchorPx: number, lengthPx: number, blockSizePx: number): GridLine[] {
  const firstIndex = Math.floor(-anchorPx / blockSizePx);
  return Array.from({ length: Math.ceil(lengthPx / blockSizePx) + 1 }, (_, lineIndex) => ({
    index: firstIndex + lineIndex,
    offsetPx: anchorPx + (firstIndex + lineIndex) * blockSizePx,
  }));
}

function isAvenue({ index }: GridLine): boolean {
  return index % BLOCKS_PER_AVENUE === 0;
}

/** Draws a schematic street grid, which follows the projection but shows no real street. */
export function MapCanvas({
  projection,
  children,
}: PropsWithChildren<{ projection: Projection }>): ReactNode {
  const colors = useColors();
  const { width, height, pixelsPerDegree } = projection;
  const blockSizeDegrees = 2 ** Math.ceil(Math.log2(MIN_BLOCK_SIZE_PX / pixelsPerDegree));
  const blockSizePx = blockSizeDegrees * pixelsPerDegree;
  const anchor = projection.toPoint(GRID_ANCHOR);
  const columns = getGridLines(anchor.x, width, blockSizePx);
  const rows = getGridLines(anchor.y, height, blockSizePx);

  const buildStreetPath = (verticalLines: GridLine[], horizontalLines: GridLine[]): string =>
    [
      ...verticalLines.map(({ offsetPx }) => `M${offsetPx} 0V${height}`),
      ...horizontalLines.map(({ offsetPx }) => `M0 ${offsetPx}H${width}`),
    ].join('');
  const blockOutline = `h${blockSizePx}v${blockSizePx}h${-blockSizePx}z`;
  const parkPath = columns
    .flatMap((column) =>
      rows
        .filter((row) => (column.index ** 2 * 3 + row.index * 7) % BLOCKS_PER_PARK === 0)
        .map((row) => `M${column.offsetPx} ${row.offsetPx}${blockOutline}`),
    )
    .join('');
  const avenuePath = buildStreetPath(columns.filter(isAvenue), rows.filter(isAvenue));

  return (
    <Svg width={width} height={height}>
      <Path d={parkPath} fill={colors.success} opacity={0.14} />
      <G stroke={colors.surface}>
        <Path d={buildStreetPath(columns, rows)} strokeWidth={2.5} />
        <Path d={avenuePath} stroke={colors.outline} strokeWidth={9} />
        <Path d={avenuePath} strokeWidth={7} />
      </G>
      {children}
    </Svg>
  );
}
