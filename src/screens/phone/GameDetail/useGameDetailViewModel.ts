import {useCallback, useState} from 'react';
import {useAsyncLoad} from 'components/hooks/useAsyncLoad';
import {usePhoneNavigation} from 'screens/phone/routes';
import {deleteGame, loadFouls, renameGame} from 'store/phone/gameThunks';
import {usePhoneDispatch, usePhoneSelector} from 'store/phone/hooks';
import {selectFouls, selectGame} from 'store/phone/recordsSlice';

export function useGameDetailViewModel(gameId: string) {
  const dispatch = usePhoneDispatch();
  const navigation = usePhoneNavigation();
  const [dialog, setDialog] = useState<'rename' | 'delete' | null>(null);

  return {
    game: usePhoneSelector(state => selectGame(state, gameId)),
    fouls: usePhoneSelector(state => selectFouls(state, gameId)),
    foulsLoad: useAsyncLoad(
      useCallback(() => dispatch(loadFouls(gameId)), [dispatch, gameId]),
    ),
    dialog,
    setDialog,
    confirmRename(title: string) {
      dispatch(renameGame(gameId, title));
      setDialog(null);
    },
    confirmDelete() {
      setDialog(null);
      navigation.goBack();
      dispatch(deleteGame(gameId));
    },
  };
}
