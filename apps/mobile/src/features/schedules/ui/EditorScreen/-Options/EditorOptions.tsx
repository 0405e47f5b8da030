import {
  MAX_LEVEL,
  toMinutes,
  toTimeOfDay,
  WAKE_WINDOWS_MIN,
  type ScheduleFields,
} from '@smart-mattress/domain';
import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { useFormat, useTranslation } from '@/copy';
import { TryStrengthButton } from '@/features/control/ui/TryStrengthButton';
import { AppText } from '@/ui/AppText';
import { Card } from '@/ui/Card';
import { ChipTabs } from '@/ui/ChipTabs';
import { Divider } from '@/ui/Divider';
import { Icon } from '@/ui/Icon';
import { LevelSlider } from '@/ui/LevelSlider';
import { ListRow } from '@/ui/ListRow';
import { Tappable } from '@/ui/Tappable';
import { TextField } from '@/ui/TextField';
import { Toggle } from '@/ui/Toggle';

import { useScheduleWords } from '../../../lib/useScheduleWords';
import { styles } from './EditorOptions.styles';

interface IEditorOptionsProps {
  draft: ScheduleFields;
  nameError: string | undefined;
  onChange: (changes: Partial<ScheduleFields>) => void;
  /** For a saved schedule, whose type is folded away with the rest. */
  typeChoice: ReactNode;
}

/** The settings that are seldom changed, folded under a line that sums them up. */
export function EditorOptions(props: IEditorOptionsProps): ReactElement {
  const { draft, nameError, onChange, typeChoice } = props;
  const { t } = useTranslation();
  const format = useFormat();
  const words = useScheduleWords();
  /** The name at the moment of unfolding, as the field is uncontrolled. Null while folded. */
  const [openedWithName, setOpenedWithName] = useState<string | null>(null);
  const isOpen = openedWithName !== null;
  const { type, wakeWindowMin } = draft;

  function switchRow(name: 'enabled' | 'skipHolidays'): ReactElement {
    const label = t(`schedules.editor.${name}`);
    return (
      <>
        <Divider />
        <ListRow
          title={label}
          trailing={
            <Toggle label={label} value={draft[name]} onChange={(on) => onChange({ [name]: on })} />
          }
        />
      </>
    );
  }

  return (
    <Card rows>
      <Tappable
        aria-expanded={isOpen}
        onPress={() => setOpenedWithName(isOpen ? null : (draft.label ?? ''))}
      >
        <ListRow
          title={t(`schedules.editor.more.${type}`)}
          detail={format.list(
            draft.label,
            words.options(draft),
            !draft.enabled && t('schedules.refusal.off'),
          )}
          trailing={<Icon name={isOpen ? 'chevron-up' : 'chevron-down'} tone="soft" />}
        />
      </Tappable>
      {isOpen && (
        <>
          <View style={styles.fields}>
            <TextField
              label={t('schedules.editor.name')}
              placeholder={t(`schedules.editor.nameExample.${type}`)}
              defaultValue={openedWithName}
              error={nameError}
              autoCapitalize="sentences"
              onChangeText={(label) => onChange({ label })}
            />
            <LevelSlider
              label={t(`schedules.editor.level.${type}`)}
              value={draft.level}
              max={MAX_LEVEL}
              describe={(level) => words.level(type, level)}
              onChange={(level) => onChange({ level })}
            />
            {type === 'alarm' && <TryStrengthButton level={draft.level} />}
            {type === 'alarm' && (
              <View style={styles.choice}>
                <AppText variant="noteStrong" tone="soft" aria-hidden>
                  {t('schedules.editor.window.title')}
                </AppText>
                <ChipTabs
                  kind="choice"
                  label={t('schedules.editor.window.title')}
                  options={WAKE_WINDOWS_MIN.map((minutes) => ({
                    value: minutes,
                    label: t(`schedules.editor.window.${minutes ? 'minutes' : 'off'}`, { minutes }),
                  }))}
                  value={wakeWindowMin}
                  onChange={(minutes) => onChange({ wakeWindowMin: minutes })}
                />
                <AppText variant="note" tone="soft">
                  {wakeWindowMin > 0
                    ? t('schedules.editor.window.on', {
                        from: toTimeOfDay(toMinutes(draft.time) - wakeWindowMin),
                        time: draft.time,
                      })
                    : t('schedules.editor.window.help')}
                </AppText>
              </View>
            )}
            {typeChoice ? (
              <View style={styles.choice}>
                <AppText variant="noteStrong" tone="soft" aria-hidden>
                  {t('schedules.editor.type')}
                </AppText>
                {typeChoice}
              </View>
            ) : null}
          </View>
          {(draft.days.length > 0 || draft.skipHolidays) && switchRow('skipHolidays')}
          {switchRow('enabled')}
        </>
      )}
    </Card>
  );
}
