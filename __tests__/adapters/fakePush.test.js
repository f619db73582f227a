import { createFakePush } from '../../dev/fakes/fakePush';
import { describePushContract } from './contracts/pushContract';

describePushContract(() => {
  const service = createFakePush();
  return { service, sendEarlyClose: service.sendEarlyClose };
});
