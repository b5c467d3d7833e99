import {useEffect, useState} from 'react';
import {useWatchServices} from 'services/ServicesContext';

/** Returns a new object, and so renders, at each ambient update. */
export function useAmbientUpdate(): {isAmbient: boolean} {
  const {gameSession, syncTransport} = useWatchServices();
  const [update, setUpdate] = useState(() => ({
    isAmbient: gameSession.isAmbient(),
  }));

  useEffect(
    () =>
      gameSession.onAmbientUpdate(isAmbient => {
        setUpdate({isAmbient});
        if (!isAmbient) {
          // Waking is not a resume, so the link raises no event for it.
          syncTransport.checkReachability();
        }
      }),
    [gameSession, syncTransport],
  );

  return update;
}
