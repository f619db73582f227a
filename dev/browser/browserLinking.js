import { LINK_PREFIX } from '../../utils/links';

// The address is reset so that a reload restarts the app and does not follow the link again.
const consumeAddress = () => {
  const path = location.pathname.slice(1);
  history.replaceState(null, '', '/');
  return path ? LINK_PREFIX + path : null;
};

/** Presents the page's path as a `gateworth://` link. */
export const linking = {
  getInitialURL: async () => consumeAddress(),
  openURL: async url => window.open(url),
  addEventListener: (_eventType, listener) => {
    const emitLink = () => listener({ url: consumeAddress() });
    window.addEventListener('popstate', emitLink);
    return { remove: () => window.removeEventListener('popstate', emitLink) };
  },
};

export const openLink = link => {
  history.replaceState(
    null,
    '',
    `/${link.replace(LINK_PREFIX, '').replace(/^\/+/, '')}`,
  );
  window.dispatchEvent(new PopStateEvent('popstate'));
};
