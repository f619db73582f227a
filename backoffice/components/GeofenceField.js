import { StyleSheet, View } from 'react-native';
import Card from '../../components/common/Card';
import Field from '../../components/common/Field';
import TextField from '../../components/common/TextField';

const PART_LABELS = {
  lat: 'Latitude',
  lon: 'Longitude',
  radiusM: 'Radius in meters',
};

const GeofenceField = ({ label, hint, value, getError, onChange }) => (
  <Field label={label} hint={hint} error={getError()}>
    <Card style={styles.parts}>
      {Object.entries(PART_LABELS).map(([part, partLabel]) => (
        <View key={part} style={styles.part}>
          <TextField
            label={partLabel}
            value={value[part]}
            error={getError(part)}
            onChange={text => onChange({ ...value, [part]: text })}
          />
        </View>
      ))}
    </Card>
  </Field>
);

const styles = StyleSheet.create({
  parts: { flexDirection: 'row', flexWrap: 'wrap' },
  part: { flexGrow: 1, flexBasis: 120 },
});

export default GeofenceField;
