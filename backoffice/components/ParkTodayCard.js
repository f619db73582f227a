import { StyleSheet, View } from 'react-native';
import AppText from '../../components/common/AppText';
import Badge from '../../components/common/Badge';
import Card from '../../components/common/Card';
import ChipGroup from '../../components/common/ChipGroup';
import LinkButton from '../../components/common/LinkButton';
import { layout, spacing } from '../../theme';
import { describeHours } from '../services/recordLabels';
import { CROWD_LABELS } from '../services/todayService';

const CROWD_OPTIONS = Object.entries(CROWD_LABELS).map(([value, label]) => ({
  value,
  label,
}));

/** `status` comes from listParkStatuses. */
const ParkTodayCard = ({
  status,
  onCrowdChange,
  onHoursChange,
  onCloseEarly,
  onCloseAllDay,
}) => {
  const { park, parkDay, crowd, wordDetail, isEditorWord, canReopen } = status;
  return (
    <View role="group" aria-label={park.name}>
      <Card style={styles.card}>
        <View style={layout.wrap}>
          <View style={styles.summary}>
            <AppText variant="cardTitle" role="heading" aria-level={3}>
              {park.name}
            </AppText>
            <View style={layout.wrap}>
              <AppText>{describeHours(parkDay)}</AppText>
              {parkDay.earlyClose && (
                <Badge label="Closes early" tone="warning" />
              )}
            </View>
            {!parkDay.closed && (
              <AppText variant="caption">{wordDetail}</AppText>
            )}
          </View>
          {!parkDay.closed && (
            <ChipGroup
              label="Crowd"
              options={CROWD_OPTIONS}
              value={crowd}
              onChange={onCrowdChange}
            />
          )}
          {canReopen && (
            <LinkButton
              label="Reopen"
              onPress={() => onHoursChange({ closed: undefined })}
            />
          )}
        </View>
        {!parkDay.closed && (
          <View style={styles.actions}>
            <LinkButton label="Close early" onPress={onCloseEarly} />
            <LinkButton label="Close all day" onPress={onCloseAllDay} />
            {parkDay.earlyClose && (
              <LinkButton
                label="Use usual close"
                onPress={() => onHoursChange({ close: undefined })}
              />
            )}
            {isEditorWord && (
              <LinkButton
                label="Clear word"
                onPress={() => onCrowdChange(null)}
              />
            )}
          </View>
        )}
      </Card>
    </View>
  );
};

const styles = StyleSheet.create({
  card: { gap: 0 },
  summary: { flexGrow: 1, flexShrink: 1, flexBasis: 180, gap: 2 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.gap,
    marginBottom: -spacing.gap,
  },
});

export default ParkTodayCard;
