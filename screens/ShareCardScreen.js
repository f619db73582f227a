import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import ButtonRow from '../components/common/ButtonRow';
import PillButton from '../components/common/PillButton';
import ScreenFrame from '../components/common/ScreenFrame';
import ScrollBody from '../components/common/ScrollBody';
import NightCard, { NIGHT_CARD_SIZE } from '../components/nights/NightCard';
import { useAction } from '../hooks/useAction';
import { useNight } from '../hooks/useNight';
import { shareImage } from '../store/fileThunks';
import { colors, radii } from '../theme';

const IMAGE_PIXELS = { width: 1080, height: 1350 };

const ShareCardScreen = ({ navigation, route }) => {
  const runAction = useAction();
  const cardRef = useRef(null);
  const [isSharing, setIsSharing] = useState(false);
  const { night, eventName, houses, averageLabel } = useNight(route.params);
  const [scale, setScale] = useState(0);

  const shareCard = async () => {
    setIsSharing(true);
    await runAction(
      shareImage(cardRef, {
        fileName: `gateworth-night-${night.date}.png`,
        ...IMAGE_PIXELS,
      }),
    );
    setIsSharing(false);
  };

  const footer = (
    <ButtonRow>
      <PillButton
        label="Done"
        variant="secondary"
        onPress={() => navigation.popTo('PassDetail', { passId: night.passId })}
      />
      <PillButton
        label="Share"
        icon="share-outline"
        variant="halloween"
        isBusy={isSharing}
        onPress={shareCard}
      />
    </ButtonRow>
  );

  return (
    <ScreenFrame title="Share card" onBack={navigation.goBack} footer={footer}>
      <ScrollBody>
        <View
          style={styles.preview}
          onLayout={event =>
            setScale(event.nativeEvent.layout.width / NIGHT_CARD_SIZE.width)
          }
        >
          <View style={{ transform: [{ scale }] }}>
            <NightCard
              ref={cardRef}
              eventName={eventName}
              date={night.date}
              houses={houses.filter(house => house.stamp)}
              averageLabel={averageLabel}
            />
          </View>
        </View>
      </ScrollBody>
    </ScreenFrame>
  );
};

const styles = StyleSheet.create({
  preview: {
    width: '100%',
    maxWidth: 480,
    aspectRatio: NIGHT_CARD_SIZE.width / NIGHT_CARD_SIZE.height,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    marginVertical: 'auto',
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.track,
    borderRadius: radii.large,
  },
});

export default ShareCardScreen;
