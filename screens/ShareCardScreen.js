import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import ButtonRow from '../components/common/ButtonRow';
import Card from '../components/common/Card';
import DoubleTapGuard from '../components/common/DoubleTapGuard';
import PillButton from '../components/common/PillButton';
import ScreenFrame from '../components/common/ScreenFrame';
import ScrollBody from '../components/common/ScrollBody';
import { SHARE_CARD_SIZE } from '../components/common/ShareCardFrame';
import SwitchRow from '../components/common/SwitchRow';
import NightShareCard from '../components/nights/NightShareCard';
import PaybackShareCard from '../components/payback/PaybackShareCard';
import { useAction } from '../hooks/useAction';
import {
  buildNightCard,
  buildSeasonCard,
} from '../services/nights/nightCardPresenter';
import {
  buildPaidBackCard,
  buildRecapCard,
} from '../services/payback/paybackCardPresenter';
import { selectViewContext } from '../store/contexts';
import { shareImage } from '../store/fileThunks';
import { colors, radii, spacing } from '../theme';

const IMAGE_PIXELS = { width: 1080, height: 1350 };

const CARD_BUILDERS = {
  night: buildNightCard,
  season: buildSeasonCard,
  paidBack: buildPaidBackCard,
  recap: buildRecapCard,
};

/** `route.params` has the card's `kind` and whatever its builder needs. */
const ShareCardScreen = ({ navigation, route }) => {
  const { kind, passId } = route.params;
  const runAction = useAction();
  const context = useSelector(selectViewContext);
  const cardRef = useRef(null);
  const [isSharing, setIsSharing] = useState(false);
  const [hasAmounts, setHasAmounts] = useState(true);
  const [hasNames, setHasNames] = useState(true);
  const [scale, setScale] = useState(0);
  const card = CARD_BUILDERS[kind](context, route.params, {
    hasAmounts,
    hasNames,
  });
  const CardImage =
    card.theme === 'halloween' ? NightShareCard : PaybackShareCard;

  const shareCard = async () => {
    setIsSharing(true);
    await runAction(
      shareImage(cardRef, {
        fileName: `gateworth-${card.fileName}.png`,
        ...IMAGE_PIXELS,
      }),
    );
    setIsSharing(false);
  };

  const footer = (
    <DoubleTapGuard>
      <ButtonRow>
        <PillButton
          label="Done"
          variant="secondary"
          onPress={() =>
            kind === 'night'
              ? navigation.popTo('PassDetail', { passId })
              : navigation.goBack()
          }
        />
        <PillButton
          label="Share"
          icon="share-outline"
          variant={card.theme === 'halloween' ? 'halloween' : 'primary'}
          isBusy={isSharing}
          onPress={shareCard}
        />
      </ButtonRow>
    </DoubleTapGuard>
  );

  return (
    <ScreenFrame title="Share card" onBack={navigation.goBack} footer={footer}>
      <ScrollBody>
        <View
          style={styles.preview}
          onLayout={event =>
            setScale(event.nativeEvent.layout.width / SHARE_CARD_SIZE.width)
          }
        >
          <View style={{ transform: [{ scale }] }}>
            <CardImage ref={cardRef} card={card} />
          </View>
        </View>
        {(card.offersAmounts || card.offersNames) && (
          <Card style={styles.options}>
            {card.offersAmounts && (
              <SwitchRow
                icon="cash-outline"
                label="Show amounts"
                isOn={hasAmounts}
                onChange={setHasAmounts}
              />
            )}
            {card.offersNames && (
              <SwitchRow
                icon="person-outline"
                label="Show names"
                isOn={hasNames}
                onChange={setHasNames}
              />
            )}
          </Card>
        )}
      </ScrollBody>
    </ScreenFrame>
  );
};

const styles = StyleSheet.create({
  preview: {
    width: '100%',
    maxWidth: 480,
    aspectRatio: SHARE_CARD_SIZE.width / SHARE_CARD_SIZE.height,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.track,
    borderRadius: radii.large,
  },
  options: { gap: 0, paddingVertical: spacing.tiny },
});

export default ShareCardScreen;
