import { ROUTES } from '../../constants/routes';
import { QueueScreen } from './QueueScreen';

export const queueScreens = {
  member: { [ROUTES.QUEUE]: QueueScreen },
};
