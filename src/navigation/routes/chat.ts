import { ThreadScreen } from '../../screens/thread/containers/ThreadScreen';

export const chatRoutes = {
  Thread: { screen: ThreadScreen, linking: 'chat/:threadId', options: { title: 'Chat' } },
};
