import { chatText } from '../../i18n/chat';
import { ThreadScreen } from '../../screens/thread/containers/ThreadScreen';

export const chatRoutes = {
  Thread: {
    screen: ThreadScreen,
    linking: 'chat/:threadId',
    // Another thread opens on top of this one instead of replacing it.
    getId: ({ params }: { params?: { threadId?: string } }) => params?.threadId,
    options: { title: chatText.title },
  },
};
