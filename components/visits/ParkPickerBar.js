import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { spacing } from '../../theme';
import ParkField from '../catalog/ParkField';

const MIN_WRAPPING_HEIGHT = 760;
const MAX_WRAPPED_PARK_COUNT = 4;

/** The park being ticked, pinned above the months. Where room is short, its chips scroll sideways. */
const ParkPickerBar = fieldProps => {
  const { height, fontScale } = useWindowDimensions();
  const field = (
    <ParkField label="Choose a park, then tap its days" {...fieldProps} />
  );
  return height / fontScale >= MIN_WRAPPING_HEIGHT &&
    fieldProps.options.length <= MAX_WRAPPED_PARK_COUNT ? (
    <View style={styles.bar}>{field}</View>
  ) : (
    <View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.bar}
      >
        {field}
      </ScrollView>
    </View>
  );
};

const styles = StyleSheet.create({
  bar: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.small },
});

export default ParkPickerBar;
