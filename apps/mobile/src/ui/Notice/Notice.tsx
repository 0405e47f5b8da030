import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import type { Tone } from '@/theme';

import { Announcement } from '../Announcement';
import { AppText } from '../AppText';
import type { IAction } from '../Button';
import { Icon, type IconName } from '../Icon';
import { Tappable } from '../Tappable';
import { useStyles } from './Notice.styles';

const KINDS = {
  info: { tone: 'ink', icon: 'info' },
  caution: { tone: 'caution', icon: 'alert-triangle' },
  problem: { tone: 'problem', icon: 'alert-circle' },
} as const satisfies Record<string, { tone: Tone; icon: IconName }>;

interface INoticeProps extends Pick<ViewProps, 'style'> {
  message: string;
  tone?: keyof typeof KINDS;
  title?: string;
  /** Replaces the tone's own icon. */
  icon?: IconName;
  action?: IAction;
}

export function Notice({
  message,
  tone = 'info',
  title,
  icon,
  action,
  style,
}: INoticeProps): ReactElement {
  const styles = useStyles();
  const kind = KINDS[tone];
  return (
    <View
      role={tone === 'problem' ? 'alert' : 'status'}
      aria-live="polite"
      style={[styles.notice, styles[tone], style]}
    >
      <Announcement text={title ? `${title}\n${message}` : message} isAlert={tone !== 'info'} />
      <Icon name={icon ?? kind.icon} tone={kind.tone} />
      <View style={styles.words}>
        {title !== undefined && (
          <AppText variant="noteStrong" tone={kind.tone}>
            {title}
          </AppText>
        )}
        <AppText variant="note" tone={kind.tone}>
          {message}
        </AppText>
        {action && (
          <Tappable onPress={action.onPress} style={styles.action}>
            <AppText variant="noteStrong" tone={kind.tone} style={styles.actionLabel}>
              {action.label}
            </AppText>
          </Tappable>
        )}
      </View>
    </View>
  );
}
