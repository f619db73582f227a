import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../theme';

/** Buttons side by side; they stack when their labels do not fit. */
const ButtonRow = ({ children }) => (
  <View style={layout.wrap}>
    {Children.map(
      children,
      child => child && <View style={styles.cell}>{child}</View>,
    )}
  </View>
);

const styles = StyleSheet.create({
  cell: { flexGrow: 1, minWidth: '45%', maxWidth: '100%' },
});

export default ButtonRow;
