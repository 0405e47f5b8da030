import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { useTranslation } from '@/copy';
import { Awaiting } from '@/features/common/ui/Awaiting';
import { phoneTimeZone } from '@/platform/phoneTimeZone';
import { AppText } from '@/ui/AppText';
import { Button } from '@/ui/Button';
import { ListRow } from '@/ui/ListRow';
import { TextField } from '@/ui/TextField';

import { formatUtcOffset } from '../../../lib/formatUtcOffset';
import { searchZones } from '../../../lib/searchZones';
import { useZones } from '../../../lib/useZones';

const SHOWN_ZONES = 30;

interface IMattressDetailsZoneListProps {
  current: string;
  onChoose: (zone: string) => void;
}

export function MattressDetailsZoneList({
  current,
  onChoose,
}: IMattressDetailsZoneListProps): ReactElement {
  const { t } = useTranslation();
  const query = useZones();
  const [typed, setTyped] = useState('');
  if (!query.data) return <Awaiting query={query} height={240} />;
  const found = searchZones(query.data.zones, typed, current);
  const phoneZone = phoneTimeZone() ?? current;

  return (
    <>
      <TextField label={t('settings.zoneSearch')} enterKeyHint="search" onChangeText={setTyped} />
      {typed === '' && phoneZone !== current && (
        <Button
          label={t('settings.usePhoneZone', { zone: phoneZone })}
          variant="outline"
          onPress={() => onChoose(phoneZone)}
        />
      )}
      <View>
        {found.slice(0, SHOWN_ZONES).map(({ name, title, offsetMin }) => (
          <ListRow
            key={name}
            title={name}
            detail={`${title} · ${formatUtcOffset(offsetMin)}`}
            value={name === current ? t('settings.zoneCurrent') : undefined}
            onPress={name === current ? undefined : () => onChoose(name)}
          />
        ))}
      </View>
      {found.length === 0 && <AppText tone="soft">{t('settings.zoneNoMatch')}</AppText>}
      {found.length > SHOWN_ZONES && (
        <AppText variant="note" tone="soft">
          {t('settings.zoneMore', { shown: SHOWN_ZONES, all: found.length })}
        </AppText>
      )}
    </>
  );
}
