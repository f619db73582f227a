import { memo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { Swipeable } from 'react-native-gesture-handler';
import { colors, radii, spacing, statusColors } from '../../theme';
import { formatShortWeekday, getDayOfMonth } from '../../utils/dateFormats';
import AppText from '../common/AppText';
import Icon from '../common/Icon';
import Touchable from '../common/Touchable';
import ActivityRow, { formatRowLabel } from './ActivityRow';

const DELETE_DISTANCE = 96;
const ACCESSIBILITY_ACTIONS = [{ name: 'delete', label: 'Delete' }];

const renderDeleteBackground = () => (
  <View aria-hidden style={styles.deleteBackground}>
    <Icon name="trash" color={colors.ink} />
    <AppText variant="label" color={colors.ink}>
      Delete
    </AppText>
  </View>
);

/** `onOpen(item)` and `onDelete(item)` must be stable. */
const HistoryRow = ({ item, row, onOpen, onDelete }) => {
  // A swipe can end with the pointer still on the row, which would also count as a press.
  const isSwiping = useRef(false);
  return (
    <Swipeable
      rightThreshold={DELETE_DISTANCE}
      renderRightActions={renderDeleteBackground}
      containerStyle={styles.container}
      childrenContainerStyle={styles.surface}
      onSwipeableOpenStartDrag={() => {
        isSwiping.current = true;
      }}
      onSwipeableClose={() => {
        isSwiping.current = false;
      }}
      onSwipeableOpen={(_direction, swipeable) => {
        swipeable.close();
        onDelete(item);
      }}
    >
      <Touchable
        label={formatRowLabel(
          row,
          `${formatShortWeekday(row.date)} ${getDayOfMonth(row.date)}`,
        )}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={() => onDelete(item)}
        onPress={() => !isSwiping.current && onOpen(item)}
        style={styles.row}
      >
        <ActivityRow row={row} />
      </Touchable>
    </Swipeable>
  );
};

const styles = StyleSheet.create({
  container: { marginTop: spacing.small, borderRadius: radii.medium },
  surface: { backgroundColor: colors.card },
  row: { padding: spacing.gap },
  deleteBackground: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.small,
    padding: spacing.gutter,
    backgroundColor: statusColors.error.onDark,
  },
});

export default memo(HistoryRow);
