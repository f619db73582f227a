import { Children, Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../theme';
import Card from './Card';

/** A card with a line between its children. */
const ListCard = ({ children }) => (
  <Card>
    {Children.toArray(children).map((child, index) => (
      <Fragment key={child.key}>
        {index > 0 && <View style={styles.divider} />}
        {child}
      </Fragment>
    ))}
  </Card>
);

const styles = StyleSheet.create({
  divider: { height: 1, backgroundColor: colors.raised },
});

export default ListCard;
