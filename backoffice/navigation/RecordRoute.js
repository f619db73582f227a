import { useState } from 'react';
import EmptyState from '../../components/common/EmptyState';
import ScreenFrame from '../../components/common/ScreenFrame';
import ScrollBody from '../../components/common/ScrollBody';
import { useWorkspace } from '../hooks/useWorkspace';
import BlockoutFormScreen from '../screens/BlockoutFormScreen';
import RecordFormScreen from '../screens/RecordFormScreen';
import { canAddRecord } from '../services/recordListService';

/** Opens the form of the record that the route names, or of a new one without an `id`. */
const RecordRoute = ({ navigation, route }) => {
  const workspace = useWorkspace();
  const { type, id, eventId } = route.params;
  const isCalendar = type === 'blockoutCalendars';
  // Decided once: saving a new resort uses up the id that made the form available.
  const [isAvailable] = useState(() =>
    id
      ? workspace.index[isCalendar ? 'tiers' : type].has(id)
      : canAddRecord(workspace, type),
  );
  if (!isAvailable) {
    return (
      <ScreenFrame title="Not found" onBack={navigation.goBack}>
        <ScrollBody>
          <EmptyState
            icon="search-outline"
            title="Nothing at this link"
            message="It may belong to a resort that your key doesn’t cover. Go back and choose from a list."
          />
        </ScrollBody>
      </ScreenFrame>
    );
  }
  return isCalendar ? (
    <BlockoutFormScreen navigation={navigation} tierId={id} />
  ) : (
    <RecordFormScreen
      navigation={navigation}
      type={type}
      id={id}
      eventId={eventId}
    />
  );
};

export default RecordRoute;
