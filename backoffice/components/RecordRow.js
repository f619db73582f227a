import { StyleSheet, View } from 'react-native';
import AppText from '../../components/common/AppText';
import Badge from '../../components/common/Badge';
import Card from '../../components/common/Card';
import Icon from '../../components/common/Icon';
import { colors, layout, spacing } from '../../theme';
import LastChange from './LastChange';

const RecordRow = ({
  row: { record, name, detail, isRetired, isPast },
  onPress,
}) => (
  <Card onPress={onPress} style={[layout.row, styles.card]}>
    <View style={styles.text}>
      <AppText variant="cardTitle">{name}</AppText>
      <AppText>{detail}</AppText>
      <LastChange record={record} />
    </View>
    {(isRetired || isPast) && (
      <View>
        <Badge label={isRetired ? 'Retired' : 'Past'} />
      </View>
    )}
    <Icon name="chevron-forward" size={18} color={colors.textFaint} />
  </Card>
);

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.gap },
  text: { flex: 1, gap: 2 },
});

export default RecordRow;
