import { View } from 'react-native';
import AppText from './AppText';

const Figure = ({ label, value, variant = 'cardTitle', color, style }) => (
  <View accessible role="group" aria-label={`${label}: ${value}`} style={style}>
    <AppText variant={variant} color={color}>
      {value}
    </AppText>
    <AppText variant="caption">{label}</AppText>
  </View>
);

export default Figure;
