import { StyleSheet, View } from 'react-native';
import { colors, layout, radii } from '../../theme';
import { joinDetails } from '../../utils/text';
import AppText from '../common/AppText';
import Card from '../common/Card';
import Icon from '../common/Icon';
import Touchable from '../common/Touchable';
import PaybackSummary from './PaybackSummary';

/** With `onOpen` the card is titled with the pass's name and opens it. `children` are its actions. */
const PassCard = ({ summary, onOpen, children }) => {
  const isEventPass = summary.pass.kind === 'event';
  const details = joinDetails([summary.subtitle, summary.termStatus]);
  const caption = <AppText variant="caption">{details}</AppText>;
  return (
    <Card
      color={isEventPass ? colors.halloweenPanel : colors.greenPanel}
      style={styles.card}
    >
      {onOpen ? (
        <>
          <Touchable
            label={joinDetails([summary.name, details])}
            onPress={onOpen}
            style={layout.row}
          >
            <View style={layout.fill}>
              <AppText variant="heading">{summary.name}</AppText>
              {caption}
            </View>
            <Icon
              name="chevron-forward"
              color={isEventPass ? colors.halloween : colors.sage}
            />
          </Touchable>
          {/* A wider target for touch; screen readers use the button above and read each figure. */}
          <Touchable
            role="none"
            accessible={false}
            tabIndex={-1}
            onPress={onOpen}
          >
            <PaybackSummary summary={summary} />
          </Touchable>
        </>
      ) : (
        <>
          {caption}
          <PaybackSummary summary={summary} />
        </>
      )}
      {children}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { borderRadius: radii.hero },
});

export default PassCard;
