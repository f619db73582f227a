import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import Announcement from '../components/common/Announcement';
import AppText from '../components/common/AppText';
import Illustration from '../components/common/Illustration';
import LinkButton from '../components/common/LinkButton';
import PageDots from '../components/common/PageDots';
import PillButton from '../components/common/PillButton';
import ScrollBody from '../components/common/ScrollBody';
import { useAction } from '../hooks/useAction';
import { updateSettings } from '../store/commitThunks';
import { setReminderEnabled } from '../store/permissionThunks';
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
  const { scene, title, text } = PAGES[pageIndex];

  const finishOnboarding = () =>
    runAction(updateSettings({ hasOnboarded: true }));

  const enableVisitReminders = async () => {
    await runAction(setReminderEnabled('notifyOnProperty', true));
    await finishOnboarding();
  };

  return (
    <SafeAreaView style={styles.page}>
      <ScrollBody>
        <View style={styles.story}>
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
        </View>
      </ScrollBody>
      <View style={[layout.column, styles.controls]}>
        <PageDots pageIndex={pageIndex} pageCount={PAGES.length} />
        {pageIndex < PAGES.length - 1 ? (
          <PillButton
            label="Next"
            onPress={() => setPageIndex(pageIndex + 1)}
          />
        ) : (
          <PillButton
            label="Turn on visit reminders"
            onPress={enableVisitReminders}
          />
        )}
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
  page: { flex: 1, backgroundColor: colors.page },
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
