import AppText from '../components/common/AppText';
import Card from '../components/common/Card';
import Illustration from '../components/common/Illustration';
import ScreenFrame from '../components/common/ScreenFrame';
import ScrollBody from '../components/common/ScrollBody';

const TOPICS = [
  {
    title: 'Stays on this phone',
    text: 'Your passes, people, visits, plans, savings, notes and nights. They leave only in a file or card that you share, or in your own iCloud or Google backup if you turn that on in Settings.',
  },
  {
    title: 'Sent to our server',
    text: 'A random install ID and which resorts you hold passes for, for early-close alerts. The ID is also used for your subscription. It isn’t tied to your name, email or phone number.',
  },
  {
    title: 'Crash reports',
    text: 'If the app crashes, a report goes to Sentry with the same install ID, your phone’s model and where the code failed. It holds none of your notes or amounts, and no location.',
  },
  {
    title: 'Your location',
    text: 'Checked on this phone, only while the on-property reminder is on. It is never stored or sent.',
  },
  {
    title: 'No ads, no tracking',
    text: 'Nothing is sold. Erase all data removes your records and their copy for the phone’s backup, asks our server to forget the install ID and makes a new one.',
  },
];

const PrivacyScreen = ({ navigation }) => (
  <ScreenFrame title="Privacy" onBack={navigation.goBack}>
    <ScrollBody>
      <Illustration scene="privacy" size={120} />
      {TOPICS.map(({ title, text }) => (
        <Card key={title}>
          <AppText variant="cardTitle" role="heading" aria-level={2}>
            {title}
          </AppText>
          <AppText>{text}</AppText>
        </Card>
      ))}
    </ScrollBody>
  </ScreenFrame>
);

export default PrivacyScreen;
