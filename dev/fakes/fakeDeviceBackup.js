// Outside the app's own keys, as the real file is outside its store.
export const DEVICE_BACKUP_KEY = 'device:backup';

export const createFakeDeviceBackup = storage => ({
  read: () => storage.getItem(DEVICE_BACKUP_KEY),
  write: text => storage.setItem(DEVICE_BACKUP_KEY, text),
  remove: () => storage.removeMany([DEVICE_BACKUP_KEY]),
});
