import {View} from 'react-native';
import {Icon} from 'components/Icon';
import {Text} from 'components/Text';
import {GameClockText} from 'components/watch/GameClockText';
import {TimedButton} from 'components/watch/TimedButton';
import type {Game} from 'domain/game';
import {formatQuarter, t} from 'i18n';
import {PlayClockRing} from 'screens/watch/gamePage/PlayClockRing';
import {useFaceStyles} from 'screens/watch/gamePage/useFaceStyles';
import {PlayClockSeconds} from './PlayClockSeconds';
import {useStyles} from './styles';
import {usePlayClockViewModel} from './usePlayClockViewModel';

const START_BUTTONS = [
  {lengthSec: 40, position: 'leftButton'},
  {lengthSec: 25, position: 'rightButton'},
] as const;

export function PlayClock({game}: {game: Game}) {
  const styles = useStyles();
  const faceStyles = useFaceStyles();
  const {gameClock, start, reset} = usePlayClockViewModel(game);

  return (
    <View style={faceStyles.face}>
      <PlayClockRing showsIdleTrack />
      <TimedButton
        {...gameClock.buttonProps}
        variant="plain"
        borderRadius={0}
        style={faceStyles.topButton}
        contentStyle={faceStyles.topButtonContent}>
        <View style={[faceStyles.topPill, styles.chip]}>
          <Text size={12} weight="black" color="highlight" isFixedSize>
            {formatQuarter(game)}
          </Text>
          <GameClockText period={game} size={18} color={gameClock.color} />
          <Icon
            glyph={gameClock.glyph}
            size={9}
            color={gameClock.color}
            isFilled
          />
        </View>
      </TimedButton>
      <PlayClockSeconds />
      {START_BUTTONS.map(({lengthSec, position}) => (
        <TimedButton
          key={lengthSec}
          label={t('watch.playClock.start', {seconds: lengthSec})}
          variant="primary"
          style={faceStyles[position]}
          onTap={atMs => start(lengthSec, atMs)}>
          <Text size={22} weight="black" isFixedSize>
            {lengthSec}
          </Text>
        </TimedButton>
      ))}
      <TimedButton
        label={t('watch.playClock.reset')}
        style={faceStyles.bottomButton}
        onTap={reset}>
        <Text size={12}>{t('watch.playClock.reset')}</Text>
      </TimedButton>
    </View>
  );
}
