import { StyleSheet, View } from 'react-native';
import { colors, layout } from '../../theme';
import AppText from '../common/AppText';
import Badge from '../common/Badge';
import BadgeList from '../common/BadgeList';

/** A park's hours and badges for one day, under a `title` with its `titleBadge`. */
const ParkDaySummary = ({ title, titleBadge, day, isOnLight }) => {
  const detailColor = isOnLight ? colors.textOnLight : undefined;
  return (
    <View style={layout.tightStack}>
      <View style={[layout.wrap, styles.titleRow]}>
        <AppText
          variant="cardTitle"
          color={isOnLight ? colors.ink : colors.text}
          style={styles.title}
        >
          {title}
        </AppText>
        {titleBadge && <Badge isOnLight={isOnLight} {...titleBadge} />}
      </View>
      <AppText color={detailColor}>{day.hours}</AppText>
      {day.eventHours.map(text => (
        <AppText key={text} variant="caption" color={detailColor}>
          {text}
        </AppText>
      ))}
      <BadgeList badges={day.badges} isOnLight={isOnLight} />
    </View>
  );
};

const styles = StyleSheet.create({
  titleRow: { justifyContent: 'space-between', gap: 4 },
  title: { flexShrink: 1 },
});

export default ParkDaySummary;
