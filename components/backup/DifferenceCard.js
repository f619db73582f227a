import { StyleSheet, View } from 'react-native';
import { layout } from '../../theme';
import AppText from '../common/AppText';
import Card from '../common/Card';
import ListRow from '../common/ListRow';
import Touchable from '../common/Touchable';

/** A record that the phone and the backup hold differently. `onChoose` gets 'phone' or 'file'. */
const DifferenceCard = ({
  difference: { title, side, phoneText, fileText },
  onChoose,
}) => {
  const renderSide = (value, label, text) => (
    <Touchable
      role="radio"
      label={`${label}: ${text}`}
      aria-checked={side === value}
      onPress={() => onChoose(value)}
      style={styles.side}
    >
      <ListRow
        icon={side === value ? 'radio-button-on' : 'radio-button-off'}
        title={label}
        detail={text}
      />
    </Touchable>
  );
  return (
    <Card>
      <AppText variant="cardTitle">{title}</AppText>
      <View role="radiogroup" aria-label={title} style={layout.tightStack}>
        {renderSide('phone', 'Keep this phone’s', phoneText)}
        {renderSide('file', 'Use the backup’s', fileText)}
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  side: { justifyContent: 'center' },
});

export default DifferenceCard;
