import { MAX_NAME_LENGTH } from '@phone-shop/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount, useConnection } from '../../data';
import { TextField } from '../../ui';

interface NamePrompt {
  isVisible: boolean;
  text: string;
  setText: (text: string) => void;
  /** Does nothing if the field is empty. */
  saveName: () => Promise<void>;
}

/** An optional name field for a user who is still named after their address's local part. */
export function useNamePrompt(): NamePrompt {
  const { api } = useConnection();
  const { user } = useAccount();
  // Decided once, so that saving the name does not remove the field during the submission.
  const [isVisible] = useState(user.email.startsWith(`${user.name}@`));
  const [text, setText] = useState('');

  async function saveName(): Promise<void> {
    const name = text.trim();
    if (name !== '') {
      await api.account.rename.mutate({ name });
    }
  }
  return { isVisible, text, setText, saveName };
}

export function NamePromptField({ prompt }: { prompt: NamePrompt }): ReactNode {
  const { t } = useTranslation();
  if (!prompt.isVisible) {
    return null;
  }
  return (
    <TextField
      label={t('settings.yourName')}
      placeholder={t('common.optional')}
      hint={t('settings.nameHint')}
      value={prompt.text}
      onChangeText={prompt.setText}
      maxLength={MAX_NAME_LENGTH}
      autoCapitalize="words"
      autoComplete="name"
      returnKeyType="done"
    />
  );
}
