import type { RouteTable, Stage } from '../../navigation/routeTable';

export interface SettingsRoutes {
  Settings: undefined;
  ChangePassword: undefined;
  DeleteAccount: undefined;
  Privacy: undefined;
  Members: undefined;
  InviteMember: undefined;
}

const stages: Stage[] = ['open', 'blocked'];

export const settingsRoutes: RouteTable<SettingsRoutes> = {
  Settings: {
    path: 'settings',
    stages,
    load: () => import('./SettingsPage').then(code => code.SettingsPage),
  },
  ChangePassword: {
    path: 'settings/password',
    stages,
    load: () => import('./ChangePasswordPage').then(code => code.ChangePasswordPage),
  },
  DeleteAccount: {
    path: 'settings/delete-account',
    stages,
    load: () => import('./DeleteAccountPage').then(code => code.DeleteAccountPage),
  },
  Privacy: {
    path: 'privacy',
    stages: [...stages, 'signedOut'],
    load: () => import('./PrivacyPage').then(code => code.PrivacyPage),
  },
  Members: {
    path: 'members',
    stages,
    load: () => import('../Members/MembersPage').then(code => code.MembersPage),
  },
  InviteMember: {
    path: 'members/new',
    stages,
    load: () => import('../Members/InviteMemberPage').then(code => code.InviteMemberPage),
  },
};
