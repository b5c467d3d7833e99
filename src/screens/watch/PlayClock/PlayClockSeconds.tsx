import {View} from 'react-native';
import {IconLabel} from 'components/IconLabel';
import {Text} from 'components/Text';
import {t} from 'i18n';
import {StatusLine} from 'screens/watch/gamePage/StatusLine';
import {usePlayClock} from 'screens/watch/gamePage/usePlayClock';
import {useStyles} from './styles';

export function PlayClockSeconds() {
  const styles = useStyles();
  const {isIdle, isExpired, lengthSec, remainingSec, color} = usePlayClock();
  return (
    <>
      <View style={styles.seconds}>
        <Text
          testID="play-clock"
          size={64}
          weight="black"
          color={isIdle ? 'textMuted' : color}
          isFixedSize>
          {isIdle ? lengthSec : remainingSec}
        </Text>
      </View>
      <StatusLine>
        {isIdle && (
          <IconLabel color="textSecondary" text={t('watch.playClock.title')} />
        )}
        {isExpired && (
          <IconLabel color="accentText" text={t('watch.playClock.delay')} />
        )}
      </StatusLine>
    </>
  );
}
