// A recycling list that loads more near its end, with its loading, empty and error states.
import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, ReactNode, Ref } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { ListSource } from '../../hooks/data/usePagedCall';
import { t } from '../../locales';
import { SPACE } from '../../theme';
import { errorText } from '../../utils/errorText';
import { Banner } from './Banner';
import { Spinner } from './Icon';
import { YStack } from './Stack';
import { ErrorState, Skeleton } from './States';

interface PagedListProps<Item> extends Omit<FlashListProps<Item>, 'data'> {
  source: ListSource<Item>;
  empty: ReactElement;
  ref?: Ref<FlashListRef<Item>>;
}

export function PagedList<Item>({ source, empty, ...list }: PagedListProps<Item>): ReactNode {
  const { items, loading, loadingMore, hasMore, error, loadMore, refetch } = source;
  const { bottom } = useSafeAreaInsets();
  const retry = (): void => void refetch?.();
  const placeholder = error ? <ErrorState error={error} onRetry={retry} /> : loading ? <Skeleton /> : empty;
  return (
    <FlashList
      data={items}
      keyboardShouldPersistTaps="handled"
      // Otherwise a row added at the top arrives out of sight.
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReachedThreshold={1}
      onEndReached={() => {
        if (hasMore && !loadingMore && !error) loadMore?.();
      }}
      ListEmptyComponent={placeholder}
      ListFooterComponent={
        <YStack padding={SPACE.large} paddingBottom={16 + bottom}>
          {loadingMore && <Spinner />}
          {error && items.length > 0 ? (
            <Banner
              tone="warning"
              message={errorText(error)}
              action={{ label: t('common.retry'), onPress: retry }}
            />
          ) : null}
        </YStack>
      }
      {...list}
    />
  );
}
