import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Circle, G, Line, Path, Text } from 'react-native-svg';
import {
  addDays,
  countDaysBetween,
} from '../../functions/contract/calendarDates';
import { colors, fonts, statusColors, typography } from '../../theme';
import { formatDate, formatShortDate } from '../../utils/dateFormats';
import { formatMoney } from '../../utils/money';
import { formatList } from '../../utils/text';
import Legend from '../common/Legend';

const HEIGHT = 200;
const MAX_FONT_SCALE = 1.6;
const PLOT_RIGHT_MARGIN = 8;
// These three are in multiples of the labels' font size.
const CHARACTER_WIDTH = 0.6;
const MIN_WIDTH_FOR_YEARS = 14;
const MIN_WIDTH_FOR_MIDDLE_LABEL = 19;
const GOLD = statusColors.paidBack.onDark;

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
const UPGRADE_LINE = {
  stroke: colors.textMuted,
  strokeWidth: 1.5,
  strokeDasharray: [2, 3],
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

  // SVG text ignores the system's text size.
  const fontSize =
    typography.caption.fontSize *
    Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const labelProps = {
    fill: colors.textMuted,
    fontFamily: fonts.regular,
    fontSize,
  };
  const plotTop = fontSize;
  const plotBottom = HEIGHT - fontSize - 14;
  const plotLeft =
    formatMoney(valueTicks.at(-1)).length * CHARACTER_WIDTH * fontSize + 12;
  const plotRight = width - PLOT_RIGHT_MARGIN;
  const plotWidth = (plotRight - plotLeft) / fontSize;
  const formatEndDate =
    plotWidth >= MIN_WIDTH_FOR_YEARS ? formatDate : formatShortDate;
  const dayCount = Math.max(countDaysBetween(startDate, endDate), 1);
  const getX = date =>
    Math.round(
      plotLeft +
        (countDaysBetween(startDate, date) / dayCount) * (plotRight - plotLeft),
    );
  const getY = cents =>
    Math.round(
      plotBottom - (cents / valueTicks.at(-1)) * (plotBottom - plotTop),
    );

  const steps = points
    .map(({ date, cents }) => `H${getX(date)}V${getY(cents)}`)
    .join('');
  const valuePath = `M${plotLeft} ${plotBottom}${steps}`;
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
                  {...labelProps}
                  x={plotLeft - 8}
                  y={getY(cents) + fontSize / 3}
                  textAnchor="end"
                >
                  {formatMoney(cents)}
                </Text>
              </G>
            ))}
            <Text {...labelProps} x={plotLeft} y={HEIGHT - 6}>
              {formatEndDate(startDate)}
            </Text>
            {dayCount > 10 && plotWidth >= MIN_WIDTH_FOR_MIDDLE_LABEL && (
              <Text
                {...labelProps}
                x={getX(middleDate)}
                y={HEIGHT - 6}
                textAnchor="middle"
              >
                {formatShortDate(middleDate)}
              </Text>
            )}
            <Text {...labelProps} x={plotRight} y={HEIGHT - 6} textAnchor="end">
              {formatEndDate(endDate)}
            </Text>
            <Path
              d={`${valuePath}V${plotBottom}Z`}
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
            {chart.upgradeDates.map((date, index) => (
              <Line
                key={index}
                {...UPGRADE_LINE}
                x1={getX(date)}
                x2={getX(date)}
                y1={plotTop}
                y2={plotBottom}
              />
            ))}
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
          chart.upgradeDates.length > 0 &&
            createLegendItem(
              `Upgraded ${formatList(chart.upgradeDates.map(formatShortDate))}`,
              renderSampleLine(UPGRADE_LINE),
            ),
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
