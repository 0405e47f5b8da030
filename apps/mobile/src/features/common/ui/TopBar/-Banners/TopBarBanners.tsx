import type { ReactElement } from 'react';

import { useTranslation } from '@/copy';
import { useHasFailedRead } from '@/hooks/useHasFailedRead';
import { useSendingState } from '@/hooks/useOutbox';
import { useReachability } from '@/hooks/useReachability';
import { useRefusedEdit } from '@/hooks/useRefusedEdit';
import { Notice } from '@/ui/Notice';

import { useStyles } from '../TopBar.styles';

/** Says when what is shown may be stale, and when a change has not reached the server. */
export function TopBarBanners(): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const reachability = useReachability();
  const sending = useSendingState();
  const hasFailedRead = useHasFailedRead();
  const refused = useRefusedEdit();
  const isOnline = reachability === 'online';
  return (
    <>
      {refused && (
        <Notice
          tone="problem"
          title={t(`shell.refused.${refused.subject}`)}
          message={
            refused.refusal.code === 'no_mattress'
              ? t('shell.refused.earlierMattress')
              : t(`errors.${refused.refusal.code}`, { defaultValue: refused.refusal.message })
          }
          action={{ label: t('common.close'), onPress: refused.dismiss }}
          style={styles.banner}
        />
      )}
      {(!isOnline || hasFailedRead || sending === 'failing') && (
        <Notice
          tone="caution"
          icon={isOnline ? undefined : 'wifi-off'}
          title={t(isOnline ? 'shell.partlyFailing' : `shell.${reachability}`)}
          message={t(sending === 'done' ? 'shell.showingSaved' : 'shell.editsQueued')}
          style={styles.banner}
        />
      )}
    </>
  );
}
