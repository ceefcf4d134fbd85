import { getEngine } from './engine';
import { showFailure } from './toast';

/** The way on from a denied permission, as a banner's action. */
export const OPEN_SYSTEM_SETTINGS = {
  label: 'Open settings',
  onPress: (): void => void getEngine().platform.lifecycle.openSystemSettings().catch(showFailure),
};
