import {useExpiryPhase} from 'components/watch/hooks/useExpiryPhase';
import type {Game} from 'domain/game';
import {getUndoOffer} from 'domain/undo';
import {t} from 'i18n';
import {undoAction} from 'store/watch/gameThunks';
import {useWatchDispatch} from 'store/watch/hooks';

export function useUndo(game: Game) {
  const dispatch = useWatchDispatch();
  const offer = getUndoOffer(game);
  const phase = useExpiryPhase(offer?.endsAt ?? null);

  return {
    isGuarded: phase === 'guarded',
    offer:
      offer !== null && phase === 'pending'
        ? {
            actionName: t(`watch.undo.action.${offer.action}`),
            accept: (atMs: number) => dispatch(undoAction(offer.target, atMs)),
          }
        : null,
  };
}

export type Undo = ReturnType<typeof useUndo>;
