import { Children } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing } from '../../theme';

const MIN_FIELD_WIDTH = 130;

/** Fields of equal width side by side; they stack with large text. */
const FieldRow = ({ children }) => {
  const flexBasis = MIN_FIELD_WIDTH * useWindowDimensions().fontScale;
  const fields = Children.toArray(children);
  return (
    fields.length > 0 && (
      <View style={styles.row}>
        {fields.map(field => (
          <View key={field.key} style={[styles.cell, { flexBasis }]}>
            {field}
          </View>
        ))}
      </View>
    )
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.gap },
  cell: { flexGrow: 1, minWidth: 0 },
});

export default FieldRow;
