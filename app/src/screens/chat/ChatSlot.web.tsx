// Drawing a chat is most of the wait after a tap, so a browser draws the top ones while it is idle, each into an
// element outside the page. A hidden Activity runs no effects: nothing is fetched or marked read until a screen's
// slot takes the element in.
import {
  type NavigationContainerRef,
  NavigationContainerRefContext,
  NavigationContext,
  type ParamListBase,
} from '@react-navigation/native';
import { Activity, memo, type ReactNode, use, useEffect, useLayoutEffect, useRef, useState } from 'react';
import { createPortal } from 'react-dom';
import { ErrorBoundary } from '../../components/ErrorBoundary';
import { Header } from '../../components/ui';
import { t } from '../../locales';
import { closeChat, navigationRef } from '../../services/navigate';
import { useIsSplit } from '../../theme';
import { ChatView, type ChatViewProps } from './ChatView';
import { type Drawing, drawingFor, dropDrawing, keepChatsReady, putDrawing, useDrawings } from './drawings';

/** Key it by `conversationId`. */
export const ChatSlot = memo(function ChatSlot(props: ChatViewProps): ReactNode {
  const { position, onClose } = props;
  const navigation = use(NavigationContext);
  const slot = useRef<HTMLDivElement>(null);
  const [drawing] = useState(() => drawingFor(props));
  useLayoutEffect(() => {
    slot.current?.append(drawing.element);
    return () => dropDrawing(drawing);
  }, [drawing]);
  useLayoutEffect(
    () => putDrawing({ ...drawing, opened: { navigation, position, onClose } }),
    [drawing, navigation, position, onClose],
  );
  return <div ref={slot} style={{ display: 'contents' }} />;
});

const DrawnChat = memo(function DrawnChat({ drawing }: { drawing: Drawing }): ReactNode {
  const { chatId, element, opened } = drawing;
  const expectedClose = useIsSplit() ? closeChat : undefined;
  return createPortal(
    <Activity mode={opened ? 'visible' : 'hidden'}>
      <NavigationContext value={opened?.navigation}>
        <ErrorBoundary header={<Header title={t('common.screens.Chat')} leading="back" onBack={closeChat} />}>
          <ChatView
            conversationId={chatId}
            position={opened?.position}
            onClose={opened ? opened.onClose : expectedClose}
          />
        </ErrorBoundary>
      </NavigationContext>
    </Activity>,
    element,
  );
});

/** Every chat, open or ready. Inside the navigator, React would look through them all at each move. */
export function DrawnChats(): ReactNode {
  const drawings = useDrawings();
  useEffect(keepChatsReady, []);
  return (
    <NavigationContainerRefContext value={navigationRef as NavigationContainerRef<ParamListBase>}>
      {drawings.map((drawing) => (
        <DrawnChat key={drawing.key} drawing={drawing} />
      ))}
    </NavigationContainerRefContext>
  );
}
