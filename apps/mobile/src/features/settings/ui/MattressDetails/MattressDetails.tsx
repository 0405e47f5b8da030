import type { Device } from '@smart-mattress/contract';
import { useState, type ReactElement } from 'react';

import { useTranslation } from '@/copy';
import { Card } from '@/ui/Card';
import { Divider } from '@/ui/Divider';
import { ListRow } from '@/ui/ListRow';

import { MattressDetailsNameSheet } from './-NameSheet';
import { MattressDetailsZoneSheet } from './-ZoneSheet';

export function MattressDetails({ device }: { device: Device }): ReactElement {
  const { t } = useTranslation();
  const [edited, setEdited] = useState<'name' | 'timeZone' | null>(null);
  const close = (): void => setEdited(null);
  return (
    <>
      <Card rows>
        <ListRow title={t('settings.name')} value={device.name} onPress={() => setEdited('name')} />
        <Divider />
        <ListRow
          title={t('settings.timeZone')}
          value={device.timeZone}
          onPress={() => setEdited('timeZone')}
        />
        <Divider />
        <ListRow title={t('settings.serial')} value={device.serial} />
        <Divider />
        <ListRow title={t('settings.firmware')} value={device.firmware} />
      </Card>
      {edited === 'name' && (
        <MattressDetailsNameSheet current={device.name} linkId={device.linkId} onClose={close} />
      )}
      {edited === 'timeZone' && (
        <MattressDetailsZoneSheet current={device.timeZone} onClose={close} />
      )}
    </>
  );
}
