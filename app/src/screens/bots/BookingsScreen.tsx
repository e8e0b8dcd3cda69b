// The bookings that are still to come, each with Cancel.
import { api, type Booking } from '@team-inbox/contract';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactNode } from 'react';
import { ConfirmedButton, EmptyState, ListRow, PagedList, Screen } from '../../components/ui';
import { usePagedCall } from '../../hooks/data/usePagedCall';
import { t } from '../../locales';
import { call } from '../../services/call';
import { openChat } from '../../services/navigate';
import { SPACE } from '../../theme';
import { formatDateTime, formatTime } from '../../utils/format';

function BookingRow({
  booking,
  onCancelled,
}: {
  booking: Booking;
  onCancelled: () => Promise<void>;
}): ReactNode {
  const { id, contact_name, conversation_id, starts_at, ends_at } = booking;
  const when = `${formatDateTime(starts_at)}–${formatTime(ends_at)}`;
  return (
    <ListRow
      card
      testID="booking-row"
      title={contact_name}
      subtitle={when}
      onPress={() => openChat(conversation_id)}
      actions={
        <ConfirmedButton
          key={id}
          label={t('common.cancel')}
          title={t('bots.bookings.cancelTitle')}
          message={t('bots.bookings.cancelMessage', { name: contact_name, when })}
          confirmLabel={t('bots.bookings.cancelConfirm')}
          onConfirmed={() => call(api.cancelBooking, { params: { id } }).then(onCancelled)}
        />
      }
    />
  );
}

export function BookingsScreen(): ReactNode {
  const source = usePagedCall(
    api.listBookings,
    { query: {} },
    { refetchOn: ['booking.updated', 'contact.deleted'] },
  );
  return (
    <Screen title={t('common.screens.Bookings')}>
      <PagedList
        source={source}
        contentContainerStyle={{ paddingTop: SPACE.medium }}
        keyExtractor={(booking) => booking.id}
        renderItem={({ item }) => <BookingRow booking={item} onCancelled={source.refetch} />}
        empty={
          <EmptyState
            icon={CalendarClock}
            title={t('bots.bookings.empty')}
            message={t('bots.bookings.emptyHint')}
          />
        }
      />
    </Screen>
  );
}
