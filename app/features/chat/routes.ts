import type { Screens } from '../../navigation/types';

export type ChatParams = Record<never, never>;

export const chatScreens: Screens<ChatParams> = {};
