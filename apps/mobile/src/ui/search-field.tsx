import { MAX_NAME_LENGTH } from '@phone-shop/domain';
import SearchIcon from 'lucide-react-native/icons/search';
import XIcon from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from './icon';
import { IconButton } from './icon-button';
import { Row } from './layout';
import { TextInput } from './text-input';
import { createStyles } from './theme';
import { radii, sizes, spacing } from './tokens';

interface SearchFieldProps {
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
  autoFocus?: boolean;
  /** Shown while the field is empty, where the clear button otherwise is. */
  trailing?: ReactNode;
}

export function SearchField({ trailing, ...inputProps }: SearchFieldProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const clearButton = (
    <IconButton
      icon={XIcon}
      label={t('common.clear')}
      variant="muted"
      onPress={() => inputProps.onChangeText('')}
    />
  );
  return (
    <Row gap="sm" style={styles.frame}>
      <Icon icon={SearchIcon} size={19} color="textMuted" />
      <TextInput
        role="searchbox"
        aria-label={inputProps.placeholder}
        variant="body"
        autoCapitalize="none"
        returnKeyType="search"
        maxLength={MAX_NAME_LENGTH}
        style={styles.input}
        {...inputProps}
      />
      {inputProps.value ? clearButton : trailing}
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  frame: {
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    borderRadius: radii.control,
    backgroundColor: colors.fill,
  },
  input: { minHeight: sizes.touchTarget },
}));
