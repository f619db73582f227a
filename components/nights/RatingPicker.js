import { StyleSheet, View } from 'react-native';
import { colors } from '../../theme';
import Icon from '../common/Icon';
import Touchable from '../common/Touchable';

/** `ratingNames` maps each step to its word. Without `onChange` it only displays. */
const RatingPicker = ({ houseName, rating, ratingNames, onChange }) => {
  const steps = Object.keys(ratingNames).map(Number);
  const renderSkull = (step, size) => (
    <Icon
      key={step}
      name={step <= rating ? 'skull' : 'skull-outline'}
      size={size}
      color={step <= rating ? colors.halloween : colors.textFaint}
    />
  );

  if (!onChange) {
    return (
      <View style={styles.display}>
        {steps.map(step => renderSkull(step, 16))}
      </View>
    );
  }
  return (
    <View
      role="radiogroup"
      aria-label={`Nightmare rating for ${houseName}`}
      style={styles.row}
    >
      {steps.map(step => (
        <Touchable
          key={step}
          role="radio"
          label={`${step}, ${ratingNames[step]}`}
          aria-checked={step === rating}
          onPress={() => onChange(step)}
          style={styles.step}
        >
          {renderSkull(step, 26)}
        </Touchable>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  display: { flexDirection: 'row', gap: 2 },
  row: { flex: 1, flexDirection: 'row' },
  step: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});

export default RatingPicker;
