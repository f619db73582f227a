import { StyleSheet, View } from 'react-native';
import AppText from '../../components/common/AppText';
import Badge from '../../components/common/Badge';
import Card from '../../components/common/Card';
import ChipGroup from '../../components/common/ChipGroup';
import LinkButton from '../../components/common/LinkButton';
import { layout, sizes, spacing, statusColors } from '../../theme';
import { formatTime, formatWeekdayDate } from '../../utils/dateFormats';
import { describeHours } from '../services/recordLabels';
import { CROWD_LABELS } from '../services/todayService';

const CROWD_OPTIONS = Object.entries(CROWD_LABELS).map(([value, label]) => ({
  value,
  label,
}));

/** A card, or one line of a table if `isWide`. `status` comes from listParkStatuses. */
const ParkTodayRow = ({
  status,
  isWide,
  onCrowdChange,
  onHoursChange,
  onCloseEarly,
  onCloseAllDay,
}) => {
  const { park, parkDay, crowd, wordDetail, isEditorWord, canReopen } = status;
  const scheduledClose = status.exception?.scheduledClose;
  const isOpen = !parkDay.closed;

  const summary = (
    <View style={[layout.wrap, isWide && styles.summaryCell]}>
      <View style={styles.name}>
        <AppText variant="cardTitle" role="heading" aria-level={3}>
          {park.name}
        </AppText>
        <AppText>{describeHours(parkDay)}</AppText>
        {status.isOvernight && (
          <AppText variant="caption" color={statusColors.warning.onDark}>
            Hours of {formatWeekdayDate(parkDay.date)}
          </AppText>
        )}
      </View>
      {parkDay.earlyClose && (
        <View>
          <Badge label="Closes early" tone="warning" />
        </View>
      )}
    </View>
  );

  const clearWordLink = isOpen && isEditorWord && (
    <LinkButton label="Clear word" onPress={() => onCrowdChange(null)} />
  );

  const crowdControls = isOpen && (
    <View style={[layout.wrap, isWide && styles.crowdCell]}>
      <ChipGroup
        label="Crowd"
        options={CROWD_OPTIONS}
        value={crowd}
        onChange={onCrowdChange}
      />
      <AppText variant="caption" style={styles.wordDetail}>
        {wordDetail}
      </AppText>
      {isWide && clearWordLink}
    </View>
  );

  const hoursControls = (isOpen || canReopen) && (
    <View style={[styles.links, isWide ? styles.hoursCell : styles.cardLinks]}>
      {parkDay.earlyClose && (
        <LinkButton
          label={
            scheduledClose
              ? `Back to ${formatTime(scheduledClose)}`
              : 'Use usual close'
          }
          onPress={() =>
            onHoursChange({ close: scheduledClose, scheduledClose: undefined })
          }
        />
      )}
      {isOpen && <LinkButton label="Close early" onPress={onCloseEarly} />}
      {isOpen && !status.isOvernight && (
        <LinkButton label="Close all day" onPress={onCloseAllDay} />
      )}
      {!isWide && clearWordLink}
      {canReopen && (
        <LinkButton
          label="Reopen"
          onPress={() => onHoursChange({ closed: undefined })}
        />
      )}
    </View>
  );

  const Container = isWide ? View : Card;
  return (
    <View role="group" aria-label={park.name}>
      <Container style={isWide ? [layout.row, styles.line] : styles.card}>
        {summary}
        {crowdControls}
        {hoursControls}
      </Container>
    </View>
  );
};

const styles = StyleSheet.create({
  card: { gap: spacing.small },
  line: {
    minHeight: sizes.touchTarget + spacing.tiny,
    justifyContent: 'space-between',
  },
  name: { flexShrink: 1 },
  wordDetail: { flexGrow: 1, flexShrink: 1, flexBasis: 170 },
  links: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.gap },
  cardLinks: { marginTop: -spacing.small, marginBottom: -spacing.gap },
  summaryCell: { width: '26%' },
  crowdCell: { flexGrow: 1, flexShrink: 1, flexBasis: 400, flexWrap: 'nowrap' },
  hoursCell: { flexGrow: 2, flexBasis: 170, justifyContent: 'flex-end' },
});

export default ParkTodayRow;
