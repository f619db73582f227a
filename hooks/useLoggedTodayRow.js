import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { listOnDate, sumSavings } from '../services/records/activityService';
import { listGroupRedemptions } from '../services/visits/groupService';
import {
  describeActivities,
  getActivityRoute,
} from '../services/visits/historyPresenter';
import { selectViewContext } from '../store/contexts';
import { formatMoney } from '../utils/money';
import { joinDetails } from '../utils/text';

/** Returns a function from passes to the ListRow props of their visit today, or to null. */
export const useLoggedTodayRow = () => {
  const navigation = useNavigation();
  const context = useSelector(selectViewContext);
  const { ledgers, today } = context;

  return passes => {
    const visits = passes
      .filter(pass => pass.kind === 'annual')
      .flatMap(pass => listOnDate(ledgers[pass.id].visits, today));
    if (visits.length === 0) {
      return null;
    }
    return {
      icon: 'checkmark-circle',
      title: 'Today is logged',
      detail: joinDetails([
        describeActivities(context, visits).title,
        formatMoney(
          sumSavings([...visits, ...listGroupRedemptions(ledgers, visits)]),
        ),
      ]),
      onPress: () =>
        navigation.navigate(...getActivityRoute(ledgers, visits[0])),
    };
  };
};
