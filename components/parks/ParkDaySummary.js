import { StyleSheet, View } from 'react-native';
import { colors, layout, spacing } from '../../theme';
import ParkGlyph from '../catalog/ParkGlyph';
import AppText from '../common/AppText';
import Badge from '../common/Badge';
import BadgeList from '../common/BadgeList';
import OutlookBars from './OutlookBars';

/** A ParkDayRow. It leads with the park's glyph and name or, given one, with `title`. */
const ParkDaySummary = ({ row, title, isOnLight }) => {
  const { park, hours, details, badges, crowdBadge, outlook } = row;
  const detailColor = isOnLight ? colors.textOnLight : undefined;
  return (
    <View style={styles.row}>
      {!title && <ParkGlyph park={park} size={40} />}
      <View style={[layout.fill, styles.details]}>
        <View style={[layout.wrap, styles.titleRow]}>
          <AppText
            variant="cardTitle"
            color={isOnLight ? colors.ink : colors.text}
            style={styles.title}
          >
            {title ?? park.name}
          </AppText>
          {crowdBadge && <Badge isOnLight={isOnLight} {...crowdBadge} />}
          {outlook && (
            <View style={styles.outlook}>
              <OutlookBars outlook={outlook} isOnLight={isOnLight} />
              <AppText
                variant="caption"
                color={detailColor}
              >{`Likely ${outlook}`}</AppText>
            </View>
          )}
        </View>
        {row.isClosed ? (
          <BadgeList
            badges={[
              { label: hours, tone: 'warning', icon: 'lock-closed-outline' },
            ]}
            isOnLight={isOnLight}
          />
        ) : (
          <AppText color={detailColor}>{hours}</AppText>
        )}
        {details.map(text => (
          <AppText key={text} variant="caption" color={detailColor}>
            {text}
          </AppText>
        ))}
        <BadgeList badges={badges} isOnLight={isOnLight} />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.gap },
  details: { gap: 2 },
  titleRow: { justifyContent: 'space-between', gap: 4 },
  title: { flexShrink: 1 },
  outlook: { flexDirection: 'row', alignItems: 'center', gap: spacing.tiny },
});

export default ParkDaySummary;
