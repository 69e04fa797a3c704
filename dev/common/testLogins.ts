export const TEST_PASSWORD = 'amberlane';

export const DRIVER_LOGINS = {
  rashid: { staffId: 'DRV-014', fullName: 'Rashid Malik', description: 'Start here, trips today' },
  joseph: { staffId: 'DRV-021', fullName: 'Joseph Dias', description: 'Already on duty' },
  anil: { staffId: 'DRV-017', fullName: 'Anil Kumar', description: 'On a break' },
  samir: { staffId: 'DRV-025', fullName: 'Samir Bashir', description: 'New, no history' },
  farid: { staffId: 'DRV-009', fullName: 'Farid Haddad', description: 'Disabled account' },
} as const;

export const DISPATCHER_LOGIN = { username: 'office', fullName: 'Huda Rahman' } as const;
