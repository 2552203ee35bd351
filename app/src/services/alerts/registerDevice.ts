import type { PushAddress } from '@home-care-crm/core/alerts/pushAddress';
import type { OwnAlerts } from '@home-care-crm/core/alerts/types';
import type { PushObstacle } from '../../types/pushDevice';
import { toApiError } from '../api/ApiError';
import { api } from '../api/client';
import { pushDevice } from './pushDevice';

const ADDRESS_WAIT_MS = 20_000;

export type DeviceStanding = 'on' | PushObstacle;

/** A push service that cannot be reached often gives no answer at all. */
function addressInTime(server: OwnAlerts): Promise<PushAddress | null> {
  let timer: ReturnType<typeof setTimeout>;
  const late = new Promise<null>(resolve => {
    timer = setTimeout(() => resolve(null), ADDRESS_WAIT_MS);
  });
  const address = pushDevice.address(server).catch(() => null);
  return Promise.race([address, late]).finally(() => clearTimeout(timer));
}

/** Gives the server this device's push address, if it may have one. It never asks the user. */
export async function registerDevice(server: OwnAlerts): Promise<DeviceStanding> {
  const obstacle = await pushDevice.obstacle(server);
  if (obstacle) return obstacle;
  const address = await addressInTime(server);
  if (!address) return 'failed';
  try {
    await api.put('/alerts/device', address);
    return 'on';
  } catch (error) {
    if (toApiError(error).status === 422) return 'failed';
    throw error;
  }
}
