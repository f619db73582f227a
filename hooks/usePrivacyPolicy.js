import { useToast } from '../utils/useToast';
import { useAdapters } from './useAdapters';

/** Returns a function that opens the privacy policy, or null in a build that has no address for it. */
export const usePrivacyPolicy = () => {
  const { linking, privacyPolicyUrl } = useAdapters();
  const showToast = useToast();
  const openPolicy = () =>
    linking.openURL(privacyPolicyUrl).catch(() =>
      showToast({
        message: `Open ${privacyPolicyUrl} in a browser.`,
        isError: true,
      }),
    );
  return privacyPolicyUrl ? openPolicy : null;
};
