import { StyleSheet, View } from 'react-native';
import { colors, layout, spacing } from '../../theme';
import { joinDetails } from '../../utils/text';
import ParkGlyph from '../catalog/ParkGlyph';
import AppText from '../common/AppText';
import ButtonRow from '../common/ButtonRow';
import Card from '../common/Card';
import Icon from '../common/Icon';
import Notice from '../common/Notice';
import PillButton from '../common/PillButton';
import Touchable from '../common/Touchable';

/** `description` comes from describePlannedVisit. */
const PlannedVisitCard = ({
  description: { park, title, detail, warning, isDue },
  onOpen,
  onLog,
  onDrop,
}) => (
  <Card style={styles.card}>
    <Touchable
      label={joinDetails([title, detail])}
      onPress={onOpen}
      style={layout.row}
    >
      <ParkGlyph park={park} size={40} />
      <View style={layout.fill}>
        <AppText variant="label">{title}</AppText>
        <AppText variant="caption" numberOfLines={2}>
          {detail}
        </AppText>
      </View>
      <Icon name="chevron-forward" size={18} color={colors.textFaint} />
    </Touchable>
    {warning ? <Notice tone="warning" message={warning} /> : null}
    {isDue && (
      <ButtonRow>
        <PillButton label="Drop it" variant="secondary" onPress={onDrop} />
        <PillButton label="Log it" onPress={onLog} />
      </ButtonRow>
    )}
  </Card>
);

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.gap },
});

export default PlannedVisitCard;
