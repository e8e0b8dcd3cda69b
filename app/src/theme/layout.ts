// The widths at which the layout changes.
import { useWindowDimensions } from 'react-native';
import { WIDTH } from './tokens';

/** The drawer is permanent, and sheets are centred dialogs. */
export function useIsWide(): boolean {
  return useWindowDimensions().width >= WIDTH.permanentDrawer;
}

/** Inbox shows the chat beside its list. */
export function useIsSplit(): boolean {
  return useWindowDimensions().width >= WIDTH.split;
}

/** The customer's details fit beside that chat. */
export function useFitsCustomer(): boolean {
  return useWindowDimensions().width >= WIDTH.customer;
}
