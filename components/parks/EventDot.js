import { StyleSheet, View } from 'react-native';
import { eventKindStyles } from '../../theme';

const EventDot = ({ kind }) => (
  <View
    style={[styles.dot, { backgroundColor: eventKindStyles[kind].color }]}
  />
);

const styles = StyleSheet.create({
  dot: { width: 6, height: 6, borderRadius: 3 },
});

export default EventDot;
