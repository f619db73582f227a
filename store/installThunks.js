import { DAY_MS } from '../functions/contract/calendarDates';
import { listPasses } from '../services/records/ledgerService';
import { listUnique } from '../utils/collections';
import { updateDeliveryLog } from './commitThunks';
import { getActionContext } from './contexts';

// The server expires a record that is not sent again.
const REGISTRATION_INTERVAL_MS = 30 * DAY_MS;

const listHeldResortIds = ({ ledgers, catalog, today }) =>
  listUnique(
    listPasses(ledgers)
      .filter(
        pass => pass.expiryDate >= today && catalog.resorts[pass.resortId],
      )
      .map(pass => pass.resortId),
  ).sort();

const isRegistrationCurrent = ({ deliveryLog, now }, resortIds) =>
  resortIds.join() === deliveryLog.registeredResortIds.join() &&
  (resortIds.length === 0 ||
    now - deliveryLog.registeredAt < REGISTRATION_INTERVAL_MS);

export const syncRegistration =
  () =>
  (dispatch, getState, { clock, installRepository, requestQueue }) =>
    requestQueue.enqueue(async () => {
      const context = getActionContext(getState(), clock.now());
      const { installId } = context.settings;
      const resortIds = listHeldResortIds(context);
      if (isRegistrationCurrent(context, resortIds)) {
        return;
      }
      try {
        await installRepository.registerInstall(installId, resortIds);
        await dispatch(
          updateDeliveryLog(installId, {
            registeredResortIds: resortIds,
            registeredAt: context.now,
          }),
        );
      } catch {
        // The next successful refresh sends it again.
      }
    });

/** Tried once. Where it fails, the server's record expires by itself. */
export const unregisterInstall =
  installId =>
  (_dispatch, _getState, { installRepository, requestQueue }) =>
    requestQueue.enqueue(() =>
      installRepository.registerInstall(installId, []).catch(() => {}),
    );
