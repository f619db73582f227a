/** The first person has the same id on every phone, so that a restore recognizes them. */
export const FIRST_HOLDER = { id: 'me', name: 'Me' };

/**
 * @typedef {object} Records Everything that is stored for the user. recordSchemas.js has the fields.
 * @property {Object<string, Ledger>} ledgers By pass id.
 * @property {object[]} holders The people who hold the passes.
 * @property {object[]} ownHouses
 * @property {object[]} plannedVisits
 * @property {object[]} damagedRecords
 * @property {object} settings
 * @property {object} deliveryLog
 */

/** @returns {Records} */
export const createDefaultRecords = installId => ({
  ledgers: {},
  holders: [],
  ownHouses: [],
  plannedVisits: [],
  damagedRecords: [],
  settings: {
    installId,
    hasOnboarded: false,
    plan: 'free',
    proExpiresAt: null,
    notifyPerks: true,
    notifyEarlyClose: true,
    notifyOnProperty: false,
    notifyRenewal: true,
    hasAskedForNotifications: false,
    celebratedPassIds: [],
    lastBackupAt: null,
    unbackedRecordCount: 0,
    deviceBackup: 'unanswered',
    dismissedPromptIds: [],
  },
  deliveryLog: {
    earlyCloseAlertTimes: {},
    lastVisitReminderDate: null,
    registeredResortIds: [],
    registeredAt: null,
  },
});
