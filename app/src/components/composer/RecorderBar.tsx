// Takes the composer's place while a voice message is recorded. Stopping adds it to the draft, to hear and send.
import Mic from 'lucide-react-native/icons/mic';
import Square from 'lucide-react-native/icons/square';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useEffect, useLayoutEffect, useRef, useState } from 'react';
import useLatestCallback from 'use-latest-callback';
import type { ComposerState } from '../../hooks/chat/useComposer';
import { useRecorder } from '../../hooks/chat/useRecorder';
import { useSelector } from '../../hooks/selectors';
import { t } from '../../locales';
import { explainFailure, PermissionDenied } from '../../services/permissions';
import { toast } from '../../services/toast';
import { SPACE } from '../../theme';
import { formatSeconds } from '../../utils/format';
import { Button, Icon, IconButton, Text, XStack } from '../ui';

/** As WAV, the largest format, this stays under every channel's limit. */
const MAX_SECONDS = 5 * 60;

export function RecorderBar({
  composer,
  onClose,
}: {
  composer: ComposerState;
  onClose: () => void;
}): ReactNode {
  const [stopping, setStopping] = useState(false);
  const hasEnded = useRef(false);
  const fail = useLatestCallback((error: unknown) => {
    discard();
    if (error instanceof PermissionDenied) explainFailure(error);
    else toast.error(t('chat.voice.failed'), { detail: error instanceof Error ? error.message : undefined });
  });
  const { seconds, finish } = useRecorder(composer.channel, fail);
  const isOnScreen = useSelector((state) => state.chatOnScreen === composer.chat.id);

  const stop = useLatestCallback(() => {
    if (seconds === 0 || hasEnded.current) return;
    hasEnded.current = true;
    setStopping(true);
    finish().then(({ extension, ...recorded }) => {
      const file = { ...recorded, name: t('chat.file.voice') + extension, voice: true };
      void composer.staged.add([{ kind: 'audio', file }]);
      onClose();
    }, fail);
  });
  const mustStop = seconds >= MAX_SECONDS || (seconds > 0 && !isOnScreen);
  useEffect(() => {
    if (mustStop) stop();
  }, [mustStop, stop]);
  // Leaving the chat keeps what was said, as it keeps what was typed.
  useLayoutEffect(() => stop, [stop]);

  function discard(): void {
    hasEnded.current = true;
    onClose();
  }

  return (
    <XStack
      gap={SPACE.small}
      padding={1}
      borderRadius={24}
      borderWidth={1}
      borderColor="danger"
      backgroundColor="card"
    >
      <IconButton
        icon={Trash}
        color="muted"
        label={t('chat.voice.discard')}
        disabled={stopping}
        onPress={discard}
      />
      <Icon icon={Mic} size={18} color={seconds > 0 ? 'danger' : 'muted'} />
      <Text role="timer" weight={500} grow numberOfLines={1}>
        {seconds > 0 ? t('chat.voice.recording', { time: formatSeconds(seconds) }) : t('chat.voice.starting')}
      </Text>
      <Button
        kind="plain"
        icon={Square}
        label={t('chat.voice.stop')}
        disabled={seconds === 0}
        loading={stopping}
        onPress={stop}
      />
    </XStack>
  );
}
