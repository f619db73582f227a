// What the user sees and hears of a notification that notifee has validated.

const HTML_ENTITIES = { '&amp;': '&', '&gt;': '>', '&lt;': '<' };
const GROUP_ALERT_SUMMARY = 1;

// The plain text of HtmlCompat.fromHtml.
const renderHtml = html =>
  html
    .replace(/[ \n]+/g, ' ')
    .replaceAll('<br>', '\n')
    .replace(/<[^>]*>/g, '')
    .replace(/&(amp|gt|lt);/g, entity => HTML_ENTITIES[entity]);

export const renderAndroidNotification = (
  { title, body, android },
  { isUpdate },
) => {
  const isMutedByGroup =
    Boolean(android.groupId) &&
    android.groupAlertBehavior === GROUP_ALERT_SUMMARY;
  return {
    title: renderHtml(title),
    body: renderHtml(body),
    expandedBody: renderHtml(android.style?.text ?? body),
    actions: (android.actions ?? []).map(action => ({
      id: action.pressAction.id,
      label: renderHtml(action.title),
      opensApp: Boolean(action.pressAction.launchActivity),
    })),
    isAlerting: !isMutedByGroup && !(isUpdate && android.onlyAlertOnce),
  };
};

export const renderIosNotification = (
  { title, body, ios },
  { categories, isAppActive },
) => {
  const category = categories.find(({ id }) => id === ios.categoryId);
  const { banner, sound } = ios.foregroundPresentationOptions;
  return {
    title,
    body,
    expandedBody: body,
    actions: (category?.actions ?? []).map(action => ({
      id: action.id,
      label: action.title,
      opensApp: action.foreground,
    })),
    isAlerting: isAppActive
      ? banner || (sound && Boolean(ios.sound))
      : ios.interruptionLevel !== 'passive',
  };
};
