import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/common/AppText';
import Card from '../../components/common/Card';
import SectionTitle from '../../components/common/SectionTitle';
import { colors, getResortAccent, layout, spacing } from '../../theme';

/** A resort's ParkTodayRows under its name, or beside it as a table if `isWide`. */
const ResortSection = ({ resort, isWide, children }) =>
  isWide ? (
    <Card style={styles.table}>
      <AppText
        variant="label"
        color={getResortAccent(resort.id)}
        role="heading"
        aria-level={2}
        style={styles.name}
      >
        {resort.name}
      </AppText>
      <View style={layout.fill}>
        {Children.map(children, (row, rowIndex) => (
          <View style={rowIndex > 0 && styles.divider}>{row}</View>
        ))}
      </View>
    </Card>
  ) : (
    <>
      <SectionTitle title={resort.name} />
      {children}
    </>
  );

const styles = StyleSheet.create({
  table: { flexDirection: 'row', paddingVertical: spacing.tiny },
  name: { width: '10%', paddingTop: spacing.tiny },
  divider: { borderTopWidth: 1, borderTopColor: colors.raised },
});

export default ResortSection;
