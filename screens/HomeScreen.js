import { useCallback } from 'react';
import { useSelector } from 'react-redux';
import PromptCard from '../components/backup/PromptCard';
import CatalogNote from '../components/catalog/CatalogNote';
import AppText from '../components/common/AppText';
import BadgeList from '../components/common/BadgeList';
import ButtonRow from '../components/common/ButtonRow';
import EmptyState from '../components/common/EmptyState';
import IconButton from '../components/common/IconButton';
import Illustration from '../components/common/Illustration';
import ListBody from '../components/common/ListBody';
import ListCard from '../components/common/ListCard';
import ListRow from '../components/common/ListRow';
import Notice from '../components/common/Notice';
import PillButton from '../components/common/PillButton';
import ScreenFrame from '../components/common/ScreenFrame';
import DayStrip from '../components/parks/DayStrip';
import CompactPassCard from '../components/payback/CompactPassCard';
import HouseholdCard from '../components/payback/HouseholdCard';
import PassCard from '../components/payback/PassCard';
import TotalPill from '../components/payback/TotalPill';
import PlannedVisitList from '../components/visits/PlannedVisitList';
import { useCatalogStatus } from '../hooks/useCatalogStatus';
import { useFileActions } from '../hooks/useFileActions';
import { useHomePrompt } from '../hooks/useHomePrompt';
import { useLogButton } from '../hooks/useLogButton';
import { usePlannedVisitCards } from '../hooks/usePlannedVisitCards';
import { useTabScrollRef } from '../hooks/useTabScrollRef';
import { listBlockoutBadges } from '../services/parks/admissionPresenter';
import {
  canAddPass,
  getLockReason,
} from '../services/passes/subscriptionService';
import { isRenewalDue } from '../services/passes/termService';
import { listOnDate, sumSavings } from '../services/records/activityService';
import { isWithinTerm } from '../services/records/termRuleService';
import { listGroupRedemptions } from '../services/visits/groupService';
import {
  describeActivities,
  getActivityRoute,
} from '../services/visits/historyPresenter';
import { listHouseholdLogPasses } from '../services/visits/partyService';
import { selectViewContext } from '../store/contexts';
import {
  selectHeldParksToday,
  selectTomorrowOnceClosed,
} from '../store/parkSelectors';
import {
  selectCurrentSummaries,
  selectNextPerkExpiry,
  selectPastTerms,
} from '../store/passSelectors';
import { statusColors } from '../theme';
import { sumBy } from '../utils/collections';
import { formatMoney } from '../utils/money';
import { formatCount, joinDetails } from '../utils/text';

const MIN_COMPACT_PASS_COUNT = 3;

