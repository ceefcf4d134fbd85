import { useEffect } from 'react';

import { getEngine } from '@/stores/engine';
import { music, stopMusic } from '@/stores/music';

/** Mounted once at the root. It ends the queue when the login of one of its tracks goes. */
export function MusicHost(): null {
  useEffect(() => {
    const { devices } = getEngine();
    return devices.state.subscribe((now, before) => {
      const gone = before.devices.filter(
        ({ id, user }) => user !== null && !now.devices.some((device) => device.id === id && device.user === user),
      );
      if (music.getState().tracks.some((track) => gone.some(({ id }) => id === track.deviceId))) stopMusic();
    });
  }, []);
  return null;
}
