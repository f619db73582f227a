import { StyleSheet, View } from 'react-native';
import { layout } from '../../theme';
import Badge from './Badge';

const BadgeList = ({ badges, isOnLight }) =>
  badges.length > 0 && (
    <View style={[layout.wrap, styles.list]}>
      {badges.map(badge => (
        <Badge key={badge.label} isOnLight={isOnLight} {...badge} />
      ))}
    </View>
  );

const styles = StyleSheet.create({
  list: { gap: 6 },
});

export default BadgeList;
