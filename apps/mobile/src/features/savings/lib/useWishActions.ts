import type { Wish } from '@smart-mattress/domain';

import { useTranslation } from '@/copy';
import { useErrorText } from '@/hooks/useErrorText';
import { useSaveEdit } from '@/hooks/useOutbox';
import { showToast } from '@/ui/Toast';

import { wishEdits } from './savingsEdits';

interface WishActions {
  save: (wish: Wish) => void;
  remove: (wish: Wish) => void;
  isPending: boolean;
  error: Error | null;
}

/** `onDone` is called once the edit is on the phone's disk. */
export function useWishActions(onDone: () => void): WishActions {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const { mutate, mutateAsync, isPending, error } = useSaveEdit(wishEdits);

  function remove({ id, name, points, from }: Wish): void {
    const restore = (): void =>
      void mutateAsync({ id, wish: { id, name, points, from } }).catch((failure: Error) =>
        showToast({ message: errorText(failure) }),
      );
    const onSuccess = (): void => {
      showToast({
        message: t('savings.wish.deleted'),
        action: { label: t('common.undo'), onPress: restore },
      });
      onDone();
    };
    mutate({ id, wish: null }, { onSuccess });
  }

  const save = (wish: Wish): void => mutate({ id: wish.id, wish }, { onSuccess: onDone });
  return { save, remove, isPending, error };
}
