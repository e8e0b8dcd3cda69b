// Tells admins of the channel that most needs them, and why.
import { type ReactNode, useState } from 'react';
import { useChannels, useIsAdmin } from '../../hooks/selectors';
import { t } from '../../locales';
import { navigate } from '../../services/navigate';
import { Banner } from '../ui';

/** A problem opens with its cause. What to do about it is on Channels. */
function causeOf(problem: string | null): string {
  return problem?.replace(/\. .*/s, '.') ?? '';
}

export function ChannelBanner(): ReactNode {
  const channels = useChannels();
  const [dismissed, setDismissed] = useState<(string | null)[]>([]);
  const failing = channels.filter(({ status }) => status === 'error');
  const warned = channels.find(({ warning }) => warning && !dismissed.includes(warning));
  const onPress = (): void => navigate('Channels');
  if (!useIsAdmin()) return null;
  if (failing[0]) {
    const names = failing.map(({ label }) => label).join(', ');
    return (
      <Banner
        strip
        tone="danger"
        message={t('settings.channels.cannotSend', {
          count: failing.length,
          names,
          cause: causeOf(failing[0].error),
        })}
        action={{ label: t('inbox.banner.fix'), onPress }}
      />
    );
  }
  if (!warned) return null;
  return (
    <Banner
      strip
      tone="warning"
      message={`${warned.label}: ${causeOf(warned.warning)}`}
      action={{ label: t('settings.channels.details'), onPress }}
      onDismiss={() => setDismissed([...dismissed, warned.warning])}
    />
  );
}
