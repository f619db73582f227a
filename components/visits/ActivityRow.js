import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { colors, layout, statusColors } from '../../theme';
import { formatMoney } from '../../utils/money';
import { joinDetails } from '../../utils/text';
import ParkGlyph from '../catalog/ParkGlyph';
import AppText from '../common/AppText';
import DateTile from '../common/DateTile';
import Icon from '../common/Icon';

const MAX_SIDE_BY_SIDE_FONT_SCALE = 1.3;

/** The accessible name of a control that holds an ActivityRow. */
export const formatRowLabel = ({ title, detail, note, cents }, dateText) =>
  joinDetails([dateText, title, detail, note, `${formatMoney(cents)} saved`]);

/** `row` comes from describeActivities. `dateCaption` replaces the weekday above the day. */
const ActivityRow = ({
  row: { park, icon, isNight, date, title, detail, note, cents },
  dateCaption,
}) => {
  const isAmountBelow =
    useWindowDimensions().fontScale > MAX_SIDE_BY_SIDE_FONT_SCALE;
  const amount = (
    <AppText variant="cardTitle" color={statusColors.success.onDark}>
      {formatMoney(cents)}
    </AppText>
  );
  return (
    <View style={layout.row}>
      <DateTile
        date={date}
        caption={dateCaption}
        color={isNight ? colors.halloween : undefined}
      />
      <View style={layout.fill}>
        <View style={styles.titleRow}>
          {icon ? (
            <Icon
              name={icon}
              size={18}
              color={isNight ? colors.halloween : colors.textMuted}
            />
          ) : (
            <ParkGlyph park={park} size={20} />
          )}
          <AppText variant="label" style={layout.fill}>
            {title}
          </AppText>
        </View>
        {detail ? <AppText variant="caption">{detail}</AppText> : null}
        {note ? (
          <AppText variant="caption" numberOfLines={2}>
            “{note}”
          </AppText>
        ) : null}
        {isAmountBelow && amount}
      </View>
      {!isAmountBelow && amount}
    </View>
  );
};

const styles = StyleSheet.create({
  titleRow: { flexDirection: 'row', gap: 6 },
});

export default ActivityRow;
