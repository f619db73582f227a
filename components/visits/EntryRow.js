import { View } from 'react-native';
import { colors, layout, statusColors } from '../../theme';
import { formatMoney } from '../../utils/money';
import AppText from '../common/AppText';
import DateTile from '../common/DateTile';

const EntryRow = ({ entry: { kind, date, title, detail, note, cents } }) => (
  <View style={layout.row}>
    <DateTile
      date={date}
      color={kind === 'night' ? colors.halloween : undefined}
    />
    <View style={layout.fill}>
      <AppText variant="label">{title}</AppText>
      <AppText variant="caption">{detail}</AppText>
      {note ? (
        <AppText variant="caption" numberOfLines={2}>
          “{note}”
        </AppText>
      ) : null}
    </View>
    <AppText
      variant="cardTitle"
      color={statusColors.success.onDark}
      maxFontSizeMultiplier={1.3}
    >
      {formatMoney(cents)}
    </AppText>
  </View>
);

export default EntryRow;
