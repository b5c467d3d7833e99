import {View} from 'react-native';
import {GameClockText} from 'components/watch/GameClockText';
import {TimedButton} from 'components/watch/TimedButton';
import {TEAMS, type Game} from 'domain/game';
import {getTeamTimeoutsLeft} from 'domain/teamTimeouts';
import {PlayClockRing} from 'screens/watch/gamePage/PlayClockRing';
import {StatusLine} from 'screens/watch/gamePage/StatusLine';
import {UndoButton} from 'screens/watch/gamePage/UndoButton';
import {useFaceStyles} from 'screens/watch/gamePage/useFaceStyles';
import {ClockStatus} from './ClockStatus';
import {MicButton} from './MicButton';
import {QuarterButton} from './QuarterButton';
import {useStyles} from './styles';
import {TeamTimeoutButton} from './TeamTimeoutButton';
import {useGameClockViewModel} from './useGameClockViewModel';

interface Props {
  game: Game;
  onQuarterTap(atMs: number): void;
  onMicTap(): void;
}

export function GameClock({game, onQuarterTap, onMicTap}: Props) {
  const styles = useStyles();
  const faceStyles = useFaceStyles();
  const {period, clock, undo, chargeTimeout} = useGameClockViewModel(game);
  const showsUndo = undo.offer !== null;

  return (
    <View style={faceStyles.face}>
      <PlayClockRing />
      <QuarterButton
        period={period}
        isDue={clock.state === 'expired'}
        onTap={onQuarterTap}
      />
      <TimedButton
        {...clock.buttonProps}
        variant="plain"
        borderRadius={0}
        style={showsUndo ? styles.clockBesideUndo : styles.clock}>
        <GameClockText
          testID="game-clock"
          period={game}
          size={showsUndo ? 38 : 58}
          color={clock.color}
        />
      </TimedButton>
      <StatusLine omitsRecorder>
        <ClockStatus clock={clock} period={period} />
      </StatusLine>
      <UndoButton undo={undo} />
      {TEAMS.map(team => (
        <TeamTimeoutButton
          key={team}
          team={team}
          leftCount={getTeamTimeoutsLeft(game, team)}
          onTap={atMs => chargeTimeout(team, atMs)}
        />
      ))}
      <MicButton onTap={onMicTap} />
    </View>
  );
}
