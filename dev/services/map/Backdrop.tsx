import { G, Path, Rect } from 'react-native-svg';

import type { Camera, Size } from './camera';

const PALETTES = {
  light: { land: '#E8ECF1', street: '#FFFFFF', park: '#CDEBD6', water: '#BFDBFE' },
  dark: { land: '#18202F', street: '#2B3647', park: '#1A3329', water: '#1A3055' },
};
const MIN_BLOCK_LENGTH = 56;

/** A stable pseudo-random number in [0, 1) for a grid cell. */
function hashCell(column: number, row: number): number {
  const value = Math.sin((column % 997) * 127.1 + (row % 997) * 311.7) * 43758.5453;
  return value - Math.floor(value);
}

/** The grid lines that cover `length`, each moved a little so that blocks differ in size. */
function getGridLines(origin: number, length: number, blockLength: number, seed: number) {
  const firstIndex = Math.floor(-origin / blockLength) - 1;
  return Array.from({ length: Math.ceil(length / blockLength) + 3 }, (_, offset) => {
    const index = firstIndex + offset;
    const getPosition = (at: number) => origin + (at + 0.45 * hashCell(at, seed)) * blockLength;
    return {
      index,
      start: getPosition(index),
      end: getPosition(index + 1),
      isMajor: index % 3 === 0,
    };
  });
}

interface BackdropProps {
  camera: Camera;
  size: Size;
  scheme: keyof typeof PALETTES;
}

/** Generated streets, parks and a river. They depict no real place. */
export function Backdrop({ camera, size: { width, height }, scheme }: BackdropProps) {
  const palette = PALETTES[scheme];
  const blockM = 2 ** Math.ceil(Math.log2(MIN_BLOCK_LENGTH * camera.metresPerPoint));
  const blockLength = blockM / camera.metresPerPoint;
  const corner = camera.toCoordinates({ x: 0, y: 0 });
  const origin = camera.toScreen({ lat: Math.round(corner.lat), lng: Math.round(corner.lng) });
  const columns = getGridLines(origin.x, width, blockLength, 1);
  const rows = getGridLines(origin.y, height, blockLength, 2);
  const blocks = columns.flatMap((column) =>
    rows.map((row) => ({ column, row, random: hashCell(column.index, row.index) })),
  );

  const minorStreets = blocks.flatMap(({ column, row, random }) => [
    random < 0.8 ? `M${column.start} ${row.start}V${row.end}` : '',
    random < 0.55 || random > 0.85 ? `M${column.start} ${row.start}H${column.end}` : '',
  ]);
  const majorStreets = [
    ...columns.filter(({ isMajor }) => isMajor).map(({ start }) => `M${start} 0V${height}`),
    ...rows.filter(({ isMajor }) => isMajor).map(({ start }) => `M0 ${start}H${width}`),
    `M-10 ${height * 0.47}L${width + 10} ${height * 0.37}`,
  ];
  const riverY = height * 0.56;
  const river = `M-30 ${riverY + 10}Q${width * 0.1} ${riverY - 15} ${width * 0.35} ${riverY + 12}T${width * 0.75} ${riverY}T${width + 40} ${riverY - 20}`;

  return (
    <G>
      <Rect width={width} height={height} fill={palette.land} />
      {blocks
        .filter(({ random }) => random < 0.1)
        .map(({ column, row }) => (
          <Rect
            key={`${column.index}:${row.index}`}
            x={column.start + 8}
            y={row.start + 8}
            width={column.end - column.start - 16}
            height={row.end - row.start - 16}
            rx={8}
            fill={palette.park}
          />
        ))}
      <Path
        d={minorStreets.join('')}
        stroke={palette.street}
        strokeWidth={4}
        strokeLinecap="square"
      />
      <Path d={river} stroke={palette.water} strokeWidth={40} fill="none" />
      <Path d={majorStreets.join('')} stroke={palette.street} strokeWidth={9} />
    </G>
  );
}
