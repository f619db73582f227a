import { View } from 'react-native';
import LinkButton from '../common/LinkButton';
import MoneyField from '../common/MoneyField';

/** `isTyped` offers the way back to the default. `onChange(null)` takes it. */
const EntrySavingField = ({ label, isTyped, onChange, ...fieldProps }) => (
  <View>
    <MoneyField label={label} onChange={onChange} {...fieldProps} />
    {isTyped && (
      <LinkButton label="Use gate price" onPress={() => onChange(null)} />
    )}
  </View>
);

export default EntrySavingField;
