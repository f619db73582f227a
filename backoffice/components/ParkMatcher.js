import { StyleSheet, View } from 'react-native';
import AppText from '../../components/common/AppText';
import Card from '../../components/common/Card';
import SelectField from '../../components/common/SelectField';
import { spacing } from '../../theme';
import { SKIPPED_PARK_ID } from '../services/hoursImportService';

// More distinct names than this means that the column does not hold parks.
const MAX_NAME_COUNT = 40;
const SKIP_OPTION = { value: SKIPPED_PARK_ID, label: 'Skip these rows' };

/** Shows and corrects `parkIds`, a Map from each name in a file to its park. */
const ParkMatcher = ({ parks, parkIds, onMatch }) => (
  <Card>
    <AppText variant="cardTitle">Parks in these rows</AppText>
    <View style={styles.grid}>
      {[...parkIds].slice(0, MAX_NAME_COUNT).map(([name, parkId]) => (
        <View key={name} style={styles.cell}>
          <SelectField
            label={`“${name}” is`}
            placeholder="Choose a park…"
            options={[
              SKIP_OPTION,
              ...parks.map(park => ({ value: park.id, label: park.name })),
            ]}
            value={parkId ?? ''}
            onChange={chosenId => onMatch(name, chosenId)}
          />
        </View>
      ))}
    </View>
  </Card>
);

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.gap },
  cell: { flexGrow: 1, flexShrink: 1, flexBasis: 220 },
});

export default ParkMatcher;
