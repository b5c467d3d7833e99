import Check from 'lucide-react-native/icons/check';
import {useEffect, useState} from 'react';
import {Animated, View} from 'react-native';
import {Icon} from 'components/Icon';
import {Text} from 'components/Text';
import {createTransition} from 'components/watch/transition';
import type {Foul} from 'domain/foul';
import {formatFoulLabel, t} from 'i18n';
import {useStyles} from './styles';

export function SavedConfirmation({foul}: {foul: Foul}) {
  const styles = useStyles();
  const [checkScale] = useState(() => new Animated.Value(0.5));
  useEffect(() => createTransition(checkScale, 1).start(), [checkScale]);

  return (
    <View style={styles.saved}>
      <Animated.View style={[styles.check, {transform: [{scale: checkScale}]}]}>
        <Icon glyph={Check} size={34} color="background" />
      </Animated.View>
      <Text role="alert" size={22} weight="black">
        {t('watch.record.saved')}
      </Text>
      <Text size={13} color="textSecondary">
        {formatFoulLabel(foul)}
      </Text>
    </View>
  );
}
