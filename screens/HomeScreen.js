import { useCallback } from 'react';
import { useSelector } from 'react-redux';
import PromptCard from '../components/backup/PromptCard';
import CatalogNote from '../components/catalog/CatalogNote';
import AppText from '../components/common/AppText';
import BadgeList from '../components/common/BadgeList';
import ButtonRow from '../components/common/ButtonRow';
import IconButton from '../components/common/IconButton';
import ListBody from '../components/common/ListBody';
import ListCard from '../components/common/ListCard';
import ListRow from '../components/common/ListRow';
import Notice from '../components/common/Notice';
import PillButton from '../components/common/PillButton';
import ScreenFrame from '../components/common/ScreenFrame';
import DayStrip from '../components/parks/DayStrip';
import NoPassesState from '../components/passes/NoPassesState';
import RenewalButtons from '../components/passes/RenewalButtons';
import CompactPassCard from '../components/payback/CompactPassCard';
import HouseholdCard from '../components/payback/HouseholdCard';
import PassCard from '../components/payback/PassCard';
import TotalPill from '../components/payback/TotalPill';
import PlannedVisitList from '../components/visits/PlannedVisitList';
import { useCatalogStatus } from '../hooks/useCatalogStatus';
import { useFileActions } from '../hooks/useFileActions';
import { useHomePrompt } from '../hooks/useHomePrompt';
import { useLogButton } from '../hooks/useLogButton';
import { useLoggedTodayRow } from '../hooks/useLoggedTodayRow';
import { usePlannedVisitCards } from '../hooks/usePlannedVisitCards';
import { useTabScrollRef } from '../hooks/useTabScrollRef';
import { listBlockoutBadges } from '../services/parks/admissionPresenter';
import {
  canAddPass,
  getLockReason,
} from '../services/passes/subscriptionService';
import { isRenewalDue } from '../services/passes/termService';
import { isWithinTerm } from '../services/records/termRuleService';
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
import { formatCount } from '../utils/text';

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
  const getLoggedTodayRow = useLoggedTodayRow();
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
    const row = getLoggedTodayRow(passes);
    return row && <ListRow {...row} />;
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
          <RenewalButtons onRenew={openRenewal} />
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
        ListEmptyComponent={
          <NoPassesState
            hasPastPasses={pastPassCount > 0}
            onAddPass={addPass}
            restoreAction={restoreBackup}
          />
        }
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
