import type { PhotoSize } from '../../services/photos';

const MAX_SIDE_PX = 1_600;

/** Scales a size down so that its longest side is at most MAX_SIDE_PX. It never scales up. */
export function getUploadSize({ width, height }: PhotoSize): PhotoSize {
  const scale = Math.min(1, MAX_SIDE_PX / Math.max(width, height));
  const scaleSide = (side: number) => Math.max(1, Math.round(side * scale));
  return { width: scaleSide(width), height: scaleSide(height) };
}
