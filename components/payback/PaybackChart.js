import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Line, Path, Text } from 'react-native-svg';
import {
  addDays,
  countDaysBetween,
} from '../../functions/contract/calendarDates';
import { colors, fonts, statusColors } from '../../theme';
import { formatDate, formatShortDate } from '../../utils/dateFormats';
import { formatMoney } from '../../utils/money';
import Legend from '../common/Legend';

const HEIGHT = 200;
const PLOT_TOP = 10;
const PLOT_BOTTOM = HEIGHT - 26;
const PLOT_RIGHT_MARGIN = 8;
const LABEL_CHARACTER_WIDTH = 7;
const MIN_WIDTH_FOR_MIDDLE_LABEL = 230;
const GOLD = statusColors.paidBack.onDark;

const LABEL = {
  fill: colors.textMuted,
  fontFamily: fonts.regular,
  fontSize: 12,
};
const VALUE_LINE = {
  stroke: colors.sage,
  strokeWidth: 3,
  strokeLinejoin: 'round',
  strokeLinecap: 'round',
  fill: 'none',
};
const PROJECTION_LINE = {
  stroke: colors.sage,
  strokeWidth: 2,
  strokeDasharray: [5, 5],
};
const PRICE_LINE = { stroke: GOLD, strokeWidth: 1.5 };

const createLegendItem = (label, shape) => ({
  label,
  symbol: (
    <Svg width={16} height={12}>
      {shape}
    </Svg>
  ),
});

const renderSampleLine = lineProps => (
  <Line x1={0} x2={16} y1={6} y2={6} {...lineProps} />
);

const PaybackChart = ({ chart, description }) => {
  const [width, setWidth] = useState(0);
  const {
    startDate,
    endDate,
    priceCents,
    valueTicks,
    points,
    projectionEnd,
    breakEvenDate,
  } = chart;

  const plotLeft =
    formatMoney(valueTicks.at(-1)).length * LABEL_CHARACTER_WIDTH + 12;
  const plotRight = width - PLOT_RIGHT_MARGIN;
  const dayCount = Math.max(countDaysBetween(startDate, endDate), 1);
  const getX = date =>
    Math.round(
      plotLeft +
        (countDaysBetween(startDate, date) / dayCount) * (plotRight - plotLeft),
    );
  const getY = cents =>
    Math.round(
      PLOT_BOTTOM - (cents / valueTicks.at(-1)) * (PLOT_BOTTOM - PLOT_TOP),
    );

  const steps = points
    .map(({ date, cents }) => `H${getX(date)}V${getY(cents)}`)
    .join('');
  const valuePath = `M${plotLeft} ${PLOT_BOTTOM}${steps}`;
  const lastPoint = points.at(-1);
  const middleDate = addDays(startDate, Math.floor(dayCount / 2));
  const breakEvenDot = {
    r: 5,
    stroke: GOLD,
    strokeWidth: 2,
    fill: chart.isPaidBack ? GOLD : colors.card,
  };

  return (
    <>
      <View
        accessible
        role="img"
        aria-label={description}
        style={styles.plot}
        onLayout={event => setWidth(event.nativeEvent.layout.width)}
      >
        {width > 0 && (
          <Svg width={width} height={HEIGHT}>
            {valueTicks.map(cents => (
              <G key={cents}>
                <Line
                  x1={plotLeft}
                  x2={plotRight}
                  y1={getY(cents)}
                  y2={getY(cents)}
                  stroke={colors.track}
                />
                <Text
                  {...LABEL}
                  x={plotLeft - 8}
                  y={getY(cents) + 4}
                  textAnchor="end"
                >
                  {formatMoney(cents)}
                </Text>
              </G>
            ))}
            <Text {...LABEL} x={plotLeft} y={HEIGHT - 6}>
              {formatDate(startDate)}
            </Text>
            {dayCount > 10 &&
              plotRight - plotLeft >= MIN_WIDTH_FOR_MIDDLE_LABEL && (
                <Text
                  {...LABEL}
                  x={getX(middleDate)}
                  y={HEIGHT - 6}
                  textAnchor="middle"
                >
                  {formatShortDate(middleDate)}
                </Text>
              )}
            <Text {...LABEL} x={plotRight} y={HEIGHT - 6} textAnchor="end">
              {formatDate(endDate)}
            </Text>
            <Path
              d={`${valuePath}V${PLOT_BOTTOM}Z`}
              fill={colors.sage}
              fillOpacity={0.2}
            />
            <Line
              {...PRICE_LINE}
              x1={plotLeft}
              x2={plotRight}
              y1={getY(priceCents)}
              y2={getY(priceCents)}
            />
            <Path {...VALUE_LINE} d={valuePath} />
            {projectionEnd && (
              <Line
                {...PROJECTION_LINE}
                x1={getX(lastPoint.date)}
                y1={getY(lastPoint.cents)}
                x2={getX(projectionEnd.date)}
                y2={getY(projectionEnd.cents)}
              />
            )}
            {breakEvenDate && (
              <Circle
                {...breakEvenDot}
                cx={getX(breakEvenDate)}
                cy={getY(priceCents)}
              />
            )}
          </Svg>
        )}
      </View>
      <Legend
        items={[
          createLegendItem('Recovered', renderSampleLine(VALUE_LINE)),
          createLegendItem(
            `Price ${formatMoney(priceCents)}`,
            renderSampleLine(PRICE_LINE),
          ),
          projectionEnd &&
            createLegendItem('Projection', renderSampleLine(PROJECTION_LINE)),
          breakEvenDate &&
            createLegendItem(
              'Break-even',
              <Circle {...breakEvenDot} cx={8} cy={6} />,
            ),
        ].filter(Boolean)}
      />
    </>
  );
};

const styles = StyleSheet.create({
  plot: { height: HEIGHT },
});

export default PaybackChart;
