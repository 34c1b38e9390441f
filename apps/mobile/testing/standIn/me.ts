import { BRASILIA_TIME_ZONE, shiftDay } from '@monitor-fiscal/domain';

const orgId = '00000000-0000-4000-8000-000000000001';

export const fixtureMe = today => ({
  member: {
    id: '00000000-0000-4000-8000-000000000002',
    authUserId: '00000000-0000-4000-8000-000000000003',
    orgId,
    email: 'admin@prefeitura.example',
    role: 'admin',
    status: 'active',
    biometricLock: false,
  },
  organization: {
    id: orgId,
    name: 'Prefeitura de Vila Exemplo',
    municipalityId: '5299999',
    subscriptionStatus: 'active',
    subscriptionEnds: shiftDay(today, 200),
    suspended: false,
  },
  municipality: {
    id: '5299999',
    name: 'Vila Exemplo',
    state: 'GO',
    timeZone: BRASILIA_TIME_ZONE,
    fictional: true,
  },
});
