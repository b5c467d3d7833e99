import {View} from 'react-native';
import {Text} from 'components/Text';
import {CountdownText} from 'components/watch/CountdownText';
import {PillButton} from 'components/watch/PillButton';
import {TimedButton} from 'components/watch/TimedButton';
import type {Game} from 'domain/game';
import {formatSigned, t} from 'i18n';
import {StatusLine} from 'screens/watch/gamePage/StatusLine';
import {UndoButton} from 'screens/watch/gamePage/UndoButton';
import {useFaceStyles} from 'screens/watch/gamePage/useFaceStyles';
import {HalftimeRing} from './HalftimeRing';
import {useStyles} from './styles';
import {useHalftimeViewModel} from './useHalftimeViewModel';

const STEPS = [
  {
    deltaMin: -1,
    labelKey: 'watch.halftime.subtractMinute',
    position: 'leftButton',
  },
  {deltaMin: 1, labelKey: 'watch.halftime.addMinute', position: 'rightButton'},
] as const;

export function Halftime({game}: {game: Game}) {
  const styles = useStyles();
  const faceStyles = useFaceStyles();
  const {phase, undo, adjustMinutes, startThirdQuarter} =
    useHalftimeViewModel(game);
  const showsUndo = undo.offer !== null;

  return (
    <View style={faceStyles.face}>
      <HalftimeRing game={game} />
      <View style={styles.heading}>
        <Text role="heading" size={14} color="highlight">
          {t('common.halftime')}
        </Text>
      </View>
      <View style={showsUndo ? styles.digitsBesideUndo : styles.digits}>
        <CountdownText
          testID="halftime-clock"
          endsAt={game.halftimeEndsAt}
          size={showsUndo ? 38 : 54}
        />
      </View>
      <StatusLine />
      <UndoButton undo={undo} />
      {phase === 'pending' ? (
        <>
          {STEPS.map(({deltaMin, labelKey, position}) => (
            <TimedButton
              key={position}
              label={t(labelKey)}
              style={faceStyles[position]}
              onTap={() => adjustMinutes(deltaMin)}>
              <Text size={16} weight="black" isFixedSize>
                {formatSigned(deltaMin)}
              </Text>
              <Text size={12}>{t('watch.halftime.minutes')}</Text>
            </TimedButton>
          ))}
          <TimedButton
            label={t('watch.halftime.skip')}
            style={faceStyles.bottomButton}
            onTap={startThirdQuarter}>
            <Text size={12}>{t('watch.halftime.skip')}</Text>
          </TimedButton>
        </>
      ) : (
        <PillButton
          label={t('watch.halftime.startQ3')}
          variant="primary"
          disabled={phase === 'guarded'}
          style={styles.startButton}
          onTap={startThirdQuarter}
        />
      )}
    </View>
  );
}
