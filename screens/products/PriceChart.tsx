import { mapValues } from 'es-toolkit/object';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle, Line, Polyline } from 'react-native-svg';
import { showUnitPrice } from '../../components/prices/wording';
import { Words } from '../../components/Words';
import { showDay } from '../../domain/days';
import type { Figures, PriceGroup } from '../../domain/figures';
import { layout } from '../../styles/layoutStyles';
import { usePalette } from '../../styles/stylesFor';
import { plot } from './plot';

const HEIGHT = 84;
/** More dots than this would hide the line. */
const MOST_DOTS = 30;

interface Props {
  group: PriceGroup;
  figures: Figures;
}

export function PriceChart({ group, figures }: Props): ReactElement {
  const { t } = useTranslation();
  const { primary, quiet } = usePalette();
  const [width, setWidth] = useState(0);
  const { points, usualY } = plot(group, figures, { width, height: HEIGHT });
  const dots = points.slice(points.length > MOST_DOTS ? -1 : 0);
  const from = showDay(
    group.newestFirst[group.newestFirst.length - 1].observation.observedOn,
  );
  const to = showDay(figures.current.observation.observedOn);
  const prices = mapValues(figures, ({ price }) => showUnitPrice(t, price));

  return (
    <View
      accessible
      role="img"
      aria-label={t('products.detail.chart', { from, to, ...prices })}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
    >
      <Svg width={width} height={HEIGHT}>
        <Line
          x1={0}
          x2={width}
          y1={usualY}
          y2={usualY}
          stroke={quiet}
          strokeDasharray="4 4"
        />
        <Polyline
          points={points.map(({ x, y }) => `${x},${y}`).join(' ')}
          fill="none"
          stroke={primary}
          strokeWidth={2}
          strokeLinejoin="round"
        />
        {dots.map(({ x, y }, index) => (
          <Circle
            key={index}
            cx={x}
            cy={y}
            r={index === dots.length - 1 ? 5 : 3}
            fill={primary}
          />
        ))}
      </Svg>
      <View style={layout.spread}>
        {[from, t('products.detail.chartUsual'), to].map((text, place) => (
          <Words key={place} kind="small" colour="quiet">
            {text}
          </Words>
        ))}
      </View>
    </View>
  );
}
