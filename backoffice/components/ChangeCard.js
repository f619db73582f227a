import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/common/AppText';
import Badge from '../../components/common/Badge';
import Card from '../../components/common/Card';
import LinkButton from '../../components/common/LinkButton';
import { layout, sizes, spacing } from '../../theme';
import { groupDigits } from '../../utils/money';

const COLLAPSED_EDIT_COUNT = 3;

/** `change` comes from describeChange. */
const ChangeCard = ({ change, onUndo }) => {
  const { byline, title, edits, editCount, isUndone } = change;
  const [isExpanded, setIsExpanded] = useState(false);
  const shownEdits = isExpanded ? edits : edits.slice(0, COLLAPSED_EDIT_COUNT);
  const hiddenCount = editCount - shownEdits.length;
  return (
    <View role="group" aria-label={title ?? edits[0].subject}>
      <Card style={styles.card}>
        {title && <AppText variant="cardTitle">{title}</AppText>}
        {shownEdits.map(({ key, subject, details }) => (
          <View key={key}>
            <AppText variant={title ? 'label' : 'cardTitle'}>{subject}</AppText>
            {details.map(detail => (
              <AppText key={detail}>{detail}</AppText>
            ))}
          </View>
        ))}
        {isExpanded && hiddenCount > 0 && (
          <AppText variant="label">And {groupDigits(hiddenCount)} more</AppText>
        )}
        <View style={[layout.row, styles.footer]}>
          <AppText variant="caption" style={layout.fill}>
            {byline}
          </AppText>
          {!isExpanded && hiddenCount > 0 && (
            <LinkButton label="Show more" onPress={() => setIsExpanded(true)} />
          )}
          <View>
            {isUndone ? (
              <Badge label="Undone" />
            ) : (
              <LinkButton label="Undo" isCentered onPress={onUndo} />
            )}
          </View>
        </View>
      </Card>
    </View>
  );
};

const styles = StyleSheet.create({
  card: { gap: spacing.small, paddingBottom: spacing.tiny },
  footer: { minHeight: sizes.touchTarget, marginTop: -spacing.small },
});

export default ChangeCard;
