import {useEffect, useState} from 'react';
import {useWatchServices} from 'services/ServicesContext';

/** Returns the time of the latest ambient update, or null while interactive. */
export function useAmbientUpdate(): number | null {
  const {gameSession, timeSource, syncTransport} = useWatchServices();
  const [updatedAtMs, setUpdatedAtMs] = useState(() =>
    gameSession.isAmbient() ? timeSource.getNowMs() : null,
  );

  useEffect(
    () =>
      gameSession.onAmbientUpdate(isAmbient => {
        setUpdatedAtMs(isAmbient ? timeSource.getNowMs() : null);
        if (!isAmbient) {
          // Waking is not a resume, so the link raises no event for it.
          syncTransport.checkReachability();
        }
      }),
    [gameSession, syncTransport, timeSource],
  );

  return updatedAtMs;
}
