import { useMutation } from '@tanstack/react-query';

import { useTranslation } from '@/copy';
import { useSignedIn } from '@/hooks/useSignedIn';
import { shareCsv } from '@/platform/shareCsv';
import { showToast } from '@/ui/Toast';

import { nightsCsv } from './nightsCsv';

const FILE_NAME = 'sleep-nights.csv';

export function useCsvExport(): { start: () => void; isBusy: boolean } {
  const { nights } = useSignedIn();
  const { t } = useTranslation();
  const { mutate, isPending } = useMutation({
    async mutationFn() {
      const all = await nights.read((reader) => reader.range());
      await shareCsv(
        FILE_NAME,
        nightsCsv(all, (word) => t(`report.${word}`)),
      );
    },
    onError: () => showToast({ message: t('report.csv.failed') }),
  });
  return { start: () => mutate(), isBusy: isPending };
}
