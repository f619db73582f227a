import { StyleSheet, View } from 'react-native';
import { colors } from '../../theme';
import Icon from '../common/Icon';
import Touchable from '../common/Touchable';

export const RATING_NAMES = {
  1: 'Tame',
  2: 'Creepy',
  3: 'Scary',
  4: 'Terrifying',
  5: 'Pure nightmare',
};

/** Tapping the chosen step clears the rating. Without `onChange` it only displays. */
const RatingPicker = ({ houseName, rating, onChange }) => {
  const steps = Object.keys(RATING_NAMES).map(Number);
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
          label={`${step}, ${RATING_NAMES[step]}`}
          aria-checked={step === rating}
          onPress={() => onChange(step === rating ? null : step)}
          style={styles.step}
        >
          {renderSkull(step, 28)}
        </Touchable>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  display: { flexDirection: 'row', gap: 2 },
  row: { flexDirection: 'row' },
  step: {
    flex: 1,
    minHeight: 48,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

export default RatingPicker;
