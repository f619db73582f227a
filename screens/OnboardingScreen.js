import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { BackHandler, Platform, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';
import Announcement from '../components/common/Announcement';
import AppText from '../components/common/AppText';
import Card from '../components/common/Card';
import Illustration from '../components/common/Illustration';
import LinkButton from '../components/common/LinkButton';
import PageDots from '../components/common/PageDots';
import PillButton from '../components/common/PillButton';
import ScrollBody from '../components/common/ScrollBody';
import Snackbar from '../components/common/Snackbar';
import SwipeArea from '../components/common/SwipeArea';
import SwitchRow from '../components/common/SwitchRow';
import { useAction } from '../hooks/useAction';
import { useFileActions } from '../hooks/useFileActions';
import { updateSettings } from '../store/commitThunks';
import { setReminderEnabled } from '../store/permissionThunks';
import { selectHasFoundDeviceBackup, selectSettings } from '../store/selectors';
import { colors, layout, spacing } from '../theme';

const PAGES = [
  {
    scene: 'payback',
    title: 'Watch your pass pay for itself',
    text: 'Log each park day in two taps. See what you’ve recovered, what a visit really costs and the day you break even.',
  },
  {
    scene: 'perks',
    title: 'Leave no perk behind',
    text: 'Parking, discounts, guest tickets and monthly rewards: see what’s left, and hear about it before it runs out.',
  },
  {
    scene: 'privacy',
    title: 'Yours, and only yours',
    text: 'No account, no ads, no tracking. Your visits stay on this phone, and logging works without a signal.',
  },
  {
    scene: 'location',
    title: 'A nudge at the gate',
    text: 'Gateworth can use your location, even when the app is closed or not in use, to remind you to log the day when you arrive. Where you are is never stored or sent.',
  },
];

const OnboardingScreen = () => {
  const runAction = useAction();
  const [pageIndex, setPageIndex] = useState(0);
  const { restoreDeviceBackup } = useFileActions();
  const hasDeviceBackup = useSelector(selectHasFoundDeviceBackup);
  const { notifyOnProperty } = useSelector(selectSettings);
  const { scene, title, text } = PAGES[pageIndex];
  const isLastPage = pageIndex === PAGES.length - 1;

  const finishOnboarding = () =>
    runAction(updateSettings({ hasOnboarded: true }));

  const turnPage = step =>
    setPageIndex(Math.min(Math.max(pageIndex + step, 0), PAGES.length - 1));

  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'android' || pageIndex === 0) {
        return undefined;
      }
      const subscription = BackHandler.addEventListener(
        'hardwareBackPress',
        () => {
          setPageIndex(pageIndex - 1);
          return true;
        },
      );
      return () => subscription.remove();
    }, [pageIndex]),
  );

  return (
    <SafeAreaView style={styles.page}>
      {/* Keyed, so that each page starts at its top. */}
      <ScrollBody key={pageIndex}>
        <SwipeArea onSwipe={turnPage} style={styles.story}>
          <Illustration scene={scene} />
          <Announcement
            message={title}
            variant="title"
            color={colors.sage}
            role="heading"
            aria-level={1}
            isCentered
          />
          <AppText
            variant="input"
            color={colors.textSoft}
            isCentered
            style={styles.text}
          >
            {text}
          </AppText>
          {isLastPage && (
            <Card>
              <SwitchRow
                icon="location-outline"
                label="Visit reminders"
                isOn={notifyOnProperty}
                onChange={isOn =>
                  runAction(setReminderEnabled('notifyOnProperty', isOn))
                }
              />
            </Card>
          )}
        </SwipeArea>
      </ScrollBody>
      <Snackbar />
      <View style={[layout.column, styles.controls]}>
        <PageDots pageIndex={pageIndex} pageCount={PAGES.length} />
        {hasDeviceBackup && (
          <PillButton
            label="Restore my passes"
            icon="cloud-download-outline"
            {...restoreDeviceBackup}
          />
        )}
        <PillButton
          label={isLastPage ? 'Get started' : 'Next'}
          variant={hasDeviceBackup ? 'secondary' : 'primary'}
          onPress={isLastPage ? finishOnboarding : () => turnPage(1)}
        />
        <LinkButton
          label="Skip"
          color={colors.textSoft}
          isCentered
          onPress={finishOnboarding}
        />
      </View>
    </SafeAreaView>
  );
};

const styles = StyleSheet.create({
  page: { flex: 1, overflow: 'hidden', backgroundColor: colors.page },
  story: {
    flexGrow: 1,
    maxWidth: 360,
    alignSelf: 'center',
    justifyContent: 'center',
    gap: spacing.gutter,
  },
  text: { lineHeight: 24 },
  controls: {
    maxWidth: 400,
    gap: spacing.small,
    paddingHorizontal: spacing.wide,
    paddingBottom: spacing.gap,
  },
});

export default OnboardingScreen;
