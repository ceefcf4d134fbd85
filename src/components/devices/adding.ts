import { router } from 'expo-router';

/** The two ways to add a device, as props for a button or a row. */
export const SEARCH_NETWORK = {
  icon: 'search',
  label: 'Search local network',
  onPress: (): void => router.push('/onboarding/search'),
} as const;

export const ADD_BY_ADDRESS = {
  icon: 'link',
  label: 'Add by address',
  onPress: (): void => router.push('/onboarding/address'),
} as const;
