import type { Screens } from '../../navigation/types';

export type ChatParams = {
  Thread: { id: string };
  ThreadDetails: { id: string };
  NewGroup: undefined;
};

export const chatScreens: Screens<ChatParams> = {};
