import { BlurMask, Canvas, Circle, Group, LinearGradient, Path } from '@shopify/react-native-skia';
import { colord } from 'colord';
import { memo, type ReactNode } from 'react';
import { useColors } from '../../context/Palette';
import { readableShade } from '../../styles/colors';
import type { Plot } from './geometry';

const LINE = { style: 'stroke', strokeCap: 'round', strokeJoin: 'round' } as const;

/** The only part of a chart that Skia draws. A lone series glows over a fading fill; several are plain lines. */
export const SkiaCurves = memo(function SkiaCurves({ plot: { width, height, curves } }: { plot: Plot }): ReactNode {
  const colors = useColors();
  const alone = curves.length === 1;
  return (
    <Canvas style={{ width, height }}>
      {curves.map(({ series, points, stroke, fill }) => {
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
            {alone && <Circle c={end} r={11} opacity={0.2} />}
            <Circle c={end} r={alone ? 7 : 5} />
            <Circle c={end} r={alone ? 3.5 : 2.5} color={colors.panel} />
          </Group>
        );
      })}
    </Canvas>
  );
});
