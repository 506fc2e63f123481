import type { Screens } from '../../navigation/types';
import { NewGroupScreen } from './NewGroupScreen';
import { ThreadDetailsScreen } from './ThreadDetailsScreen';
import { ThreadScreen } from './ThreadScreen';

export type ChatParams = {
  /** Opens at the message with `messageId`, or at the latest. */
  Thread: { id: string; messageId?: string };
  ThreadDetails: { id: string };
  NewGroup: undefined;
};

export const chatScreens: Screens<ChatParams> = {
  Thread: ThreadScreen,
  ThreadDetails: ThreadDetailsScreen,
  NewGroup: NewGroupScreen,
};
