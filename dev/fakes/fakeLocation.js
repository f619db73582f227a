import { createPermissionMethods } from './simulatedDevice';

export const createFakeLocation = ({ device }) => {
  let isMonitoring = false;

  const getPosition = async () => {
    const { locationPermission, position } = device.getState();
    return ['granted', 'foreground'].includes(locationPermission)
      ? position
      : null;
  };

  return {
    ...createPermissionMethods(device, 'locationPermission'),
    getPosition,
    setMonitoring: async isEnabled => {
      isMonitoring = isEnabled;
    },
    onWake: handler =>
      device.watchValue('position', () => isMonitoring && handler()),
  };
};
