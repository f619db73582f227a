import { useRef, useState } from 'react';
import { useSelector } from 'react-redux';
import CatalogPlaceholder from '../components/catalog/CatalogPlaceholder';
import ConfirmDialog from '../components/common/ConfirmDialog';
import ListCard from '../components/common/ListCard';
import ListRow from '../components/common/ListRow';
import ScreenFrame from '../components/common/ScreenFrame';
import ScrollBody from '../components/common/ScrollBody';
import SectionTitle from '../components/common/SectionTitle';
import { useAction } from '../hooks/useAction';
import { useCatalogStatus } from '../hooks/useCatalogStatus';
import { usePassContext } from '../hooks/usePassContext';
import { listNightOptions } from '../services/nights/seasonService';
import { createRecordId } from '../store/commitThunks';
import { addNight } from '../store/ledgerThunks';
import { selectTonightDate } from '../store/selectors';
import { colors, statusColors } from '../theme';
import { formatWeekdayDate } from '../utils/dateFormats';
import { joinDetails } from '../utils/text';

const describeOption = ({ loggedNightId, isWithinTerm, isSkipped }) => {
  if (loggedNightId) {
    return { icon: 'checkmark-circle', detail: 'Already logged' };
  }
  if (!isWithinTerm || isSkipped) {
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
  const { catalog, ledger } = usePassContext(passId);
  const options = listNightOptions(
    catalog,
    ledger,
    useSelector(selectTonightDate),
  );
  const [unconfirmedOption, setUnconfirmedOption] = useState(null);
  const isAdding = useRef(false);

  const openNight = nightId =>
    navigation.replace('NightDetail', { passId, nightId });

  const logNight = async date => {
    if (isAdding.current) {
      return;
    }
    const id = createRecordId();
    isAdding.current = true;
    setUnconfirmedOption(null);
    await runAction(addNight({ id, passId, date }), () => openNight(id));
    isAdding.current = false;
  };

  const chooseOption = option => {
    if (option.loggedNightId) {
      openNight(option.loggedNightId);
    } else if (option.isWithinTerm && (option.isSkipped || option.isUpcoming)) {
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
    <ScreenFrame title="Add night" onBack={navigation.goBack}>
      <ScrollBody>
        {options.length === 0 && <CatalogPlaceholder status={catalogStatus} />}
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
          onConfirm={() => logNight(unconfirmedOption.date)}
          onCancel={() => setUnconfirmedOption(null)}
        />
      )}
    </ScreenFrame>
  );
};

export default AddNightScreen;