const HomeScreen = ({ navigation }) => {
  const context = useSelector(selectViewContext);
  const summaries = useSelector(selectCurrentSummaries);
  const pastPassCount = useSelector(selectPastTerms).length;
  const nextPerkExpiry = useSelector(selectNextPerkExpiry);
  const parksToday = useSelector(selectHeldParksToday);
  const parksTomorrow = useSelector(selectTomorrowOnceClosed);
  const catalogStatus = useCatalogStatus();
  const getLogButton = useLogButton();
  const homePrompt = useHomePrompt();
  const plannedVisitCards = usePlannedVisitCards();
  const { restoreBackup } = useFileActions();
  const scrollRef = useTabScrollRef();

  const { ledgers, today } = context;
  // An unanswered past day must not hide the next one's warning.
  const nextPlanCards = [true, false].flatMap(
    isPast =>
      plannedVisitCards.find(
        ({ description }) => description.isPast === isPast,
      ) ?? [],
  );
  const isCompact = summaries.length >= MIN_COMPACT_PASS_COUNT;
  const totalCents = sumBy(summaries, ({ payback }) => payback.recoveredCents);

  const openPass = useCallback(
    passId => navigation.navigate('PassDetail', { passId }),
    [navigation],
  );
  const openPark = useCallback(
    parkId => navigation.navigate('ParkDetail', { parkId }),
    [navigation],
  );
  const openDayFinder = useCallback(
    () => navigation.navigate('FindDay'),
    [navigation],
  );
  const addPass = () =>
    navigation.navigate(canAddPass(context) ? 'PassForm' : 'Paywall');

  const renderLoggedToday = passes => {
    const visits = passes
      .filter(pass => pass.kind === 'annual')
      .flatMap(pass => listOnDate(ledgers[pass.id].visits, today));
    return (
      visits.length > 0 && (
        <ListRow
          icon="checkmark-circle"
          title="Today is logged"
          detail={joinDetails([
            describeActivities(context, visits).title,
            formatMoney(
              sumSavings([...visits, ...listGroupRedemptions(ledgers, visits)]),
            ),
          ])}
          onPress={() =>
            navigation.navigate(...getActivityRoute(ledgers, visits[0]))
          }
        />
      )
    );
  };

  const renderActions = pass => {
    const lockReason = getLockReason(context, pass);
    if (lockReason) {
      return <AppText variant="caption">{lockReason}</AppText>;
    }
    const openRenewal = renewal =>
      navigation.navigate('PassForm', { passId: pass.id, renewal });
    return (
      <>
        {renderLoggedToday([pass])}
        {(pass.kind === 'event' || isWithinTerm(pass, today)) && (
          <PillButton {...getLogButton(pass)} />
        )}
        {isRenewalDue(ledgers, pass, today) && (
          <ButtonRow>
            <PillButton
              label="Renew"
              variant="secondary"
              onPress={() => openRenewal('annual')}
            />
            <PillButton
              label="Continue monthly"
              variant="secondary"
              onPress={() => openRenewal('monthly')}
            />
          </ButtonRow>
        )}
      </>
    );
  };

  const renderCompactPass = useCallback(
    ({ item: summary }) => (
      <CompactPassCard summary={summary} onOpen={openPass} />
    ),
    [openPass],
  );
  const renderPass = ({ item: summary }) => (
    <PassCard summary={summary} onOpen={() => openPass(summary.pass.id)}>
      <BadgeList badges={listBlockoutBadges(context, summary.pass)} />
      {renderActions(summary.pass)}
    </PassCard>
  );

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
      <PlannedVisitList cards={nextPlanCards} />
      {parksToday.length > 0 && (
        <>
          <DayStrip
            title="Today"
            groups={parksToday}
            onFindDay={openDayFinder}
            onOpenPark={openPark}
          />
          {parksTomorrow && (
            <DayStrip
              title="Tomorrow"
              groups={parksTomorrow}
              onOpenPark={openPark}
            />
          )}

          <CatalogNote status={catalogStatus} />
        </>
      )}
      {summaries.length > 0 && homePrompt && <PromptCard {...homePrompt} />}
      {summaries.length + pastPassCount > 0 && (
        <ListCard>
          {nextPerkExpiry && (
            <ListRow
              icon="hourglass-outline"
              iconColor={statusColors.warning.onDark}
              title={nextPerkExpiry.title}
              detail={nextPerkExpiry.detail}
              onPress={() => openPass(nextPerkExpiry.passId)}
            />
          )}
          {summaries.length > 0 && (
            <ListRow
              icon="add-circle-outline"
              title="Add pass"
              onPress={addPass}
            />
          )}
          {pastPassCount > 0 && (
            <ListRow
              icon="archive-outline"
              title="Past passes"
              detail={formatCount(pastPassCount, 'finished term')}
              onPress={() => navigation.navigate('PastPasses')}
            />
          )}
        </ListCard>
      )}
    </>
  );

  return (
    <ScreenFrame title="Gateworth" headerActions={headerActions} isTab>
      <ListBody
        ref={scrollRef}
        data={summaries}
        keyExtractor={({ pass }) => pass.id}
        initialNumToRender={6}
        isRefreshing={catalogStatus.isPulling}
        onRefresh={catalogStatus.refresh}
        renderItem={isCompact ? renderCompactPass : renderPass}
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
        {summaries.length === 0 && homePrompt && <PromptCard {...homePrompt} />}
        {isCompact && (
          <HouseholdCard
            recoveredCents={totalCents}
            priceCents={sumBy(summaries, ({ payback }) => payback.priceCents)}
            passCount={summaries.length}
          >
            {renderLoggedToday(summaries.map(({ pass }) => pass))}
            <ButtonRow>
              {listHouseholdLogPasses(context).map(pass => (
                <PillButton key={pass.id} {...getLogButton(pass)} />
              ))}
            </ButtonRow>
          </HouseholdCard>
        )}
      </ListBody>
    </ScreenFrame>
  );
};

export default HomeScreen;
