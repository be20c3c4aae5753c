import { BlurMask, Canvas, Circle, Group, LinearGradient, Path } from '@shopify/react-native-skia';
import { colord } from 'colord';
import { memo, type ReactNode } from 'react';
import { useColors } from '../../context/Palette';
import { readableShade } from '../../styles/colors';
import type { Plot } from './geometry';

const LINE = { style: 'stroke', strokeCap: 'round', strokeJoin: 'round' } as const;
/** Up to a year of months, and the day before, every point has a mark. Beyond that only the last does. */
const MOST_MARKS = 13;

/** The only part of a chart that Skia draws. A lone series glows over a fading fill; several differ by their marks. */
export const SkiaCurves = memo(function SkiaCurves({ plot: { width, height, curves } }: { plot: Plot }): ReactNode {
  const colors = useColors();
  const alone = curves.length === 1;
  return (
    <Canvas style={{ width, height }}>
      {curves.map(({ series, mark, points, stroke, fill }) => {
        const color = readableShade(colors, series.color);
        const fade = [0.31, 0.02].map((alpha) => colord(color).alpha(alpha).toRgbString());
        const end = points.findLast(Boolean);
        return (
          <Group key={series.id} color={color}>
            {alone && (
              <>
                <Path path={fill}>
                  <LinearGradient start={{ x: 0, y: 0 }} end={{ x: 0, y: height }} colors={fade} />
                </Path>
                <Path path={stroke} {...LINE} strokeWidth={8} opacity={0.25}>
                  <BlurMask blur={4} />
                </Path>
              </>
            )}
            <Path path={stroke} {...LINE} strokeWidth={alone ? 3.5 : 2.5} />
            {(points.length <= MOST_MARKS ? points : [end]).map(
              (point, at) =>
                point && (
                  <Path key={at} path={mark.path} transform={[{ translateX: point.x }, { translateY: point.y }]} />
                ),
            )}
            {alone && (
              <>
                <Circle c={end} r={11} opacity={0.2} />
                <Circle c={end} r={7} />
                <Circle c={end} r={3.5} color={colors.panel} />
              </>
            )}
          </Group>
        );
      })}
    </Canvas>
  );
});
