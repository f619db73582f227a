import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { colors, getResortAccent, layout, typography } from '../../theme';
import { groupBy } from '../../utils/collections';
import AppText from '../common/AppText';

const PITCH = 10;
const CELL_SIZE = 8;
const WIDTH = 31 * PITCH;
const MAX_LABELED_MONTH_COUNT = 14;

const drawCell = (monthIndex, day) =>
  `M${(day - 1) * PITCH + 1} ${monthIndex * PITCH + 1}h${CELL_SIZE}v${CELL_SIZE}h-${CELL_SIZE}z`;

/** One row a month and one square a day, lit in its resort's accent. `months` comes from buildYearGrid. */
const YearGrid = ({ months, height, label }) => {
  const allDaysPath = months
    .flatMap(({ firstDay, lastDay }, monthIndex) =>
      Array.from({ length: lastDay - firstDay + 1 }, (_, offset) =>
        drawCell(monthIndex, firstDay + offset),
      ),
    )
    .join('');
  const cellsByResort = groupBy(
    months.flatMap(({ parkDays }, monthIndex) =>
      parkDays.map(({ day, resortId }) => ({
        resortId,
        path: drawCell(monthIndex, day),
      })),
    ),
    cell => cell.resortId,
  );
  const labelStep = months.length > MAX_LABELED_MONTH_COUNT ? 2 : 1;
  const lineHeight = (labelStep * height) / months.length;
  const fontSize = Math.min(lineHeight - 1, typography.caption.fontSize);
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={[styles.row, { height }]}
    >
      <View>
        {months
          .filter((_month, index) => index % labelStep === 0)
          .map(month => (
            <AppText
              key={month.monthStart}
              variant="caption"
              allowFontScaling={false}
              style={{ fontSize, lineHeight }}
            >
              {month.label}
            </AppText>
          ))}
      </View>
      <View style={layout.fill}>
        <Svg
          width="100%"
          height={height}
          viewBox={`0 0 ${WIDTH} ${months.length * PITCH}`}
          preserveAspectRatio="none"
        >
          <Path d={allDaysPath} fill={colors.raised} />
          {[...cellsByResort].map(([resortId, cells]) => (
            <Path
              key={String(resortId)}
              d={cells.map(cell => cell.path).join('')}
              fill={getResortAccent(resortId)}
            />
          ))}
        </Svg>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 6 },
});

export default YearGrid;
