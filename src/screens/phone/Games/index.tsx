import SettingsIcon from 'lucide-react-native/icons/settings';
import Watch from 'lucide-react-native/icons/watch';
import {FlatList, View} from 'react-native';
import {Logo} from 'components/Logo';
import {Badge} from 'components/phone/Badge';
import {EmptyState} from 'components/phone/EmptyState';
import {IconButton} from 'components/phone/IconButton';
import {LoadState} from 'components/phone/LoadState';
import {t} from 'i18n';
import {PhoneScreen} from 'screens/phone/PhoneScreen';
import {GameRow} from './GameRow';
import {styles} from './styles';
import {useGamesViewModel} from './useGamesViewModel';

function NoGames({isWatchReachable}: {isWatchReachable: boolean}) {
  return (
    <EmptyState
      illustration={<Logo size={120} />}
      title={t('phone.games.emptyTitle')}
      hint={t('phone.games.emptyHint')}>
      <Badge
        glyph={Watch}
        tone={isWatchReachable ? 'success' : 'neutral'}
        text={t(
          isWatchReachable
            ? 'phone.games.watchConnected'
            : 'phone.games.watchAway',
        )}
      />
    </EmptyState>
  );
}

export function Games() {
  const viewModel = useGamesViewModel();
  const {games, launchStatus} = viewModel;
  const isLoaded = launchStatus === 'ready';

  return (
    <PhoneScreen
      title={t('common.appName')}
      leading={
        <View style={styles.logo}>
          <Logo size={32} />
        </View>
      }
      trailing={
        <IconButton
          label={t('phone.settings.title')}
          glyph={SettingsIcon}
          disabled={!isLoaded}
          onPress={viewModel.openSettings}
        />
      }>
      {isLoaded ? (
        <FlatList
          data={games}
          contentContainerStyle={styles.list}
          windowSize={7}
          ListEmptyComponent={
            <NoGames isWatchReachable={viewModel.isWatchReachable} />
          }
          renderItem={({item, index}) => (
            <GameRow
              game={item}
              previousCreatedAt={games[index - 1]?.createdAt}
              onOpen={viewModel.openGame}
            />
          )}
        />
      ) : (
        <LoadState
          hasFailed={launchStatus === 'failed'}
          failureMessage={t('common.loadFailed')}
          onRetry={viewModel.retryLaunch}
        />
      )}
    </PhoneScreen>
  );
}
