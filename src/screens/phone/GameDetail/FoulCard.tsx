import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {memo} from 'react';
import {View} from 'react-native';
import {IconLabel} from 'components/IconLabel';
import {Card} from 'components/phone/Card';
import {Text} from 'components/Text';
import {isAudioOutstanding, type ReceivedFoul} from 'domain/receivedGame';
import {formatFoulTime, t} from 'i18n';
import {FoulNote} from './FoulNote';
import {FoulPlayer} from './FoulPlayer';
import {styles} from './styles';

function AbsentAudio({foul}: {foul: ReceivedFoul}) {
  const isOutstanding = isAudioOutstanding(foul);
  return (
    <View style={styles.absentAudio}>
      <Text size={16}>{formatFoulTime(foul)}</Text>
      <IconLabel
        glyph={isOutstanding ? RefreshCw : TriangleAlert}
        color="warning"
        size={13}
        text={t(isOutstanding ? 'phone.foul.outstanding' : 'phone.foul.lost')}
      />
    </View>
  );
}

interface Props {
  foul: ReceivedFoul;
  gameTitle: string;
}

export const FoulCard = memo(({foul, gameTitle}: Props) => (
  <View style={styles.listItem}>
    <Card style={styles.foul}>
      {foul.synced ? (
        <FoulPlayer foul={foul} gameTitle={gameTitle} />
      ) : (
        <AbsentAudio foul={foul} />
      )}
      <FoulNote foul={foul} />
    </Card>
  </View>
));
