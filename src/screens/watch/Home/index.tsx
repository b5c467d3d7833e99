import {useIsFocused} from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import Undo from 'lucide-react-native/icons/undo-2';
import {View} from 'react-native';
import {Logo} from 'components/Logo';
import {Text} from 'components/Text';
import {ListHeading} from 'components/watch/ListHeading';
import {ListMessage} from 'components/watch/ListMessage';
import {PillButton} from 'components/watch/PillButton';
import {QuestionDialog} from 'components/watch/QuestionDialog';
import {WatchList} from 'components/watch/WatchList';
import {formatPeriod, t} from 'i18n';
import {Launch} from 'screens/watch/Launch';
import {SaveWarning} from 'screens/watch/SaveWarning';
import {useWatchSelector} from 'store/watch/hooks';
import {selectHasActiveGame} from 'store/watch/recordsSlice';
import {ActiveGameCard} from './ActiveGameCard';
import {GameSection} from './GameSection';
import {useStyles} from './styles';
import {useHomeViewModel} from './useHomeViewModel';

function HomeList() {
  const styles = useStyles();
  const viewModel = useHomeViewModel();
  const {activeGame, recentGames, question, openReview} = viewModel;
  const isEmpty = activeGame === undefined && recentGames.length === 0;
  const previousPeriod = activeGame?.lastPeriodChange?.previousPeriod;

  if (!viewModel.isLoaded) {
    return <Launch />;
  }
  return (
    <WatchList contentStyle={[styles.list, isEmpty && styles.emptyList]}>
      {isEmpty ? (
        <View style={styles.brand}>
          <Logo size={40} />
          <Text role="heading" size={17} weight="black">
            {t('common.appName')}
          </Text>
        </View>
      ) : (
        <ListHeading>{t('common.appName')}</ListHeading>
      )}
      {activeGame && (
        <ActiveGameCard game={activeGame} onTap={viewModel.openGame} />
      )}
      <SaveWarning />
      <PillButton
        label={t('watch.newGame')}
        glyph={Plus}
        variant={activeGame ? 'secondary' : 'primary'}
        onTap={viewModel.openNewGame}
      />
      {isEmpty && <ListMessage>{t('watch.home.noGames')}</ListMessage>}
      {previousPeriod && (
        <PillButton
          label={t('watch.home.backTo', {period: formatPeriod(previousPeriod)})}
          glyph={Undo}
          color="highlight"
          size={13}
          onTap={viewModel.restorePreviousPeriod}
        />
      )}
      {activeGame && (
        <>
          <PillButton
            label={t('watch.home.review')}
            onTap={() => openReview(activeGame.id)}
          />
          <PillButton
            label={t('watch.endGame')}
            color="accentText"
            onTap={viewModel.askEndGame}
          />
        </>
      )}
      <GameSection
        heading={t('watch.home.recentGames')}
        games={recentGames}
        onOpen={openReview}
      />
      <GameSection
        heading={t('watch.home.olderGames')}
        games={viewModel.olderGames}
        onOpen={openReview}
      />
      {question !== null && (
        <QuestionDialog
          question={t(`watch.home.${question}Question`)}
          answers={[
            {label: t('watch.endGame'), onTap: viewModel.confirmEndGame},
          ]}
          onClose={viewModel.closeQuestion}
        />
      )}
    </WatchList>
  );
}

/** Unmounted behind a game in progress, whose every tap would render the list. */
export function Home() {
  const isFocused = useIsFocused();
  const hasGame = useWatchSelector(selectHasActiveGame);
  return hasGame && !isFocused ? null : <HomeList />;
}
