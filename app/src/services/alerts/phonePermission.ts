import { getPermissionsAsync } from 'expo-notifications';
import type { PushObstacle } from '../../types/pushDevice';

export async function permissionObstacle(): Promise<PushObstacle | null> {
  const { granted, canAskAgain } = await getPermissionsAsync();
  if (granted) return null;
  return canAskAgain ? 'notAsked' : 'denied';
}
