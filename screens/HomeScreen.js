import { useSelector } from 'react-redux';
import CatalogNote from '../components/catalog/CatalogNote';
import AppText from '../components/common/AppText';
import BadgeList from '../components/common/BadgeList';
import ButtonRow from '../components/common/ButtonRow';
import Card from '../components/common/Card';
import EmptyState from '../components/common/EmptyState';
import IconButton from '../components/common/IconButton';
import Illustration from '../components/common/Illustration';
import ListBody from '../components/common/ListBody';
import ListRow from '../components/common/ListRow';
import Notice from '../components/common/Notice';
import PillButton from '../components/common/PillButton';
import ScreenFrame from '../components/common/ScreenFrame';
import DayStrip from '../components/parks/DayStrip';
import PassCard from '../components/payback/PassCard';
import TotalPill from '../components/payback/TotalPill';
import { useCatalogStatus } from '../hooks/useCatalogStatus';
import { useFileActions } from '../hooks/useFileActions';
import { useLogButton } from '../hooks/useLogButton';
import { listBlockoutBadges } from '../services/parks/admissionService';
import { getCrowdBadge } from '../services/parks/parkDayService';
import {
  canAddPass,
  getLockReason,
} from '../services/passes/subscriptionService';
import { isRenewalDue } from '../services/passes/termService';
import { isWithinTerm } from '../services/records/ledgerService';
import {
  selectTomorrowOnceClosed,
  selectUserParksToday,
} from '../store/parkSelectors';
import {
  selectCurrentSummaries,
  selectPastPasses,
  selectPerkExpiries,
} from '../store/passSelectors';
import { selectContext, selectNow } from '../store/selectors';
import { statusColors } from '../theme';
import { sumBy } from '../utils/collections';
import { formatMoney } from '../utils/money';
import { formatCount } from '../utils/text';

const HomeScreen = ({ navigation }) => {
  const context = useSelector(selectContext);
  const now = useSelector(selectNow);
  const summaries = useSelector(selectCurrentSummaries);
  const pastPassCount = useSelector(selectPastPasses).length;
  const [nextPerkExpiry] = useSelector(selectPerkExpiries);
  const parksToday = useSelector(selectUserParksToday);
  const parksTomorrow = useSelector(selectTomorrowOnceClosed);
  const catalogStatus = useCatalogStatus();
  const getLogButton = useLogButton();
  const { restoreBackup } = useFileActions();

  const totalCents = sumBy(summaries, ({ payback }) => payback.recoveredCents);
  const totalPriceCents = sumBy(summaries, ({ pass }) => pass.pricePaid);

  const openPass = passId => navigation.navigate('PassDetail', { passId });
  const openPark = parkId => navigation.navigate('ParkDetail', { parkId });
  const addPass = () =>
    navigation.navigate(canAddPass(context) ? 'PassForm' : 'Paywall');

  const renderActions = pass => {
    const lockReason = getLockReason(context, pass);
    if (lockReason) {
      return <AppText variant="caption">{lockReason}</AppText>;
    }
    return (
      <ButtonRow>
        {(pass.kind === 'event' || isWithinTerm(pass, context.today)) && (
          <PillButton {...getLogButton(pass)} />
        )}
        {isRenewalDue(context.ledgers, pass, context.today) && (
          <PillButton
            label="Renew"
            icon="refresh"
            variant="secondary"
            onPress={() =>
              navigation.navigate('PassForm', {
                passId: pass.id,
                isRenewal: true,
              })
            }
          />
        )}
      </ButtonRow>
    );
  };

  const headerActions = (
    <>
      {summaries.length > 0 && <TotalPill cents={totalCents} />}
      <IconButton
        label="Settings"
        icon="settings-outline"
        onPress={() => navigation.navigate('Settings')}
      />
    </>
  );

  const emptyState = (
    <EmptyState
      artwork={<Illustration scene="payback" size={160} />}
      title="Has your pass paid for itself?"
      message="Add it, log your park days and watch the cost per visit fall."
    >
      <PillButton
        label={pastPassCount > 0 ? 'Add pass' : 'Add your first pass'}
        icon="add"
        onPress={addPass}
      />
      <PillButton
        label="Restore backup"
        variant="secondary"
        {...restoreBackup}
      />
    </EmptyState>
  );

  const footer = (
    <>
      {nextPerkExpiry && (
        <Card>
          <ListRow
            icon="hourglass-outline"
            iconColor={statusColors.warning.onDark}
            title={nextPerkExpiry.title}
            detail={nextPerkExpiry.detail}
            onPress={() => openPass(nextPerkExpiry.passId)}
          />
        </Card>
      )}
      {summaries.length > 0 && (
        <PillButton
          label="Add pass"
          icon="add"
          variant="secondary"
          onPress={addPass}
        />
      )}
      {parksToday.length > 0 && (
        <>
          <DayStrip
            title="Today"
            days={parksToday}
            getCrowdBadge={parkDay => getCrowdBadge(parkDay, now)}
            onOpenPark={openPark}
          />
          {parksTomorrow && (
            <DayStrip
              title="Tomorrow"
              days={parksTomorrow}
              onOpenPark={openPark}
            />
          )}
          <CatalogNote status={catalogStatus} />
        </>
      )}
      {pastPassCount > 0 && (
        <Card>
          <ListRow
            icon="archive-outline"
            title="Past passes"
            detail={formatCount(pastPassCount, 'finished term')}
            onPress={() => navigation.navigate('PastPasses')}
          />
        </Card>
      )}
    </>
  );

  return (
    <ScreenFrame title="Gateworth" headerActions={headerActions} isTab>
      <ListBody
        data={summaries}
        keyExtractor={({ pass }) => pass.id}
        initialNumToRender={2}
        isRefreshing={catalogStatus.isPulling}
        onRefresh={catalogStatus.refresh}
        renderItem={({ item: summary }) => (
          <PassCard summary={summary} onOpen={() => openPass(summary.pass.id)}>
            <BadgeList badges={listBlockoutBadges(context, summary.pass)} />
            {renderActions(summary.pass)}
          </PassCard>
        )}
        ListEmptyComponent={emptyState}
        ListFooterComponent={footer}
      >
        {!catalogStatus.hasCatalog && catalogStatus.hasFailed && (
          <Notice
            tone="warning"
            message="Can’t load parks and passes. Check your connection."
            action={{ label: 'Retry', onPress: catalogStatus.refresh }}
          />
        )}
        {summaries.length > 1 && (
          <AppText variant="label">{`${summaries.length} passes: ${formatMoney(totalCents)} recovered, ${formatMoney(totalPriceCents)} paid`}</AppText>
        )}
      </ListBody>
    </ScreenFrame>
  );
};

export default HomeScreen;
