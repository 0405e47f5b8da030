import { useState, type ReactElement, type ReactNode } from 'react';

import { AppText } from '@/ui/AppText';
import { Card } from '@/ui/Card';
import { Icon } from '@/ui/Icon';
import { Tappable } from '@/ui/Tappable';

import { styles } from './Fold.styles';

interface IFoldProps {
  title: string;
  children: ReactNode;
}

/** A card of rows that shows only its title until it is opened. */
export function Fold({ title, children }: IFoldProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <Card rows>
      <Tappable aria-expanded={isOpen} onPress={() => setIsOpen(!isOpen)} style={styles.heading}>
        <AppText variant="sentenceStrong" style={styles.title}>
          {title}
        </AppText>
        <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} size={18} tone="soft" />
      </Tappable>
      {isOpen && children}
    </Card>
  );
}
