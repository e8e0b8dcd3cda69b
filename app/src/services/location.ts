// Where the phone is now.
import type { Place } from '@team-inbox/contract';
import { Accuracy, getCurrentPositionAsync, requestForegroundPermissionsAsync } from 'expo-location';
import { requireGranted } from './permissions';

export async function currentPlace(): Promise<Place> {
  requireGranted('location', await requestForegroundPermissionsAsync());
  const { coords } = await getCurrentPositionAsync({ accuracy: Accuracy.High });
  return { latitude: coords.latitude, longitude: coords.longitude };
}
