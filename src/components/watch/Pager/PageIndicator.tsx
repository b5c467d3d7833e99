import {View} from 'react-native';
import {t} from 'i18n';
import {useStyles} from './styles';

interface Props {
  pageCount: number;
  pageIndex: number;
}

export function PageIndicator({pageCount, pageIndex}: Props) {
  const styles = useStyles();
  return (
    <View
      accessible
      role="img"
      aria-label={t('watch.pager.position', {
        number: pageIndex + 1,
        total: pageCount,
      })}
      style={styles.indicator}>
      {Array.from({length: pageCount}, (_, index) => (
        <View
          key={index}
          style={[styles.dot, index !== pageIndex && styles.inactiveDot]}
        />
      ))}
    </View>
  );
}
