import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useToast } from '../context/ToastContext';
import { useBlockActions } from './useBlocks';

// Both mutations take `{userId, name}`. They show their own toast, because success unmounts the calling control.

export function useBlockUser() {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const { blockUser } = useBlockActions();
  return useMutation({
    mutationFn: ({ userId }) => blockUser(userId),
    onSuccess: (_, { name }) => showToast({ message: t('blocks.blocked', { name }) }),
  });
}

export function useUnblockUser() {
  const { t } = useTranslation();
  const { showToast, showErrorToast } = useToast();
  const { unblockUser } = useBlockActions();
  return useMutation({
    mutationFn: ({ userId }) => unblockUser(userId),
    onSuccess: (_, { name }) => showToast({ message: t('blocks.unblocked', { name }) }),
    onError: showErrorToast,
  });
}
