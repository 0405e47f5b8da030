import { MIN_SCORED_MIN, POINTS_THRESHOLD, type Earning, type Night } from '@smart-mattress/domain';
import { useState, type ReactElement } from 'react';

import { useFormat, useTranslation } from '@/copy';
import { AppText } from '@/ui/AppText';
import { BottomSheet } from '@/ui/BottomSheet';
import { Card } from '@/ui/Card';
import { Icon } from '@/ui/Icon';
import { SectionHeader } from '@/ui/SectionHeader';
import { Tappable } from '@/ui/Tappable';

import { OpportunityList } from '../OpportunityList';
import { styles } from './EarningRule.styles';

interface IEarningRuleProps {
  example: Earning | undefined;
  /** Newest first. */
  recent: readonly Night[];
}

/** The rule in one line, which opens the rest. */
export function EarningRule({ example, recent }: IEarningRuleProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const [isOpen, setIsOpen] = useState(false);
  const threshold = POINTS_THRESHOLD;
  return (
    <>
      <Tappable
        accessibilityHint={t('savings.rule.title')}
        onPress={() => setIsOpen(true)}
        style={styles.line}
      >
        <AppText variant="note" tone="soft" style={styles.words}>
          {t('savings.rule.line', { threshold })}
        </AppText>
        <Icon name="info" size={18} tone="soft" />
      </Tappable>
      {isOpen && (
        <BottomSheet title={t('savings.rule.title')} onClose={() => setIsOpen(false)}>
          <AppText>{t('savings.rule.text', { threshold })}</AppText>
          {example && (
            <Card variant="wash">
              <AppText variant="sentenceStrong">
                {t(example.points > 0 ? 'savings.rule.worked' : 'savings.rule.workedZero', {
                  night: format.night(example.nightOf),
                  score: example.score,
                  points: example.points,
                  threshold,
                })}
              </AppText>
            </Card>
          )}
          <AppText variant="note" tone="soft">
            {t('savings.rule.smallPrint', { minutes: MIN_SCORED_MIN })}
          </AppText>
          <OpportunityList recent={recent} />
          <SectionHeader title={t('savings.sky.helpTitle')} />
          <AppText>{t('savings.sky.help')}</AppText>
        </BottomSheet>
      )}
    </>
  );
}
