import type { RouteTable } from '../../navigation/routeTable';

export interface GateRoutes {
  SignIn: undefined;
  ForgotPassword: undefined;
  PasteCode: undefined;
  Blocked: undefined;
}

export const gateRoutes: RouteTable<GateRoutes> = {
  SignIn: {
    path: 'sign-in',
    stages: ['signedOut'],
    load: () => import('../SignIn/SignInPage').then(code => code.SignInPage),
  },
  ForgotPassword: {
    path: 'forgot-password',
    stages: ['signedOut'],
    load: () => import('../SignIn/ForgotPasswordPage').then(code => code.ForgotPasswordPage),
  },
  PasteCode: {
    path: 'code',
    stages: ['signedOut'],
    load: () => import('../SignIn/PasteCodePage').then(code => code.PasteCodePage),
  },
  Blocked: {
    path: 'blocked',
    stages: ['blocked'],
    load: () => import('./BlockedPage').then(code => code.BlockedPage),
  },
};
