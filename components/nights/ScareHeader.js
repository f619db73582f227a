import { StyleSheet, View } from 'react-native';
import { colors, layout, radii, spacing } from '../../theme';
import AppText from '../common/AppText';
import FigureRow from '../common/FigureRow';
import HauntedSkyline from './HauntedSkyline';

/** The totals of a season or of one night. */
const ScareHeader = ({ title, detail, figures }) => (
  <View style={styles.frame}>
    <View style={styles.artwork}>
      <HauntedSkyline />
    </View>
    <View style={[layout.tightStack, styles.totals]}>
      <AppText variant="cardTitle">{title}</AppText>
      {detail ? <AppText>{detail}</AppText> : null}
      <FigureRow color={colors.halloween} figures={figures} />
    </View>
  </View>
);

const styles = StyleSheet.create({
  frame: {
    overflow: 'hidden',
    borderWidth: 2,
    borderColor: colors.halloweenPanel,
    borderRadius: radii.hero,
  },
  artwork: { aspectRatio: 3, backgroundColor: colors.halloweenPanel },
  totals: { padding: spacing.gutter, paddingTop: spacing.tiny },
});

export default ScareHeader;
