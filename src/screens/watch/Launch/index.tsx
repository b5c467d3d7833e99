import {StyleSheet, View} from 'react-native';
import {Logo} from 'components/Logo';
import {WatchWarning} from 'components/watch/WatchWarning';
import {t} from 'i18n';
import {selectLaunchStatus} from 'store/shared/launchSlice';
import {useWatchDispatch, useWatchSelector} from 'store/watch/hooks';
import {launchWatch} from 'store/watch/launchThunks';

/** Shown until the stored games are loaded. */
export function Launch() {
  const dispatch = useWatchDispatch();
  const launchStatus = useWatchSelector(selectLaunchStatus);

  return launchStatus === 'failed' ? (
    <WatchWarning
      message={t('common.loadFailed')}
      actionLabel={t('common.retry')}
      onAction={() => dispatch(launchWatch())}
    />
  ) : (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={styles.splash}>
      <Logo size={72} />
    </View>
  );
}

const styles = StyleSheet.create({
  splash: {flex: 1, alignItems: 'center', justifyContent: 'center'},
});
