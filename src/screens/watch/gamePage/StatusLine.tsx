import Mic from 'lucide-react-native/icons/mic';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {IconLabel} from 'components/IconLabel';
import {t} from 'i18n';
import {selectIsSaveFailing} from 'store/shared/noticesSlice';
import {useWatchSelector} from 'store/watch/hooks';
import {selectRecording} from 'store/watch/recordingSlice';
import {useFaceStyles} from './useFaceStyles';

interface Props {
  /** True on a page whose mic button shows the state of the recorder. */
  omitsRecorder?: boolean;
  /** The page's own status, which a warning or a recording replaces. */
  children?: ReactNode;
}

export function StatusLine({omitsRecorder = false, children}: Props) {
  const styles = useFaceStyles();
  const isSaveFailing = useWatchSelector(selectIsSaveFailing);
  const phase = useWatchSelector(state =>
    omitsRecorder ? 'idle' : selectRecording(state).phase,
  );

  function renderStatus() {
    if (isSaveFailing || phase === 'failed') {
      const key = isSaveFailing
        ? 'watch.notSaved'
        : 'watch.record.checkRecording';
      return <IconLabel glyph={TriangleAlert} color="warning" text={t(key)} />;
    }
    if (phase === 'recording') {
      return (
        <IconLabel
          glyph={Mic}
          color="accentText"
          text={t('watch.record.recording')}
        />
      );
    }
    return children;
  }

  return <View style={styles.statusLine}>{renderStatus()}</View>;
}
