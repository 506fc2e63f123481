import type { LinkingOptions } from '@react-navigation/native';

import type { RootParams } from './types';

const PREFIX = 'daymark://';

/** The link that opens the Join screen with `code` filled in. */
export function createInviteLink(code: string): string {
  return `${PREFIX}join/${code}`;
}

export const SIGNED_OUT_LINKING: LinkingOptions<RootParams> = {
  prefixes: [PREFIX],
  config: { initialRouteName: 'SignIn', screens: { SignIn: '', Join: 'join/:code?' } },
};

export const SIGNED_IN_LINKING: LinkingOptions<RootParams> = {
  prefixes: [PREFIX],
  config: {
    initialRouteName: 'Tabs',
    screens: { Tabs: { screens: { Portal: '', Settings: 'settings' } } },
  },
};
