import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useModel } from '@/hooks/use-models';
import { useIsOnline } from '@/hooks/use-online';

import { FailedReply, type ReplyProps } from './FailedReply';
import { BackButton, RoundButton } from '../components/Buttons';
import { Stage } from '../components/Stage';
import { WatchText } from '../components/WatchText';
import { useSpokenReply } from '../hooks/use-speech';

export function ReplyView(props: ReplyProps) {
  const { prompt, onListen, onBack } = props;
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const model = useModel(prompt.modelId);
  const { text, isActive, isStopped, spokenIndex, failure, stop } = useSpokenReply(prompt);
  if (failure) return <FailedReply {...props} failure={failure} />;

  function getHeading() {
    if (isActive && !isOnline) return t('watch.talk.reconnecting');
    if (text && !isStopped) return model?.displayName;
    return t(isActive ? 'watch.replyStatus.streaming' : 'watch.replyStatus.stopped');
  }

  return (
    <Stage
      header={
        <WatchText role="heading" variant="label" color="primary" numberOfLines={1} style={styles.model}>
          {getHeading()}
        </WatchText>
      }
      text={text || prompt.text}
      isPlaceholder={!text}
      visibleIndex={spokenIndex}
      buttons={
        <>
          {isActive ? (
            <RoundButton icon="stop" label={t('watch.talk.stop')} onPress={stop} />
          ) : (
            <BackButton onPress={onBack} />
          )}
          <RoundButton
            isPrimary
            icon="microphone"
            label={t('watch.talk.followUp')}
            onPress={() => {
              stop();
              onListen();
            }}
          />
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  model: { paddingHorizontal: '16%' },
});
