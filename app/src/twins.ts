// The compiler sees only a module's native file. This checks that each `.web` twin can stand in for it.

type Fits<Web extends Native, Native> = Web;
/** For twins whose values are each platform's own. */
type HasSameNames<Web extends Record<keyof Native, unknown>, Native> = Web;

export type Twins = [
  Fits<typeof import('./api/network.web'), typeof import('./api/network')>,
  Fits<typeof import('./components/inbox/Swipeable.web'), typeof import('./components/inbox/Swipeable')>,
  Fits<typeof import('./components/thread/Scroller.web'), typeof import('./components/thread/Scroller')>,
  Fits<
    typeof import('./components/thread/VideoPlayer.web'),
    typeof import('./components/thread/VideoPlayer')
  >,
  Fits<typeof import('./components/ui/DateTimeField.web'), typeof import('./components/ui/DateTimeField')>,
  Fits<typeof import('./components/ui/Stack.web'), typeof import('./components/ui/Stack')>,
  Fits<typeof import('./components/ui/SwitchMark.web'), typeof import('./components/ui/SwitchMark')>,
  HasSameNames<typeof import('./components/ui/gestures.web'), typeof import('./components/ui/gestures')>,
  Fits<typeof import('./components/ui/keyboard.web'), typeof import('./components/ui/keyboard')>,
  HasSameNames<typeof import('./components/ui/motion.web'), typeof import('./components/ui/motion')>,
  HasSameNames<typeof import('./components/ui/svg.web'), typeof import('./components/ui/svg')>,
  Fits<typeof import('./hooks/chat/useBrowserInput.web'), typeof import('./hooks/chat/useBrowserInput')>,
  Fits<typeof import('./hooks/chat/useRecorder.web'), typeof import('./hooks/chat/useRecorder')>,
  Fits<typeof import('./hooks/chat/useSound.web'), typeof import('./hooks/chat/useSound')>,
  Fits<typeof import('./hooks/inbox/usePointerMenu.web'), typeof import('./hooks/inbox/usePointerMenu')>,
  Fits<typeof import('./hooks/keys/useShortcuts.web'), typeof import('./hooks/keys/useShortcuts')>,
  Fits<typeof import('./screens/chat/ChatSlot.web'), typeof import('./screens/chat/ChatSlot')>,
  Fits<typeof import('./services/addressBook.web'), typeof import('./services/addressBook')>,
  Fits<typeof import('./services/filePicker.web'), typeof import('./services/filePicker')>,
  Fits<typeof import('./services/jpeg.web'), typeof import('./services/jpeg')>,
  Fits<typeof import('./services/location.web'), typeof import('./services/location')>,
  Fits<typeof import('./services/pushNotifier.web'), typeof import('./services/pushNotifier')>,
  Fits<typeof import('./services/saveCsv.web'), typeof import('./services/saveCsv')>,
  Fits<typeof import('./services/upgrade.web'), typeof import('./services/upgrade')>,
  Fits<typeof import('./storage/deviceStorage.web'), typeof import('./storage/deviceStorage')>,
  Fits<typeof import('./theme/fonts.web'), typeof import('./theme/fonts')>,
  Fits<typeof import('./theme/tamagui.web'), typeof import('./theme/tamagui')>,
];
