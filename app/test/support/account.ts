import type { Account } from '@home-care-crm/core/accounts/types';

export const PRIYA: Account = {
  user: {
    id: 'priya',
    businessId: 'maple',
    email: 'priya@maplecare.example',
    displayName: 'Priya Shah',
    role: 'admin',
    pushToken: null,
    language: null,
  },
  business: {
    id: 'maple',
    name: 'Maple Home Care',
    timeZone: 'America/New_York',
    country: 'US',
    businessNumber: '+12025550100',
    line: 'practice',
    reviewLink: null,
    createdAt: '2027-01-04T12:00:00.000Z',
  },
};
