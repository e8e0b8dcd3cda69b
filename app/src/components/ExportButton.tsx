// Fetches a call's answer as CSV and gives it to the person.
import Download from 'lucide-react-native/icons/download';
import { type ReactNode, useState } from 'react';
import type { Route } from '../api/http';
import { t } from '../locales';
import { client } from '../services/client';
import { saveCsv } from '../services/saveCsv';
import { toast } from '../services/toast';
import { IconButton } from './ui';

export function ExportButton({
  name,
  route,
  query,
}: {
  name: string;
  route: Route;
  query: object;
}): ReactNode {
  const [loading, setLoading] = useState(false);

  function save(): void {
    setLoading(true);
    client.http
      .csv(route, query)
      .then((text) => saveCsv(`${name}.csv`, text))
      .catch(toast.failure)
      .finally(() => setLoading(false));
  }

  return <IconButton icon={Download} label={t('reports.export')} loading={loading} onPress={save} />;
}
