// How far the large removals of one kind have come. It draws nothing while there are none.
import { api, type Removal } from '@team-inbox/contract';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactNode } from 'react';
import { useCall } from '../hooks/data/useCall';
import { t } from '../locales';
import { Banner } from './ui';

export function RemovalProgress({
  kind,
  strip,
}: {
  kind: Exclude<Removal['kind'], 'workspace' | 'cover'>;
  strip?: boolean;
}): ReactNode {
  const { data } = useCall(api.listRemovals, {}, { refetchOn: ['removal.updated', 'removal.finished'] });
  return data?.items
    .filter((removal) => removal.kind === kind)
    .map(({ id, label, done, total }) => (
      <Banner
        key={id}
        strip={strip}
        icon={Hourglass}
        // Never 100%, since some work is not counted.
        message={t(`removals.${kind}`, { name: label, percent: Math.floor((100 * done) / (total + 1)) })}
      />
    ));
}
