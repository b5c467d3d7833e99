import {usePreventRemove} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import type {GameOptionName, GameOptions} from 'domain/settings';
import {formatDate, t} from 'i18n';
import {useWatchNavigation} from 'screens/watch/routes';
import {useWatchServices} from 'services/ServicesContext';
import {selectSettings} from 'store/shared/settingsSlice';
import {startGame} from 'store/watch/gameThunks';
import {useWatchDispatch, useWatchSelector} from 'store/watch/hooks';
import {selectHasActiveGame} from 'store/watch/recordsSlice';

export function useNewGameViewModel() {
  const dispatch = useWatchDispatch();
  const navigation = useWatchNavigation();
  const {timeSource} = useWatchServices();
  const settings = useWatchSelector(selectSettings);
  const hasStarted = useWatchSelector(selectHasActiveGame);
  const [defaultTitle] = useState(() =>
    t('watch.setup.defaultTitle', {
      dateTime: formatDate(timeSource.getWallClockMs(), 'defaultTitle'),
    }),
  );
  const [typedTitle, setTypedTitle] = useState('');
  const [editedOptions, setEditedOptions] = useState<Partial<GameOptions>>({});
  const [discard, setDiscard] = useState<{confirm(): void} | null>(null);
  const options: GameOptions = {...settings, ...editedOptions};
  const title = typedTitle.trim() || defaultTitle;

  usePreventRemove(title !== defaultTitle && !hasStarted, ({data}) =>
    setDiscard({confirm: () => navigation.dispatch(data.action)}),
  );

  // After the render that lifts `usePreventRemove`.
  useEffect(() => {
    if (hasStarted) {
      navigation.replace('Game');
    }
  }, [hasStarted, navigation]);

  return {
    title,
    typedTitle,
    setTypedTitle,
    options,
    setOption: (name: GameOptionName, value: number) =>
      setEditedOptions(current => ({...current, [name]: value})),
    discard,
    cancelDiscard: () => setDiscard(null),
    start: () => dispatch(startGame(title, options)),
  };
}
