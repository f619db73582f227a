// These secrets are public. They are stored only in the emulator's database.
export const TEST_EDITOR_KEY = 'test-editor-key';
export const TEST_FEED_KEY = 'test-feed-key';

/** Stores both keys, as owners of every resort. */
export const issueTestKeys = async ({ keyService, recordRepository }) => {
  const { resorts } = await recordRepository.readRecords();
  const resortIds = resorts.map(({ id }) => id);
  await keyService.issueKey(
    { name: 'Test editor', role: 'editor', resortIds },
    TEST_EDITOR_KEY,
  );
  await keyService.issueKey(
    { name: 'Simulated waits', role: 'feed', resortIds },
    TEST_FEED_KEY,
  );
};
