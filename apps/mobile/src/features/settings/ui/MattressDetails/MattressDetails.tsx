import type { Device } from '@smart-mattress/contract';
import { useState, type ReactElement } from 'react';

import { useTranslation } from '@/copy';
import { Card } from '@/ui/Card';
import { Divider } from '@/ui/Divider';
import { ListRow } from '@/ui/ListRow';

import { MattressDetailsEditor, type EditedDetail } from './-Editor';

export function MattressDetails({ device }: { device: Device }): ReactElement {
  const { t } = useTranslation();
  const [edited, setEdited] = useState<EditedDetail | null>(null);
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
      {edited && (
        <MattressDetailsEditor
          detail={edited}
          current={device[edited]}
          onClose={() => setEdited(null)}
        />
      )}
    </>
  );
}
