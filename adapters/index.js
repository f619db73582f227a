import appConfig from '../app.json';
import { clock } from './clockAdapter';
import { createCrashReports } from './crashReportsAdapter';
import DateInput from './DateInput';
import { deviceBackup } from './deviceBackupAdapter';
import { files } from './filesAdapter';
import { haptics } from './hapticsAdapter';
import { linking } from './linkingAdapter';
import { location } from './locationAdapter';
import { network } from './networkAdapter';
import { notifications } from './notificationsAdapter';
import { sharing } from './sharingAdapter';
import { storage } from './storageAdapter';
import { createUuid } from './uuidAdapter';

/** Every argument of createRuntime except `billing` and `push`. */
export const deviceAdapters = {
  server: { baseURL: appConfig.serverUrl },
  privacyPolicyUrl: appConfig.privacyPolicyUrl,
  clock,
  storage,
  createUuid,
  DateInput,
  linking,
  notifications,
  location,
  sharing,
  files,
  deviceBackup,
  haptics,
  network,
  crashReports: createCrashReports(appConfig.sentryDsn),
};
