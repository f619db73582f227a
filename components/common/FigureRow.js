import { StyleSheet, View } from 'react-native';
import { layout } from '../../theme';
import Figure from './Figure';

const FigureRow = ({ figures, color }) => (
  <View style={layout.wrap}>
    {figures.map(figure => (
      <Figure
        key={figure.label}
        variant="hero"
        color={color}
        style={styles.figure}
        {...figure}
      />
    ))}
  </View>
);

const styles = StyleSheet.create({
  figure: { flexGrow: 1, minWidth: '25%', maxWidth: '100%' },
});

export default FigureRow;
