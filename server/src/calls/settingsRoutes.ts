import { callSettingsSchema } from '@home-care-crm/core/calls/schemas';
import { flag } from '../platform/database/tables/values';
import { route, type Route } from '../platform/http/route';
import { changeCallSettings, currentCallSettings } from './settings';
import { removeGreeting } from './voicemail';

export const callSettingsRoutes: Route[] = [
  route({
    method: 'GET',
    url: '/calls/settings',
    access: 'admin',
    summary: 'The greeting, the automatic text back, and whether calls may go abroad',
    handle: currentCallSettings,
  }),
  route({
    method: 'PATCH',
    url: '/calls/settings',
    access: 'admin',
    summary: 'Change the call settings',
    body: callSettingsSchema,
    handle: ({ write, body: { textBack, textBackBody, callsAbroad } }) =>
      write(async tx => {
        await changeCallSettings(tx, {
          ...(textBack !== undefined && { textBack: flag(textBack) }),
          ...(textBackBody !== undefined && { textBackBody }),
          ...(callsAbroad !== undefined && { callsAbroad: flag(callsAbroad) }),
        });
        return currentCallSettings(tx);
      }),
  }),
  route({
    method: 'DELETE',
    url: '/calls/greeting',
    access: 'admin',
    summary: 'Remove the greeting, which turns voicemail off',
    handle: ({ write }) =>
      write(async tx => {
        await removeGreeting(tx);
        return currentCallSettings(tx);
      }),
  }),
];
