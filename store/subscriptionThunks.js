import { hasPro, PRO_PRODUCT_ID } from '../services/passes/subscriptionService';
import { rejectWithMessage, RuleError } from '../services/records/ruleError';
import { updateSettings } from './commitThunks';
import { proOfferReceived } from './transientSlice';

export const storeSubscription = ({ plan, proExpiresAt }) =>
  updateSettings({ plan, proExpiresAt: proExpiresAt ?? null });

/** Where billing cannot be reached, the stored copy of the subscription stands. */
export const syncSubscription =
  () =>
  async (dispatch, _getState, { billing }) => {
    const subscription = await billing?.getPlan().catch(() => null);
    if (subscription) {
      dispatch(proOfferReceived(subscription.offer));
      await dispatch(storeSubscription(subscription));
    }
  };

export const purchasePro =
  () =>
  async (dispatch, _getState, { billing }) => {
    const subscription = await billing.purchase(PRO_PRODUCT_ID).catch(error => {
      const outcome =
        error.code === 'cancelled' ? 'was cancelled' : 'didn’t go through';
      throw new RuleError(`The purchase ${outcome}. Your plan hasn’t changed.`);
    });
    await dispatch(storeSubscription(subscription)).catch(
      rejectWithMessage(
        'Your purchase went through, but this phone couldn’t save it. Free some space, then tap Restore purchase. You won’t be charged again.',
      ),
    );
  };

export const restorePurchase =
  () =>
  async (dispatch, _getState, { billing, clock }) => {
    const subscription = await billing
      .restore()
      .catch(
        rejectWithMessage(
          'The purchase couldn’t be restored. Your plan hasn’t changed.',
        ),
      );
    if (!hasPro(subscription, clock.now())) {
      throw new RuleError('There is no active Pro purchase to restore.');
    }
    await dispatch(storeSubscription(subscription));
  };
