import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../AppText';
import { Button, type IAction } from '../Button';
import { Icon, type IconName } from '../Icon';
import { useStyles } from './EmptyState.styles';

interface IEmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  action?: IAction;
}

export function EmptyState({ icon, title, message, action }: IEmptyStateProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.block}>
      <View style={styles.disc}>
        <Icon name={icon} size={28} tone="accent" />
      </View>
      <AppText variant="section" heading={2} centered>
        {title}
      </AppText>
      {message !== undefined && (
        <AppText tone="soft" centered>
          {message}
        </AppText>
      )}
      {action && <Button variant="outline" {...action} style={styles.action} />}
    </View>
  );
}
