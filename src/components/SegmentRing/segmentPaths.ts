export const RING_VIEW_BOX = '-96 -96 192 192';

/** Returns one SVG arc per segment, clockwise from the top, around the origin. */
export function createSegmentPaths(
  segmentCount: number,
  radius: number,
  gapLength: number,
): string[] {
  const segmentAngle = (2 * Math.PI) / segmentCount;
  const insetAngle = gapLength / radius / 2;
  const largeArcFlag = segmentCount === 1 ? 1 : 0;
  const formatPoint = (angle: number) =>
    `${(radius * Math.sin(angle)).toFixed(2)} ${(-radius * Math.cos(angle)).toFixed(2)}`;

  return Array.from({length: segmentCount}, (_, index) => {
    const start = formatPoint(index * segmentAngle + insetAngle);
    const end = formatPoint((index + 1) * segmentAngle - insetAngle);
    return `M${start}A${radius} ${radius} 0 ${largeArcFlag} 1 ${end}`;
  });
}
