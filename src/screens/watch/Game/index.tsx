import {Pager} from 'components/watch/Pager';
import {QuestionDialog} from 'components/watch/QuestionDialog';
import type {Game as GameRecord} from 'domain/game';
import {t} from 'i18n';
import {GameClock} from 'screens/watch/GameClock';
import {Halftime} from 'screens/watch/Halftime';
import {PlayClock} from 'screens/watch/PlayClock';
import {RecordFoul} from 'screens/watch/RecordFoul';
import {useWatchSelector} from 'store/watch/hooks';
import {selectActiveGame} from 'store/watch/recordsSlice';
import {useGameViewModel, type GamePage} from './useGameViewModel';

function GamePages({game}: {game: GameRecord}) {
  const viewModel = useGameViewModel(game);

  function renderPage(page: GamePage) {
    switch (page) {
      case 'clock':
        return game.status === 'halftime' ? (
          <Halftime key={page} game={game} />
        ) : (
          <GameClock
            key={page}
            game={game}
            onQuarterTap={viewModel.pressQuarter}
            onMicTap={viewModel.openRecordPage}
          />
        );
      case 'playClock':
        return <PlayClock key={page} game={game} />;
      case 'record':
        return <RecordFoul key={page} game={game} />;
    }
  }

  return (
    <>
      <Pager
        pages={viewModel.pages.map(renderPage)}
        pageIndex={viewModel.pageIndex}
        onPageChange={viewModel.showPageAt}
      />
      {viewModel.isAskingToEnd && (
        <QuestionDialog
          question={t('watch.clock.endQuestion')}
          answers={[
            {label: t('watch.endGame'), onTap: viewModel.chooseEndGame},
            {label: t('watch.clock.overtime'), onTap: viewModel.chooseOvertime},
          ]}
          onClose={viewModel.closeEndQuestion}
        />
      )}
    </>
  );
}

/** The pages of the game in progress. */
export function Game() {
  const game = useWatchSelector(selectActiveGame);
  return game === undefined ? null : <GamePages game={game} />;
}
