import { useRef, useState } from 'react';
import { useStore } from 'react-redux';
import CatalogPlaceholder from '../components/catalog/CatalogPlaceholder';
import AppText from '../components/common/AppText';
import ChipField from '../components/common/ChipField';
import ConfirmDialog from '../components/common/ConfirmDialog';
import DoubleTapGuard from '../components/common/DoubleTapGuard';
import ListCard from '../components/common/ListCard';
import ListRow from '../components/common/ListRow';
import ScreenFrame from '../components/common/ScreenFrame';
import ScrollBody from '../components/common/ScrollBody';
import SectionTitle from '../components/common/SectionTitle';
import LockNotice from '../components/passes/LockNotice';
import { useAction } from '../hooks/useAction';
import { useCatalogStatus } from '../hooks/useCatalogStatus';
import { usePassLedger } from '../hooks/usePassLedger';
import { findNightOnDate } from '../services/nights/nightService';
import {
  listNightCompanions,
  listNightOptions,
  listNightPassIds,
} from '../services/nights/seasonService';
import {
  formatPassTitle,
  listHolderOptions,
} from '../services/passes/passPresenter';
import { addNights } from '../store/ledgerThunks';
import { selectLedgers } from '../store/selectors';
import { colors, layout, statusColors } from '../theme';
import { formatWeekdayDate } from '../utils/dateFormats';
import { joinDetails } from '../utils/text';

const describeOption = ({ loggedNightId, isInTerm, isSkipped }) => {
  if (loggedNightId) {
    return { icon: 'checkmark-circle', detail: 'Already logged' };
  }
  if (!isInTerm || isSkipped) {
    return {
      icon: 'ban',
      iconColor: statusColors.error.onDark,
      detail: isSkipped
        ? 'Your pass skips this night'
        : 'Outside your pass’s dates',
    };
  }
  return { icon: 'moon-outline', iconColor: colors.halloween };
};

const AddNightScreen = ({ navigation, route }) => {
  const { passId } = route.params;
  const runAction = useAction();
  const catalogStatus = useCatalogStatus();
  const store = useStore();
  const { context, ledger, pass, lockReason } = usePassLedger(passId);
  const options = listNightOptions(context, ledger);
  const { companions, usualIds } = listNightCompanions(context, pass);
  const [companionIds, setCompanionIds] = useState(usualIds);
  const [unconfirmedOption, setUnconfirmedOption] = useState(null);
  const isAdding = useRef(false);

  const openNight = nightId =>
    navigation.replace('NightDetail', { passId, nightId });

  const logNight = async date => {
    if (isAdding.current) {
      return;
    }
    isAdding.current = true;
    setUnconfirmedOption(null);
    const passIds = listNightPassIds(context, pass, { companionIds, date });
    await runAction(addNights({ passIds, date }), () =>
      openNight(
        findNightOnDate(selectLedgers(store.getState())[passId], date).id,
      ),
    );
    isAdding.current = false;
  };

  const chooseOption = option => {
    if (option.loggedNightId) {
      openNight(option.loggedNightId);
    } else if (option.isInTerm && (option.isSkipped || option.isUpcoming)) {
      setUnconfirmedOption(option);
    } else {
      logNight(option.date);
    }
  };

  const renderGroup = (title, groupOptions) =>
    groupOptions.length > 0 && (
      <>
        {title && <SectionTitle title={title} color={colors.halloween} />}
        <ListCard>
          {groupOptions.map(option => (
            <ListRow
              key={option.date}
              title={joinDetails([
                option.isTonight && 'Tonight',
                formatWeekdayDate(option.date),
              ])}
              {...describeOption(option)}
              onPress={() => chooseOption(option)}
            />
          ))}
        </ListCard>
      </>
    );

  return (
    <DoubleTapGuard style={layout.fill}>
      <ScreenFrame title="Add night" onBack={navigation.goBack}>
        <ScrollBody>
          <AppText variant="cardTitle" color={colors.halloween}>
            {formatPassTitle(context, pass)}
          </AppText>
          <LockNotice
            reason={lockReason}
            onUpgrade={() => navigation.navigate('Paywall')}
          />
          {companions.length > 0 && (
            <ChipField
              label="Going together"
              hint="They get the night too, unless their pass skips it."
              options={listHolderOptions(companions)}
              value={companionIds}
              onChange={setCompanionIds}
            />
          )}
          {options.length === 0 && (
            <CatalogPlaceholder status={catalogStatus} />
          )}
          {renderGroup(
            null,
            options.filter(option => option.isTonight),
          )}
          {renderGroup(
            'Earlier nights',
            options.filter(option => !option.isTonight && !option.isUpcoming),
          )}
          {renderGroup(
            'Coming up',
            options.filter(option => option.isUpcoming),
          )}
        </ScrollBody>
        {unconfirmedOption && (
          <ConfirmDialog
            title={
              unconfirmedOption.isSkipped
                ? 'Your pass skips this night'
                : 'This night is still to come'
            }
            message="If you add it, it counts toward your payback right away."
            confirmLabel="Add anyway"
            confirmVariant="halloween"
            onConfirm={() => logNight(unconfirmedOption.date)}
            onCancel={() => setUnconfirmedOption(null)}
          />
        )}
      </ScreenFrame>
    </DoubleTapGuard>
  );
};

export default AddNightScreen;
