export const LINK_PREFIX = 'gateworth://';

export const createLink = (...segments) => LINK_PREFIX + segments.join('/');
